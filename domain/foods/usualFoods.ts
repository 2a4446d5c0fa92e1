import type { Meal } from '../diary/foodEntry.ts';
import type { FoodLibrary } from './foodLibrary.ts';
import { containsMedicalFormula } from './nutrientAmounts.ts';
import type { Portion } from './portion.ts';
import { createProfileFood, type ProfileFood } from './profileFood.ts';

const MAX_USUAL_FOOD_COUNT = 6;
const SAME_MEAL_WEIGHT = 3;
const FAVORITE_WEIGHT = 5;

export type UsualFood = ProfileFood & { portion: Portion };

function scoreFood({ recentEntries, isFavorite }: ProfileFood, meal: Meal): number {
  return recentEntries.reduce(
    (score, entry) => score + (entry.meal === meal ? SAME_MEAL_WEIGHT : 1),
    isFavorite ? FAVORITE_WEIGHT : 0,
  );
}

/**
 * Lists the foods to offer for one-tap logging at `meal`, each with its last portion: the most
 * recent medical formula, then the foods that are logged most often.
 */
export function listUsualFoods(library: FoodLibrary, meal: Meal): UsualFood[] {
  const recentFoods = library.recentFoodIndex.foods.map((food) => createProfileFood(food, library));
  const loggedFoods = recentFoods.flatMap((profileFood) =>
    profileFood.lastPortion ? { ...profileFood, portion: profileFood.lastPortion } : [],
  );
  const formula = loggedFoods.find(({ food }) => containsMedicalFormula(food.per100g));
  const otherFoods = loggedFoods
    .filter((usualFood) => usualFood !== formula)
    .sort((first, second) => scoreFood(second, meal) - scoreFood(first, meal));
  return [...(formula ? [formula] : []), ...otherFoods].slice(0, MAX_USUAL_FOOD_COUNT);
}
