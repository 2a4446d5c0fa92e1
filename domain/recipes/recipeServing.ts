import type { DaySummary } from '../diary/daySummary.ts';
import { calculateFittingPortion, type FittingPortion } from '../diary/fittingPortion.ts';
import { DEFAULT_SERVING_LABEL, type FoodSnapshot } from '../foods/food.ts';
import { calculatePortionNutrients, getMeasureGrams } from '../foods/portion.ts';
import type { NutrientAmounts, TrackedNutrientKey } from '../nutrition/nutrients.ts';

export type ServingFit =
  | { status: 'fits' }
  | { status: 'exceeds'; nutrient: TrackedNutrientKey }
  | Exclude<FittingPortion, { status: 'limited' | 'unrestricted' }>;

function getServingGrams({ foodDetails }: FoodSnapshot): number {
  return getMeasureGrams(
    { unit: 'serving', servingLabel: DEFAULT_SERVING_LABEL },
    foodDetails.servings,
  );
}

/** Returns the amounts that an entry of one serving of `recipeFood` stores. */
export function calculateServingNutrients(recipeFood: FoodSnapshot): NutrientAmounts {
  return calculatePortionNutrients(recipeFood.per100g, getServingGrams(recipeFood));
}

/** Compares one serving of `recipeFood` with the largest portion that fits `day`. */
export function assessServingFit(
  recipeFood: FoodSnapshot,
  day: DaySummary,
  trackedNutrients: readonly TrackedNutrientKey[],
): ServingFit {
  const portion = calculateFittingPortion(recipeFood.per100g, day, trackedNutrients);
  if (portion.status === 'unrestricted') return { status: 'fits' };
  if (portion.status !== 'limited') return portion;
  return portion.grams >= getServingGrams(recipeFood)
    ? { status: 'fits' }
    : { status: 'exceeds', nutrient: portion.nutrient };
}
