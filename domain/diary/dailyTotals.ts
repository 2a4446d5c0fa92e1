import type { TrackedNutrientKey } from '../nutrition/nutrients.ts';
import { sumNutrient, type NutrientTotal } from '../nutrition/nutrientTotal.ts';
import type { FoodEntry } from './foodEntry.ts';

export function calculateCountedTotal(
  entries: readonly FoodEntry[],
  nutrient: TrackedNutrientKey,
): NutrientTotal {
  const countedEntries = entries.filter((entry) => entry.isCounted);
  return sumNutrient(countedEntries, nutrient);
}

/** Returns null when every entry is counted. */
export function calculateUncountedTotal(
  entries: readonly FoodEntry[],
  nutrient: TrackedNutrientKey,
): NutrientTotal | null {
  const uncountedEntries = entries.filter((entry) => !entry.isCounted);
  return uncountedEntries.length > 0 ? sumNutrient(uncountedEntries, nutrient) : null;
}

export function listUnknownNutrients(
  entry: FoodEntry,
  nutrients: readonly TrackedNutrientKey[],
): TrackedNutrientKey[] {
  return nutrients.filter((nutrient) => sumNutrient([entry], nutrient).isIncomplete);
}

/** Returns the entries that make the counted total of one of `nutrients` incomplete. */
export function listIncompleteEntries<Entry extends FoodEntry>(
  entries: readonly Entry[],
  nutrients: readonly TrackedNutrientKey[],
): Entry[] {
  return entries.filter(
    (entry) => entry.isCounted && listUnknownNutrients(entry, nutrients).length > 0,
  );
}
