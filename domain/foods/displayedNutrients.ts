import type { NutrientAmounts, TrackedNutrientKey } from '../nutrition/nutrients.ts';
import { containsMedicalFormula } from './nutrientAmounts.ts';

/** Returns protein, or energy where protein is the primary nutrient. */
export function getSecondaryNutrient(primaryNutrient: TrackedNutrientKey): TrackedNutrientKey {
  return primaryNutrient === 'protein_g' ? 'kcal' : 'protein_g';
}

/** Returns the tracked nutrients, with protein equivalent only if `per100g` contains formula. */
export function listFoodNutrients(
  per100g: NutrientAmounts,
  trackedNutrients: readonly TrackedNutrientKey[],
): TrackedNutrientKey[] {
  const nutrients = new Set(trackedNutrients);
  if (containsMedicalFormula(per100g)) nutrients.add('protein_equivalent_g');
  else if (nutrients.size > 1) nutrients.delete('protein_equivalent_g');
  return [...nutrients];
}
