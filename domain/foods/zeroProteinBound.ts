import type { FoodOrigin, FoodSnapshot } from './food.ts';

/** A label prints less protein than this as 0 g. */
export const LABEL_PROTEIN_ROUNDING_G = 0.5;
/** The generic tables state protein per 100 g to at least two decimal places. */
const TABLE_PROTEIN_ROUNDING_G = 0.005;

const GENERIC_TABLE_ORIGINS: readonly FoodOrigin[] = ['usdaSr28', 'usdaSrLegacy', 'bls'];

// The tables also hold zeros copied from labels, as for malt powder, wafers and salsa, and do not
// mark them. Only the kinds of food that have no protein source are therefore taken as analyzed.
const PROTEIN_FREE_NAME_PATTERNS = [
  /^(vegetable |fish )?(oil|fat|shortening)\b(?!.*(butter|lecithin))/i,
  /^(sugars?|syrups?|salt|leavening agents|vinegar|candies, hard)\b/i,
  /^(beverages, |babyfood, )?([^,]+, )?water\b/i,
  /^(beverages, )?(carbonated|cola|tea)\b/i,
];

function hasAnalyzedProtein({ foodName, foodDetails }: FoodSnapshot): boolean {
  return (
    GENERIC_TABLE_ORIGINS.includes(foodDetails.origin) &&
    PROTEIN_FREE_NAME_PATTERNS.some((pattern) => pattern.test(foodName))
  );
}

/** Returns the most protein, in g per 100 g, that `food` can hold when its source states 0. */
export function getZeroProteinBoundG(food: FoodSnapshot): number {
  if (hasAnalyzedProtein(food)) return TABLE_PROTEIN_ROUNDING_G;
  const { labelServingGrams = 100 } = food.foodDetails;
  return Math.min((LABEL_PROTEIN_ROUNDING_G * 100) / labelServingGrams, 100);
}
