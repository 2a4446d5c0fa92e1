import { getNextSampleDate, planReminders } from './reminderPlan.ts';
import { buildDoseEntry, buildMedication } from './testing/medicationFactories.ts';

const MORNING = new Date('2026-01-10T07:00:00');
const SAMPLE_SCHEDULE = { firstDate: '2026-01-05', intervalDays: 28, time: '07:30' };

function buildSource(overrides = {}) {
  const medications = [buildMedication()];
  return { profileId: 'first', medications, doseEntries: [], sampleSchedule: null, ...overrides };
}

function listTimes(reminders) {
  return reminders.map(({ date, time }) => `${date} ${time}`);
}

describe('planReminders', () => {
  it('keeps the 12:30 reminder when the 08:30 dose is given at 11:19', () => {
    const now = new Date('2026-01-10T11:19:00');
    const doseEntries = [buildDoseEntry({ at: now.toISOString() })];

    const { upcoming } = planReminders([buildSource({ doseEntries })], now);

    expect(listTimes(upcoming)[0]).toBe('2026-01-10 12:30');
  });

  it('omits a dose that was given early', () => {
    const { upcoming } = planReminders([buildSource({ doseEntries: [buildDoseEntry()] })], MORNING);

    expect(listTimes(upcoming)[0]).toBe('2026-01-10 12:30');
  });

  it('plans one reminder for medications that are due together, until all are recorded', () => {
    const medications = [buildMedication(), buildMedication({ id: 'tyrosine' })];
    const source = buildSource({ medications, doseEntries: [buildDoseEntry()] });

    expect(listTimes(planReminders([source], MORNING).upcoming).slice(0, 3)).toEqual([
      '2026-01-10 08:30',
      '2026-01-10 12:30',
      '2026-01-11 08:30',
    ]);
  });

  it('plans the nearest 64 reminders across profiles', () => {
    const { upcoming } = planReminders(
      [buildSource(), buildSource({ profileId: 'second' })],
      MORNING,
    );

    expect(upcoming).toHaveLength(64);
    expect(listTimes(upcoming).at(-1)).toBe('2026-01-25 12:30');
  });

  it("marks each profile's last reminder when later ones do not fit", () => {
    const { upcoming } = planReminders(
      [buildSource(), buildSource({ profileId: 'second' })],
      MORNING,
    );

    expect(upcoming.filter(({ isLast }) => isLast)).toMatchObject([
      { profileId: 'first', date: '2026-01-25', time: '12:30' },
      { profileId: 'second', date: '2026-01-25', time: '12:30' },
    ]);
  });

  it('ends on the stop date without marking a last reminder', () => {
    const medications = [buildMedication({ stopDate: '2026-01-10' })];

    expect(planReminders([buildSource({ medications })], MORNING).upcoming).toMatchObject([
      { time: '08:30', isLast: false },
      { time: '12:30', isLast: false },
    ]);
  });

  it('keeps four blood-sample reminders that follow the last dose reminder', () => {
    const { upcoming } = planReminders([buildSource({ sampleSchedule: SAMPLE_SCHEDULE })], MORNING);

    expect(upcoming).toHaveLength(64);
    expect(upcoming.filter(({ kind }) => kind === 'bloodSample').map(({ date }) => date)).toEqual([
      '2026-02-02',
      '2026-03-02',
      '2026-03-30',
      '2026-04-27',
    ]);
  });

  it('lists only unrecorded past doses as overdue', () => {
    const source = buildSource({ doseEntries: [buildDoseEntry({ localDate: '2026-01-09' })] });

    expect(listTimes(planReminders([source], MORNING).overdue)).toEqual(['2026-01-09 12:30']);
  });
});

describe('getNextSampleDate', () => {
  it.each([
    ['2025-11-01T12:00', '2026-01-05'],
    ['2026-02-02T07:29', '2026-02-02'],
    ['2026-02-02T07:30', '2026-03-02'],
  ])('at %s returns %s', (now, expected) => {
    expect(getNextSampleDate(SAMPLE_SCHEDULE, new Date(now))).toBe(expected);
  });
});
