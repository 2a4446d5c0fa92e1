import type { LocalTime } from '../dates/dateTypes.ts';
import { MEALS, type FoodEntry, type Meal } from './foodEntry.ts';

/** `from` is inclusive and `until` is exclusive. Every other time is a snack. */
const MEAL_PERIODS: { meal: Meal; from: LocalTime; until: LocalTime }[] = [
  { meal: 'breakfast', from: '04:00', until: '10:30' },
  { meal: 'lunch', from: '11:30', until: '14:30' },
  { meal: 'dinner', from: '17:00', until: '21:00' },
];

export type MealGroup<Entry extends FoodEntry = FoodEntry> = { meal: Meal; entries: Entry[] };

export function getMealAtTime(time: LocalTime): Meal {
  return MEAL_PERIODS.find(({ from, until }) => from <= time && time < until)?.meal ?? 'snack';
}

/** Returns the meals that have entries, in the order of `MEALS`. */
export function groupEntriesByMeal<Entry extends FoodEntry>(
  entries: readonly Entry[],
): MealGroup<Entry>[] {
  return MEALS.map((meal) => ({
    meal,
    entries: entries.filter((entry) => entry.meal === meal),
  })).filter((group) => group.entries.length > 0);
}
