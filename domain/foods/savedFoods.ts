import type { CustomFood } from './customFood.ts';
import type { CustomRecipe } from './customRecipe.ts';
import { applyEstimates, hasAppliedEstimates } from './estimates.ts';
import type { FoodSnapshot } from './food.ts';
import { createFoodIndex, type FoodIndex } from './foodIndex.ts';
import type { FoodPreference } from './foodPreference.ts';
import { createRecipeSnapshot } from './recipeNutrients.ts';
import { createCustomFoodSnapshot, isOwnFood } from './snapshots.ts';

type Identified<Fields> = Fields & { id: string };

export type SavedFoodRecords = {
  preferences: readonly FoodPreference[];
  customFoods: readonly Identified<CustomFood>[];
  customRecipes: readonly Identified<CustomRecipe>[];
};

/** A profile's favorite and own foods. Logging does not change them, so they are derived once. */
export type SavedFoods = {
  customFoodsById: ReadonlyMap<string, Identified<CustomFood>>;
  /** Custom foods and recipes, sorted by name. */
  ownFoodsById: ReadonlyMap<string, FoodSnapshot>;
  preferencesByFoodId: ReadonlyMap<string, FoodPreference>;
  /** Favorites, then the other own foods, each sorted by name. */
  index: FoodIndex;
};

const NAME_COLLATOR = new Intl.Collator();

function compareNames(first: FoodSnapshot, second: FoodSnapshot): number {
  return NAME_COLLATOR.compare(first.foodName, second.foodName);
}

/** Gives each ingredient that is a custom food its current values, so that a correction applies. */
export function refreshIngredients(
  recipe: CustomRecipe,
  customFoodsById: SavedFoods['customFoodsById'],
): CustomRecipe {
  const ingredients = recipe.ingredients.map((ingredient) => {
    const customFood = customFoodsById.get(ingredient.foodId);
    if (!customFood) return ingredient;
    const food = createCustomFoodSnapshot(customFood.id, customFood);
    const refreshedFood = hasAppliedEstimates(ingredient) ? applyEstimates(food) : food;
    return { ...refreshedFood, grams: ingredient.grams };
  });
  return { ...recipe, ingredients };
}

/** Gives each own food among `foods` its current values, and leaves out a deleted one. */
export function refreshOwnFoods(
  foods: readonly FoodSnapshot[],
  ownFoodsById: SavedFoods['ownFoodsById'],
): FoodSnapshot[] {
  return foods.flatMap((food) => (isOwnFood(food) ? (ownFoodsById.get(food.foodId) ?? []) : food));
}

function getPreferenceSnapshot(preference: FoodPreference): FoodSnapshot {
  const { foodId, foodName, per100g, estimates, foodDetails } = preference;
  return { foodId, foodName, per100g, estimates, foodDetails };
}

export function createSavedFoods(records: SavedFoodRecords): SavedFoods {
  const { preferences, customFoods, customRecipes } = records;
  const customFoodsById = new Map(customFoods.map((food) => [food.id, food]));
  const ownFoods = [
    ...customFoods.map((food) => createCustomFoodSnapshot(food.id, food)),
    ...customRecipes.map((recipe) =>
      createRecipeSnapshot(recipe.id, refreshIngredients(recipe, customFoodsById)),
    ),
  ].sort(compareNames);
  const ownFoodsById = new Map(ownFoods.map((food) => [food.foodId, food]));
  const favorites = refreshOwnFoods(
    preferences.filter(({ isFavorite }) => isFavorite).map(getPreferenceSnapshot),
    ownFoodsById,
  ).sort(compareNames);
  return {
    customFoodsById,
    ownFoodsById,
    preferencesByFoodId: new Map(preferences.map((preference) => [preference.foodId, preference])),
    index: createFoodIndex([...favorites, ...ownFoods]),
  };
}
