import type { FoodEntry } from '../diary/foodEntry.ts';
import { roundHalfUp } from '../numbers/rounding.ts';
import type { AminoAcidKey } from '../nutrition/nutrients.ts';
import { estimateAminoAcids } from './estimates.ts';
import {
  isValidPortionGrams,
  MAX_PORTION_GRAMS,
  type FoodOrigin,
  type FoodSnapshot,
} from './food.ts';
import { mapKnownAmounts, UNKNOWN_NUTRIENTS, type StoredNutrientKey } from './nutrientAmounts.ts';
import { calculatePortionGrams, calculatePortionNutrients, type Portion } from './portion.ts';
import { hasKnownWeight } from './snapshots.ts';
import { LABEL_PROTEIN_ROUNDING_G } from './zeroProteinBound.ts';

const RECIPE_ORIGINS: readonly FoodOrigin[] = ['customRecipe', 'plumtallyRecipe', 'partnerRecipe'];

export type EntryTiming = Pick<FoodEntry, 'meal' | 'loggedAt' | 'localDate'>;

/** What was eaten. A `FoodEntry` is `{ ...content, ...timing }`. */
export type EntryContent = Omit<FoodEntry, keyof EntryTiming>;

/** To edit an amount, pass `getEntrySnapshot(entry)`, so that later changes to the food stay out. */
export function createPortionContent(
  food: FoodSnapshot,
  portion: Portion,
  isCounted = true,
): EntryContent {
  const { foodId, foodName, foodDetails, per100g, estimates } = food;
  const grams = calculatePortionGrams(portion, foodDetails.servings);
  if (!isValidPortionGrams(grams)) {
    throw new RangeError(`grams must be in (0, ${MAX_PORTION_GRAMS}], received ${grams}`);
  }
  return {
    kind: RECIPE_ORIGINS.includes(foodDetails.origin) ? 'recipe' : 'food',
    foodId,
    foodName,
    foodDetails,
    amount: portion.amount,
    unit: portion.unit,
    servingLabel: portion.servingLabel,
    grams: hasKnownWeight(foodDetails) ? grams : null,
    per100g,
    nutrients: calculatePortionNutrients(per100g, grams),
    estimates,
    isCounted,
  };
}

export function createUnmeasuredContent(foodName: string): EntryContent {
  return {
    kind: 'unmeasured',
    foodId: null,
    foodName,
    foodDetails: null,
    amount: null,
    unit: null,
    servingLabel: null,
    grams: null,
    per100g: null,
    nutrients: UNKNOWN_NUTRIENTS,
    estimates: {},
    isCounted: true,
  };
}

type QuickAdd = {
  foodName: string;
  nutrient: StoredNutrientKey;
  amount: number;
  /** Estimated with the factors for mixed food. Applies only when `nutrient` is `protein_g`. */
  estimatedAminoAcids?: readonly AminoAcidKey[];
};

/** Every nutrient other than `nutrient` and `estimatedAminoAcids` stays unknown. */
export function createQuickAddContent(quickAdd: QuickAdd): EntryContent {
  const { amounts, estimates } = estimateAminoAcids({
    amounts: { ...UNKNOWN_NUTRIENTS, [quickAdd.nutrient]: quickAdd.amount },
    aminoAcids: quickAdd.estimatedAminoAcids ?? [],
    foodGroup: 'other',
    zeroProteinBoundG: LABEL_PROTEIN_ROUNDING_G,
  });
  return {
    ...createUnmeasuredContent(quickAdd.foodName),
    kind: 'quickAdd',
    nutrients: mapKnownAmounts(amounts, (amount) => roundHalfUp(amount, 1)),
    estimates,
  };
}
