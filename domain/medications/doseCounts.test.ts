import { matchDayDoses } from './dayDoses.ts';
import { countDosesInRange, countUpcomingDoses } from './doseCounts.ts';
import { buildDoseEntry, buildMedication } from './testing/medicationFactories.ts';

const RANGE = { from: '2026-01-09', to: '2026-01-11' };

describe('countDosesInRange', () => {
  it('counts due, given, skipped, duplicate and unscheduled doses', () => {
    const entries = [
      buildDoseEntry(),
      buildDoseEntry(),
      buildDoseEntry({ scheduledTime: '12:30', status: 'skipped' }),
      buildDoseEntry({ scheduledTime: null }),
    ];

    expect(countDosesInRange(buildMedication(), entries, RANGE)).toEqual({
      dueCount: 6,
      givenCount: 1,
      skippedCount: 1,
      duplicateCount: 1,
      unscheduledCount: 1,
    });
  });

  it.each([
    ['of another medication', { medicationId: 'tyrosine' }],
    ['outside the range', { localDate: '2026-01-12' }],
  ])('ignores an entry %s', (_, overrides) => {
    expect(countDosesInRange(buildMedication(), [buildDoseEntry(overrides)], RANGE)).toMatchObject({
      dueCount: 6,
      givenCount: 0,
    });
  });

  it('counts no due dose for a medication without revisions', () => {
    const medication = buildMedication({ revisions: [] });

    expect(
      countDosesInRange(medication, [buildDoseEntry({ scheduledTime: null })], RANGE),
    ).toMatchObject({ dueCount: 0, unscheduledCount: 1 });
  });
});

describe('countUpcomingDoses', () => {
  it.each([
    ['08:00', [], 2],
    ['08:30', [], 1],
    ['08:00', [buildDoseEntry()], 1],
  ])('at %s counts the later doses without an entry', (time, entries, expectedCount) => {
    const day = matchDayDoses([buildMedication()], entries, '2026-01-10');

    expect(countUpcomingDoses(day, time)).toBe(expectedCount);
  });
});
