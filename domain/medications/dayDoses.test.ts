import { createDoseEntry, listDueDoses, matchDayDoses } from './dayDoses.ts';
import { buildDoseEntry, buildMedication, buildRevision } from './testing/medicationFactories.ts';

const DATE = '2026-01-10';

function listStatuses(medications, entries) {
  const { scheduled } = matchDayDoses(medications, entries, DATE);
  return scheduled.map((dose) => `${dose.scheduledTime} ${dose.status}`);
}

describe('matchDayDoses', () => {
  it('counts a dose given at 11:19 as the 08:30 dose and leaves 12:30 due', () => {
    const entry = buildDoseEntry({ scheduledTime: '08:30', at: '2026-01-10T11:19:00.000Z' });

    expect(listStatuses([buildMedication()], [entry])).toEqual(['08:30 given', '12:30 unrecorded']);
  });

  it('keeps both entries of one scheduled dose, earliest first', () => {
    const first = buildDoseEntry({ at: '2026-01-10T08:31:00.000Z' });
    const second = buildDoseEntry({ at: '2026-01-10T08:50:00.000Z' });

    const { scheduled } = matchDayDoses([buildMedication()], [second, first], DATE);

    expect(scheduled[0].entries).toEqual([first, second]);
  });

  it('reports a dose as given when one entry is given and a later one is skipped', () => {
    const skipped = buildDoseEntry({ status: 'skipped', at: '2026-01-10T09:00:00.000Z' });

    expect(listStatuses([buildMedication()], [buildDoseEntry(), skipped])[0]).toBe('08:30 given');
  });

  it('keeps an entry whose time is no longer scheduled', () => {
    const revision = buildRevision({ timing: { kind: 'daily', times: ['09:00'] } });

    expect(listStatuses([buildMedication({ revisions: [revision] })], [buildDoseEntry()])).toEqual([
      '08:30 given',
      '09:00 unrecorded',
    ]);
  });

  it('keeps the entries of a deleted medication', () => {
    expect(listStatuses([], [buildDoseEntry()])).toEqual(['08:30 given']);
  });

  it('shows the recorded amount of a dose that was given before a change', () => {
    const medication = buildMedication({ revisions: [buildRevision({ dose: '200 mg' })] });

    const { scheduled } = matchDayDoses([medication], [buildDoseEntry({ dose: '100 mg' })], DATE);

    expect(scheduled.map(({ dose }) => dose)).toEqual(['100 mg', '200 mg']);
  });

  it('does not match an unscheduled entry to a due dose', () => {
    const entry = buildDoseEntry({ scheduledTime: null });

    const { scheduled, unscheduled } = matchDayDoses([buildMedication()], [entry], DATE);

    expect(unscheduled).toEqual([entry]);
    expect(scheduled.map(({ status }) => status)).toEqual(['unrecorded', 'unrecorded']);
  });

  it('ignores the entries of other days', () => {
    expect(listStatuses([], [buildDoseEntry({ localDate: '2026-01-09' })])).toEqual([]);
  });

  it('lists no due dose before the first revision', () => {
    const revisions = [buildRevision({ effectiveFrom: '2026-01-11' })];

    expect(listStatuses([buildMedication({ revisions })], [])).toEqual([]);
  });
});

describe('createDoseEntry', () => {
  const [dueDose] = listDueDoses(buildMedication(), DATE);

  it("records today's dose at the current time", () => {
    const now = new Date('2026-01-10T11:19');

    expect(createDoseEntry(dueDose, 'given', now)).toMatchObject({
      scheduledTime: '08:30',
      at: now.toISOString(),
    });
  });

  it("records an earlier day's dose at its scheduled time", () => {
    expect(createDoseEntry(dueDose, 'given', new Date('2026-01-12T11:19')).at).toBe(
      new Date('2026-01-10T08:30').toISOString(),
    );
  });
});
