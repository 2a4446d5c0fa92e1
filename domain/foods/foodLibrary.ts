import type { FoodEntry } from '../diary/foodEntry.ts';
import type { ProfileFields } from '../profiles/profile.ts';
import type { CustomFood } from './customFood.ts';
import type { CustomRecipe } from './customRecipe.ts';
import {
  applyEstimates,
  hasAppliedEstimates,
  listOfferedEstimates,
  removeEstimates,
} from './estimates.ts';
import { isValidPortionGrams, type FoodSnapshot } from './food.ts';
import type { FoodPreference } from './foodPreference.ts';
import { getEntryPortion } from './measures.ts';
import { calculatePortionGrams, type Portion } from './portion.ts';
import { createRecipeSnapshot } from './recipeNutrients.ts';
import { createCustomFoodSnapshot, getEntrySnapshot, isOwnFood } from './snapshots.ts';

/** Bounds the history that search reads, so that its cost does not grow with the diary. */
export const RECENT_ENTRY_COUNT = 300;

export type FoodLibrary = {
  profile: Pick<ProfileFields, 'trackedNutrients' | 'estimatePolicy'>;
  /** Newest first. */
  recentEntries: readonly FoodEntry[];
  preferences: readonly FoodPreference[];
  customFoods: readonly (CustomFood & { id: string })[];
  customRecipes: readonly (CustomRecipe & { id: string })[];
};

/** A food with what one profile has logged and chosen for it. */
export type ProfileFood = {
  /** Has estimates if the profile's policy or the food's last entry does. */
  food: FoodSnapshot;
  lastPortion: Portion | null;
  /** Newest first. */
  recentEntries: FoodEntry[];
  isFavorite: boolean;
  isCounted: boolean;
};

function getLastPortion(entry: FoodEntry | undefined, food: FoodSnapshot): Portion | null {
  const portion = entry ? getEntryPortion(entry, food.foodDetails) : null;
  // An edit of an own food can enlarge its serving past the largest valid portion.
  const isValid =
    portion && isValidPortionGrams(calculatePortionGrams(portion, food.foodDetails.servings));
  return isValid ? portion : null;
}

export function createProfileFood(food: FoodSnapshot, library: FoodLibrary): ProfileFood {
  const { estimatePolicy, trackedNutrients } = library.profile;
  const recentEntries = library.recentEntries.filter(({ foodId }) => foodId === food.foodId);
  const preference = library.preferences.find(({ foodId }) => foodId === food.foodId);
  const [lastEntry] = recentEntries;
  const isEstimated =
    listOfferedEstimates(food, trackedNutrients).length > 0 &&
    (estimatePolicy === 'always' || (lastEntry !== undefined && hasAppliedEstimates(lastEntry)));
  const sourceFood = removeEstimates(food);
  return {
    food: isEstimated ? applyEstimates(sourceFood) : sourceFood,
    lastPortion: getLastPortion(lastEntry, food),
    recentEntries,
    isFavorite: preference?.isFavorite ?? false,
    isCounted: preference?.isCounted ?? true,
  };
}

/** Gives each ingredient that is a custom food its current values, so that a correction applies. */
export function refreshIngredients(
  recipe: CustomRecipe,
  customFoods: FoodLibrary['customFoods'],
): CustomRecipe {
  const ingredients = recipe.ingredients.map((ingredient) => {
    const customFood = customFoods.find(({ id }) => id === ingredient.foodId);
    if (!customFood) return ingredient;
    const food = createCustomFoodSnapshot(customFood.id, customFood);
    const refreshedFood = hasAppliedEstimates(ingredient) ? applyEstimates(food) : food;
    return { ...refreshedFood, grams: ingredient.grams };
  });
  return { ...recipe, ingredients };
}

export function listOwnFoods(library: FoodLibrary): FoodSnapshot[] {
  return [
    ...library.customFoods.map((food) => createCustomFoodSnapshot(food.id, food)),
    ...library.customRecipes.map((recipe) =>
      createRecipeSnapshot(recipe.id, refreshIngredients(recipe, library.customFoods)),
    ),
  ].sort((first, second) => first.foodName.localeCompare(second.foodName));
}

function getPreferenceSnapshot(preference: FoodPreference): FoodSnapshot {
  const { foodId, foodName, per100g, estimates, foodDetails } = preference;
  return { foodId, foodName, per100g, estimates, foodDetails };
}

/**
 * Lists recent foods (newest first), then favorites, then own foods, each once. An own food has
 * its current values and not those of its last entry, and a deleted one is left out.
 */
export function listLibraryFoods(library: FoodLibrary): ProfileFood[] {
  const ownFoods = new Map(listOwnFoods(library).map((food) => [food.foodId, food]));
  const candidates = [
    ...library.recentEntries.flatMap((entry) => getEntrySnapshot(entry) ?? []),
    ...library.preferences.filter(({ isFavorite }) => isFavorite).map(getPreferenceSnapshot),
    ...ownFoods.values(),
  ];
  const foods = new Map<string, FoodSnapshot>();
  for (const candidate of candidates) {
    const food = isOwnFood(candidate) ? ownFoods.get(candidate.foodId) : candidate;
    if (food && !foods.has(food.foodId)) foods.set(food.foodId, food);
  }
  return [...foods.values()].map((food) => createProfileFood(food, library));
}

/** Lists only the recent foods, without computing the nutrients of every own recipe. */
export function listRecentFoods(library: FoodLibrary): ProfileFood[] {
  const recentFoodIds = new Set(library.recentEntries.map(({ foodId }) => foodId));
  const customRecipes = library.customRecipes.filter(({ id }) => recentFoodIds.has(id));
  const preferences = library.preferences.filter(({ foodId }) => recentFoodIds.has(foodId));
  return listLibraryFoods({ ...library, customRecipes, preferences }).filter(({ food }) =>
    recentFoodIds.has(food.foodId),
  );
}
