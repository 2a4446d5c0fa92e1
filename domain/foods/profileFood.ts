import type { FoodEntry } from '../diary/foodEntry.ts';
import {
  applyEstimates,
  hasAppliedEstimates,
  listOfferedEstimates,
  removeEstimates,
} from './estimates.ts';
import { isValidPortionGrams, type FoodSnapshot } from './food.ts';
import type { FoodLibrary } from './foodLibrary.ts';
import { getEntryPortion } from './measures.ts';
import { calculatePortionGrams, type Portion } from './portion.ts';

/** A food with what one profile has logged and chosen for it. */
export type ProfileFood = {
  /** Has estimates if the profile's policy or the food's last entry does. */
  food: FoodSnapshot;
  lastPortion: Portion | null;
  /** Newest first. */
  recentEntries: readonly FoodEntry[];
  isFavorite: boolean;
  isCounted: boolean;
};

/** Returns the portion of `entry`, or null if `food` can no longer be logged in it. */
export function getRepeatablePortion(entry: FoodEntry, food: FoodSnapshot): Portion | null {
  const portion = getEntryPortion(entry, food.foodDetails);
  // An edit of an own food can enlarge its serving past the largest valid portion.
  const isValid =
    portion && isValidPortionGrams(calculatePortionGrams(portion, food.foodDetails.servings));
  return isValid ? portion : null;
}

export function createProfileFood(food: FoodSnapshot, library: FoodLibrary): ProfileFood {
  const { estimatePolicy, trackedNutrients } = library.profile;
  const recentEntries = library.recentEntriesByFoodId.get(food.foodId) ?? [];
  const preference = library.savedFoods.preferencesByFoodId.get(food.foodId);
  const [lastEntry] = recentEntries;
  const isEstimated =
    listOfferedEstimates(food, trackedNutrients).length > 0 &&
    (estimatePolicy === 'always' || (lastEntry !== undefined && hasAppliedEstimates(lastEntry)));
  const sourceFood = removeEstimates(food);
  return {
    food: isEstimated ? applyEstimates(sourceFood) : sourceFood,
    lastPortion: lastEntry ? getRepeatablePortion(lastEntry, food) : null,
    recentEntries,
    isFavorite: preference?.isFavorite ?? false,
    isCounted: preference?.isCounted ?? true,
  };
}
