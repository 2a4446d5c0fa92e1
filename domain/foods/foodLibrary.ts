import type { FoodEntry } from '../diary/foodEntry.ts';
import type { ProfileFields } from '../profiles/profile.ts';
import { createFoodIndex, type FoodIndex } from './foodIndex.ts';
import { refreshOwnFoods, type SavedFoods } from './savedFoods.ts';
import { getEntrySnapshot } from './snapshots.ts';

/** Bounds the history that search reads, so that its cost does not grow with the diary. */
export const RECENT_ENTRY_COUNT = 300;

/** The foods that a profile has on the phone. */
export type FoodLibrary = {
  profile: Pick<ProfileFields, 'trackedNutrients' | 'estimatePolicy'>;
  /** Each list is newest first. */
  recentEntriesByFoodId: ReadonlyMap<string, readonly FoodEntry[]>;
  /** Newest first. An own food has its current values, and a deleted one is left out. */
  recentFoodIndex: FoodIndex;
  savedFoods: SavedFoods;
};

/** `recentEntries` is newest first. The cost does not depend on the size of `savedFoods`. */
export function createFoodLibrary(
  profile: FoodLibrary['profile'],
  recentEntries: readonly FoodEntry[],
  savedFoods: SavedFoods,
): FoodLibrary {
  const recentEntriesByFoodId = new Map<string, FoodEntry[]>();
  for (const entry of recentEntries) {
    if (entry.foodId === null) continue;
    const foodEntries = recentEntriesByFoodId.get(entry.foodId) ?? [];
    foodEntries.push(entry);
    recentEntriesByFoodId.set(entry.foodId, foodEntries);
  }
  const loggedFoods = recentEntries.flatMap((entry) => getEntrySnapshot(entry) ?? []);
  const recentFoodIndex = createFoodIndex(refreshOwnFoods(loggedFoods, savedFoods.ownFoodsById));
  return { profile, recentEntriesByFoodId, recentFoodIndex, savedFoods };
}
