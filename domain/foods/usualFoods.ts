import type { Meal } from '../diary/foodEntry.ts';
import type { FoodLibrary } from './foodLibrary.ts';
import { isSameMeasure } from './measures.ts';
import { containsMedicalFormula } from './nutrientAmounts.ts';
import type { Portion } from './portion.ts';
import { createProfileFood, getRepeatablePortion, type ProfileFood } from './profileFood.ts';

const MAX_USUAL_FOOD_COUNT = 6;
const MAX_LEADING_FORMULA_COUNT = 2;
const USUAL_PORTION_ENTRY_COUNT = 5;
const SAME_MEAL_WEIGHT = 3;
const FAVORITE_WEIGHT = 5;

export type UsualFood = ProfileFood & { portion: Portion };

function scoreFood({ recentEntries, isFavorite }: ProfileFood, meal: Meal): number {
  return recentEntries.reduce(
    (score, entry) => score + (entry.meal === meal ? SAME_MEAL_WEIGHT : 1),
    isFavorite ? FAVORITE_WEIGHT : 0,
  );
}

/** Returns the most frequent of the latest portions, so that one partial feed does not change it. */
function findUsualPortion({ food, recentEntries }: ProfileFood): Portion | undefined {
  const portions = recentEntries
    .slice(0, USUAL_PORTION_ENTRY_COUNT)
    .flatMap((entry) => getRepeatablePortion(entry, food) ?? []);
  const countRepeats = (portion: Portion) =>
    portions.filter((other) => other.amount === portion.amount && isSameMeasure(other, portion))
      .length;
  return [...portions].sort((first, second) => countRepeats(second) - countRepeats(first))[0];
}

/**
 * Lists the foods to offer for one-tap logging at `meal`, each with its usual portion: the most
 * recent medical formulas, then the foods that are logged most often.
 */
export function listUsualFoods(library: FoodLibrary, meal: Meal): UsualFood[] {
  const loggedFoods = library.recentFoodIndex.foods.flatMap((food) => {
    const profileFood = createProfileFood(food, library);
    const portion = findUsualPortion(profileFood);
    return portion ? { ...profileFood, portion } : [];
  });
  const formulas = loggedFoods
    .filter(({ food }) => containsMedicalFormula(food.per100g))
    .slice(0, MAX_LEADING_FORMULA_COUNT);
  const otherFoods = loggedFoods
    .filter((usualFood) => !formulas.includes(usualFood))
    .sort((first, second) => scoreFood(second, meal) - scoreFood(first, meal));
  return [...formulas, ...otherFoods].slice(0, MAX_USUAL_FOOD_COUNT);
}
