import { listDueDoses } from './dayDoses.ts';
import {
  applyMedicationDraft,
  exceedsRevisionLimit,
  setMedicationActive,
  wouldRepeatGivenDose,
} from './medicationEdits.ts';
import { listMedicationChanges } from './medicationHistory.ts';
import { buildDoseEntry, buildMedication, buildRevision } from './testing/medicationFactories.ts';

function buildContext(today, overrides = {}) {
  return { today, now: `${today}T10:00:00.000Z`, userId: 'caregiver', ...overrides };
}

function buildDraft(overrides = {}) {
  const { id, revisions, ...fields } = buildMedication();
  return { ...fields, timing: buildRevision().timing, ...overrides };
}

function listDoses(medication, date) {
  const dueDoses = listDueDoses({ ...medication, id: 'sapropterin' }, date);
  return dueDoses.map(({ scheduledTime, dose }) => `${scheduledTime} ${dose}`);
}

const ORIGINAL_DOSES = ['08:30 100 mg', '12:30 100 mg'];
const NEW_REGIMEN = { dose: '200 mg', timing: { kind: 'daily', times: ['09:00'] } };

describe('applyMedicationDraft', () => {
  it('applies a new dose and timing from today, not earlier', () => {
    const draft = buildDraft(NEW_REGIMEN);

    const edited = applyMedicationDraft(buildMedication(), draft, buildContext('2026-02-10'));

    expect(listDoses(edited, '2026-02-09')).toEqual(ORIGINAL_DOSES);
    expect(listDoses(edited, '2026-02-10')).toEqual(['09:00 200 mg']);
  });

  it('leaves today unchanged when startsTomorrow is set', () => {
    const context = buildContext('2026-02-10', { startsTomorrow: true });

    const edited = applyMedicationDraft(buildMedication(), buildDraft(NEW_REGIMEN), context);

    expect(listDoses(edited, '2026-02-10')).toEqual(ORIGINAL_DOSES);
    expect(listDoses(edited, '2026-02-11')).toEqual(['09:00 200 mg']);
  });

  it('appends no revision for a change of name or note', () => {
    const draft = buildDraft({ name: 'Kuvan', note: 'With food' });

    const edited = applyMedicationDraft(buildMedication(), draft, buildContext('2026-02-10'));

    expect(edited.revisions).toHaveLength(1);
  });

  it('records no stop for an edit of a course that has already ended', () => {
    const ended = buildMedication({ stopDate: '2026-02-01' });
    const draft = buildDraft({ active: false, stopDate: '2026-02-01', note: 'Caused a rash' });

    const edited = applyMedicationDraft(ended, draft, buildContext('2026-02-10'));

    expect(edited.revisions).toEqual(ended.revisions);
  });

  it('schedules no dose before the day on which a new medication is added', () => {
    const added = applyMedicationDraft(undefined, buildDraft(), buildContext('2026-02-10'));

    expect(listDoses(added, '2026-02-09')).toEqual([]);
    expect(listDoses(added, '2026-02-10')).toEqual(ORIGINAL_DOSES);
  });

  it('clears the active flag when the stop date has passed', () => {
    const draft = buildDraft({ stopDate: '2026-02-01' });

    expect(applyMedicationDraft(undefined, draft, buildContext('2026-02-10')).active).toBe(false);
  });
});

describe('setMedicationActive', () => {
  it('stops the doses from today, not earlier', () => {
    const stopped = setMedicationActive(buildMedication(), false, buildContext('2026-02-10'));

    expect(stopped).toMatchObject({ active: false, stopDate: '2026-02-10' });
    expect(listDoses(stopped, '2026-02-09')).toEqual(ORIGINAL_DOSES);
    expect(listDoses(stopped, '2026-02-10')).toEqual([]);
  });

  it('overrides a change that was to start tomorrow', () => {
    const context = buildContext('2026-02-10', { startsTomorrow: true });
    const edited = applyMedicationDraft(buildMedication(), buildDraft(NEW_REGIMEN), context);
    const stopped = setMedicationActive(edited, false, buildContext('2026-02-10'));

    const restarted = setMedicationActive(stopped, true, buildContext('2026-03-01'));

    expect(listDoses(restarted, '2026-02-11')).toEqual([]);
  });

  it.each([
    ['a stop', setMedicationActive(buildMedication(), false, buildContext('2026-02-10'))],
    ['a planned stop date', buildMedication({ stopDate: '2026-02-09' })],
  ])('keeps the days after %s without doses when restarting', (_, stopped) => {
    const restarted = setMedicationActive(stopped, true, buildContext('2026-03-01'));

    expect(listDoses(restarted, '2026-02-09')).toEqual(ORIGINAL_DOSES);
    expect(listDoses(restarted, '2026-02-10')).toEqual([]);
    expect(listDoses(restarted, '2026-02-28')).toEqual([]);
    expect(listDoses(restarted, '2026-03-01')).toEqual(ORIGINAL_DOSES);
  });

  it('resumes the doses when restarting on the day of the stop', () => {
    const stopped = setMedicationActive(buildMedication(), false, buildContext('2026-02-10'));

    const restarted = setMedicationActive(stopped, true, buildContext('2026-02-10'));

    expect(listDoses(restarted, '2026-02-10')).toEqual(ORIGINAL_DOSES);
  });
});

describe('exceedsRevisionLimit', () => {
  const medication = buildMedication({ revisions: Array(499).fill(buildRevision()) });
  const context = buildContext('2026-02-10');

  it('refuses a new dose that would take the last revision', () => {
    const edited = applyMedicationDraft(medication, buildDraft(NEW_REGIMEN), context);

    expect(exceedsRevisionLimit(edited)).toBe(true);
  });

  it('allows a stop to take the last revision', () => {
    expect(exceedsRevisionLimit(setMedicationActive(medication, false, context))).toBe(false);
  });
});

describe('listMedicationChanges', () => {
  it('lists each edit, stop and restart, latest first', () => {
    const draft = buildDraft({ dose: '200 mg' });
    const edited = applyMedicationDraft(buildMedication(), draft, buildContext('2026-02-01'));
    const stopped = setMedicationActive(edited, false, buildContext('2026-02-10'));
    const restarted = setMedicationActive(stopped, true, buildContext('2026-03-01'));

    expect(listMedicationChanges(restarted)).toMatchObject([
      { kind: 'restarted' },
      { kind: 'stopped' },
      { kind: 'changed', previousDose: '100 mg', hasNewTiming: false },
      { kind: 'added' },
    ]);
  });
});

describe('wouldRepeatGivenDose', () => {
  it.each([
    ['moves the given dose', ['09:00', '12:30'], {}, true],
    ['moves only a later dose', ['08:30', '13:00'], {}, false],
    ['moves a skipped dose', ['09:00'], { status: 'skipped' }, false],
    ['follows an unscheduled dose', ['09:00'], { scheduledTime: null }, true],
  ])('checks a timing that %s', (_, times, entryFields, expected) => {
    const entries = [buildDoseEntry(entryFields)];

    expect(wouldRepeatGivenDose('sapropterin', { kind: 'daily', times }, entries)).toBe(expected);
  });
});
