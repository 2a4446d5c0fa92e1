import type { FoodEntry } from '../diary/foodEntry.ts';
import { NUTRIENT_KEYS, type TrackedNutrientKey } from '../nutrition/nutrients.ts';
import type { StoredNutrientKey } from './nutrientAmounts.ts';

const STORED_NUTRIENT_KEYS: readonly StoredNutrientKey[] = [
  'protein_equivalent_g',
  ...NUTRIENT_KEYS,
];
const MAX_AMOUNTS: Partial<Record<StoredNutrientKey, number>> = {
  kcal: 10_000,
  protein_g: 500,
  protein_equivalent_g: 500,
};
const MAX_AMINO_ACID_MG = 50_000;

export function getMaxQuickAddAmount(nutrient: StoredNutrientKey): number {
  return MAX_AMOUNTS[nutrient] ?? MAX_AMINO_ACID_MG;
}

/** Returns the primary nutrient, then protein. Total protein is a sum, and cannot be entered. */
export function listQuickAddNutrients(primaryNutrient: TrackedNutrientKey): StoredNutrientKey[] {
  return primaryNutrient === 'protein_g' || primaryNutrient === 'total_protein_g'
    ? ['protein_g']
    : [primaryNutrient, 'protein_g'];
}

/** Returns the nutrient whose amount was typed; undefined for an unmeasured entry. */
export function findTypedNutrient(entry: FoodEntry): StoredNutrientKey | undefined {
  // Protein precedes the amino acids that are estimated from it.
  return STORED_NUTRIENT_KEYS.find((nutrient) => typeof entry.nutrients[nutrient] === 'number');
}
