import type { PortionUnit } from '../diary/foodEntry.ts';
import { roundHalfUp } from '../numbers/rounding.ts';
import type { NutrientAmounts } from '../nutrition/nutrients.ts';
import type { Serving } from './food.ts';
import { mapKnownAmounts } from './nutrientAmounts.ts';

const GRAMS_PER_OUNCE = 28.35;
const GRAMS_DECIMAL_PLACES = 4;

/** What an amount is counted in. `servingLabel` is null unless `unit` is `serving`. */
export type Measure = { unit: PortionUnit; servingLabel: string | null };

export type Portion = Measure & { amount: number };

/** Applies per100g × grams / 100, rounded half up to 1 decimal. Unknown amounts stay null. */
export function calculatePortionNutrients(
  per100g: NutrientAmounts,
  grams: number,
): NutrientAmounts {
  return mapKnownAmounts(per100g, (amountPer100g) => roundHalfUp((amountPer100g * grams) / 100, 1));
}

/** Returns the size of one `measure` in the food's base unit. */
export function getMeasureGrams(measure: Measure, servings: readonly Serving[]): number {
  if (measure.unit === 'oz') return GRAMS_PER_OUNCE;
  if (measure.unit !== 'serving') return 1;

  const serving = servings.find(({ label }) => label === measure.servingLabel);
  if (!serving) {
    throw new RangeError('measure.servingLabel must be the label of an element of servings');
  }
  return serving.grams;
}

export function calculatePortionGrams(portion: Portion, servings: readonly Serving[]): number {
  return roundHalfUp(portion.amount * getMeasureGrams(portion, servings), GRAMS_DECIMAL_PLACES);
}
