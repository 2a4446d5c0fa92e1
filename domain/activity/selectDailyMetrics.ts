import type { LocalDate } from '../dates/dateTypes.ts';
import { compareDates } from '../dates/localDate.ts';
import type { DailyValue } from '../trends/dailyValues.ts';
import type { ActivityMetric, DailyActivity } from './dailyActivity.ts';

export type DailyMetrics = Record<ActivityMetric, number | null> & { date: LocalDate };

function selectLarger(first: number | null, second: number | null): number | null {
  return first === null || second === null ? (first ?? second) : Math.max(first, second);
}

/**
 * Returns one row per date, oldest first. Sources overlap, so they are never added. Steps and
 * sleep take the largest value, since a device undercounts while it is not worn. Resting heart
 * rate takes the first source, by name, that has one.
 */
export function selectDailyMetrics(activities: readonly DailyActivity[]): DailyMetrics[] {
  const sortedActivities = [...activities].sort(
    (first, second) =>
      compareDates(first.date, second.date) || first.source.localeCompare(second.source),
  );
  const metricsByDate = new Map<LocalDate, DailyMetrics>();
  for (const { date, steps, sleepMinutes, restingHr } of sortedActivities) {
    const selected = metricsByDate.get(date);
    metricsByDate.set(date, {
      date,
      steps: selectLarger(selected?.steps ?? null, steps),
      sleepMinutes: selectLarger(selected?.sleepMinutes ?? null, sleepMinutes),
      restingHr: selected?.restingHr ?? restingHr,
    });
  }
  return [...metricsByDate.values()];
}

/** Omits the days on which `metric` is null. */
export function getMetricValues(
  days: readonly DailyMetrics[],
  metric: ActivityMetric,
): DailyValue[] {
  return days.flatMap(({ date, [metric]: value }) => (value === null ? [] : [{ date, value }]));
}
