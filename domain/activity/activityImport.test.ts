import { toInstant } from '../dates/localDate.ts';
import { getImportRange, planActivityImport, type ActivityReadings } from './activityImport.ts';
import type { DailyActivity } from './dailyActivity.ts';

const TODAY = '2026-03-30';
const STORED_DAY = {
  date: TODAY,
  source: 'appleHealth',
  steps: 4000,
  restingHr: 70,
  sleepMinutes: null,
};

function planImport(readings: ActivityReadings, storedActivities: DailyActivity[] = []) {
  const range = { from: '2026-03-01', to: TODAY };
  return planActivityImport({ source: 'appleHealth', range, readings, storedActivities });
}

describe('getImportRange', () => {
  it.each([
    ['30 days on the first sync', null, [], '2026-03-01'],
    ['the last 7 days after a sync today', TODAY, [], '2026-03-24'],
    ['the gap since an old sync', '2026-02-10', [], '2026-02-04'],
    ['88 days at most', '2025-01-01', [], '2026-01-02'],
    ['30 days while a metric is missing', TODAY, ['steps' as const], '2026-03-01'],
    ['7 days when the last sync is in the future', '2026-05-01', [], '2026-03-24'],
  ])('covers %s', (_title, lastSyncDate, missingMetrics, expectedFrom) => {
    const lastSyncAt = lastSyncDate && toInstant(lastSyncDate, '12:00');

    expect(getImportRange({ lastSyncAt, missingMetrics }, TODAY)).toEqual({
      from: expectedFrom,
      to: TODAY,
    });
  });
});

describe('planActivityImport', () => {
  it('stores null for a metric without data', () => {
    const plan = planImport({ steps: [{ date: TODAY, value: 4000 }], restingHr: [] });

    expect(plan.changedActivities).toEqual([{ ...STORED_DAY, restingHr: null }]);
  });

  it('keeps a measured 0', () => {
    const plan = planImport({ steps: [{ date: TODAY, value: 0 }] });

    expect(plan.changedActivities).toMatchObject([{ steps: 0 }]);
  });

  it('lists each metric without a value as missing', () => {
    const plan = planImport({ steps: [{ date: TODAY, value: 0 }], restingHr: [] });

    expect(plan.missingMetrics).toEqual(['restingHr', 'sleepMinutes']);
  });

  it('omits a day whose rounded values are unchanged', () => {
    const plan = planImport({ steps: [{ date: TODAY, value: 4000.3 }] }, [STORED_DAY]);

    expect(plan.changedActivities).toEqual([]);
  });

  it('keeps the stored value of a metric that is no longer readable', () => {
    const plan = planImport({ steps: [{ date: TODAY, value: 5000 }] }, [STORED_DAY]);

    expect(plan.changedActivities).toEqual([{ ...STORED_DAY, steps: 5000 }]);
  });

  it("takes nothing from another source's row", () => {
    const otherRow = { ...STORED_DAY, source: 'googleHealth' };

    const plan = planImport({ steps: [{ date: TODAY, value: 4000 }] }, [otherRow]);

    expect(plan.changedActivities).toEqual([{ ...STORED_DAY, restingHr: null }]);
  });

  it.each([
    ['a date outside the range', { date: '2026-03-31', value: 60 }],
    ['a heart rate of 0', { date: TODAY, value: 0 }],
    ['NaN', { date: TODAY, value: NaN }],
  ])('drops %s', (_title, reading) => {
    expect(planImport({ restingHr: [reading] }).changedActivities).toEqual([]);
  });
});
