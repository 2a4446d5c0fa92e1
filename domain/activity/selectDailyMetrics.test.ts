import type { DailyActivity } from './dailyActivity.ts';
import { getMetricValues, selectDailyMetrics } from './selectDailyMetrics.ts';

function buildActivity(overrides: Partial<DailyActivity>): DailyActivity {
  const metrics = { steps: null, restingHr: null, sleepMinutes: null };
  return { date: '2026-03-01', source: 'appleHealth', ...metrics, ...overrides };
}

const PHONE_ACTIVITY = buildActivity({ steps: 6000, restingHr: 70 });
const WATCH_ACTIVITY = buildActivity({
  source: 'googleHealth',
  steps: 8000,
  restingHr: 72,
  sleepMinutes: 540,
});

describe('selectDailyMetrics', () => {
  it('selects each metric from one source without adding them', () => {
    expect(selectDailyMetrics([PHONE_ACTIVITY, WATCH_ACTIVITY])).toEqual([
      { date: '2026-03-01', steps: 8000, restingHr: 70, sleepMinutes: 540 },
    ]);
  });

  it('does not depend on the order of the rows', () => {
    expect(selectDailyMetrics([WATCH_ACTIVITY, PHONE_ACTIVITY])).toEqual(
      selectDailyMetrics([PHONE_ACTIVITY, WATCH_ACTIVITY]),
    );
  });
});

describe('getMetricValues', () => {
  it('omits an unknown value', () => {
    expect(getMetricValues(selectDailyMetrics([buildActivity({})]), 'steps')).toEqual([]);
  });

  it('keeps a measured 0', () => {
    const days = selectDailyMetrics([buildActivity({ steps: 0 })]);

    expect(getMetricValues(days, 'steps')).toEqual([{ date: '2026-03-01', value: 0 }]);
  });
});
