import type { DaySummary } from './daySummary.ts';
import { groupEntriesByMeal, type MealGroup } from './meals.ts';

/**
 * Returns the meals of `previousDay` that `day` lacks, while `day` is in progress. A sick day has a
 * diet of its own, so none is returned when only one of the two days is a sick day.
 */
export function listRepeatableMeals(day: DaySummary, previousDay: DaySummary): MealGroup[] {
  const isSameDiet = (day.dayStatus === 'sick') === (previousDay.dayStatus === 'sick');
  if (!day.isInProgress || !isSameDiet) return [];

  const loggedMeals = new Set(day.entries.map(({ meal }) => meal));
  return groupEntriesByMeal(previousDay.entries).filter(({ meal }) => !loggedMeals.has(meal));
}
