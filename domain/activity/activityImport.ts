import type { DateRange, LocalDate } from '../dates/dateTypes.ts';
import { addDays, countDaysBetween, isDateInRange, toLocalDate } from '../dates/localDate.ts';
import type { DailyValue } from '../trends/dailyValues.ts';
import {
  ACTIVITY_METRIC_BOUNDS,
  ACTIVITY_METRICS,
  type ActivityMetric,
  type DailyActivity,
} from './dailyActivity.ts';
import type { DeviceLink } from './deviceLink.ts';

export const FIRST_IMPORT_DAY_COUNT = 30;
/** Watches upload late, so this many days before the last sync are read again. */
const OVERLAP_DAY_COUNT = 7;
/** Below the 90 days that the Google Health API allows, which leaves room for time zones. */
const MAX_IMPORT_DAY_COUNT = 88;

/** A metric is absent when the source does not permit reading it. */
export type ActivityReadings = Partial<Record<ActivityMetric, DailyValue[]>>;

type ImportInput = {
  source: string;
  range: DateRange;
  readings: ActivityReadings;
  /** The profile's rows in `range`, of any source. */
  storedActivities: readonly DailyActivity[];
};

type ImportPlan = { changedActivities: DailyActivity[]; missingMetrics: ActivityMetric[] };

/** A link with a missing metric reads the full history again, in case it has been permitted since. */
export function getImportRange(
  { lastSyncAt, missingMetrics }: Pick<DeviceLink, 'lastSyncAt' | 'missingMetrics'>,
  today: LocalDate,
): DateRange {
  const isComplete = lastSyncAt !== null && missingMetrics.length === 0;
  const elapsedDayCount = lastSyncAt
    ? countDaysBetween(toLocalDate(new Date(lastSyncAt)), today)
    : 0;
  const dayCount = Math.max(
    elapsedDayCount + OVERLAP_DAY_COUNT,
    isComplete ? OVERLAP_DAY_COUNT : FIRST_IMPORT_DAY_COUNT,
  );
  return { from: addDays(today, 1 - Math.min(dayCount, MAX_IMPORT_DAY_COUNT)), to: today };
}

function listValidValues({ readings, range }: ImportInput, metric: ActivityMetric): DailyValue[] {
  const { min, max } = ACTIVITY_METRIC_BOUNDS[metric];
  return (readings[metric] ?? [])
    .map(({ date, value }) => ({ date, value: Math.round(value) }))
    .filter(({ date, value }) => isDateInRange(date, range) && value >= min && value <= max);
}

/**
 * Returns only the days that `readings` change. A missing value keeps the stored one, since a
 * withdrawn permission looks the same as no data.
 */
export function planActivityImport(input: ImportInput): ImportPlan {
  const { source, storedActivities } = input;
  const storedByDate = new Map(
    storedActivities.filter((row) => row.source === source).map((row) => [row.date, row]),
  );
  const changedByDate = new Map<LocalDate, DailyActivity>();
  const missingMetrics: ActivityMetric[] = [];

  for (const metric of ACTIVITY_METRICS) {
    const values = listValidValues(input, metric);
    if (values.length === 0) missingMetrics.push(metric);

    for (const { date, value } of values) {
      const current = changedByDate.get(date) ?? storedByDate.get(date);
      if (current?.[metric] === value) continue;
      const { steps = null, restingHr = null, sleepMinutes = null } = current ?? {};
      changedByDate.set(date, { date, source, steps, restingHr, sleepMinutes, [metric]: value });
    }
  }
  return { changedActivities: [...changedByDate.values()], missingMetrics };
}
