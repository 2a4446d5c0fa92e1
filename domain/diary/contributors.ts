import type { TrackedNutrientKey } from '../nutrition/nutrients.ts';
import { isTotalZero, sumNutrient, type NutrientTotal } from '../nutrition/nutrientTotal.ts';
import type { FoodEntry } from './foodEntry.ts';

export type Contributor = {
  /** Unique within one list of contributors. */
  key: string;
  foodName: string;
  entryCount: number;
  total: NutrientTotal;
  /** The share of the known counted total, from 0 to 1. */
  fraction: number;
};

/** Returns the counted foods that contain `nutrient` or lack its value, largest amount first. */
export function listContributors(
  entries: readonly FoodEntry[],
  nutrient: TrackedNutrientKey,
): Contributor[] {
  const countedEntries = entries.filter((entry) => entry.isCounted);
  const overallAmount = sumNutrient(countedEntries, nutrient).knownAmount;

  const foods = new Map<string, { foodName: string; foodEntries: FoodEntry[] }>();
  for (const entry of countedEntries) {
    const key = entry.foodId ?? entry.foodName;
    const food = foods.get(key) ?? { foodName: entry.foodName, foodEntries: [] };
    food.foodEntries.push(entry);
    foods.set(key, food);
  }

  return [...foods]
    .map(([key, { foodName, foodEntries }]) => {
      const total = sumNutrient(foodEntries, nutrient);
      const fraction = overallAmount > 0 ? total.knownAmount / overallAmount : 0;
      return { key, foodName, entryCount: foodEntries.length, total, fraction };
    })
    .filter(({ total }) => !isTotalZero(total))
    .sort((first, second) => second.total.knownAmount - first.total.knownAmount);
}
