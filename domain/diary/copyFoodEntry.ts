import type { LocalDate } from '../dates/dateTypes.ts';
import { toInstant, toLocalTime } from '../dates/localDate.ts';
import type { FoodEntry, Meal } from './foodEntry.ts';

export type CopyTarget = {
  date: LocalDate;
  /** Defaults to the meal of the source entry. */
  meal?: Meal;
};

/**
 * Returns the fields of a new entry with the snapshot of `entry` and none of its record metadata.
 * The copy keeps the wall-clock time, unless that time on `target.date` is later than `now`.
 */
export function copyFoodEntry(entry: FoodEntry, target: CopyTarget, now: Date): FoodEntry {
  const sameTimeInstant = toInstant(target.date, toLocalTime(new Date(entry.loggedAt)));
  return {
    kind: entry.kind,
    meal: target.meal ?? entry.meal,
    loggedAt: new Date(Math.min(Date.parse(sameTimeInstant), now.getTime())).toISOString(),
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
