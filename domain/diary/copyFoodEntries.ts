import type { Instant, LocalDate } from '../dates/dateTypes.ts';
import { toInstant, toLocalTime } from '../dates/localDate.ts';
import type { FoodEntry, Meal } from './foodEntry.ts';

export type CopyTarget = {
  date: LocalDate;
  /** Defaults to the meal of the source entry. */
  meal?: Meal;
};

function copyFoodEntry(entry: FoodEntry, target: CopyTarget, loggedAt: Instant): FoodEntry {
  return {
    kind: entry.kind,
    meal: target.meal ?? entry.meal,
    loggedAt,
    localDate: target.date,
    foodId: entry.foodId,
    foodName: entry.foodName,
    foodDetails: entry.foodDetails,
    amount: entry.amount,
    unit: entry.unit,
    servingLabel: entry.servingLabel,
    grams: entry.grams,
    per100g: entry.per100g,
    nutrients: entry.nutrients,
    estimates: entry.estimates,
    isCounted: entry.isCounted,
  };
}

/**
 * Returns the fields of new entries with the snapshots of `entries` and none of their record
 * metadata. A copy keeps its wall-clock time, unless that time on `target.date` is later than `now`.
 */
export function copyFoodEntries(
  entries: readonly FoodEntry[],
  target: CopyTarget,
  now: Date,
): FoodEntry[] {
  const currentMinuteMs = new Date(now).setSeconds(0, 0);
  return entries.map((entry, index) => {
    const sameTimeMs = Date.parse(toInstant(target.date, toLocalTime(new Date(entry.loggedAt))));
    // Adding `index` milliseconds preserves the order of copies within one minute.
    const loggedAt = new Date(Math.min(sameTimeMs, currentMinuteMs) + index).toISOString();
    return copyFoodEntry(entry, target, loggedAt);
  });
}
