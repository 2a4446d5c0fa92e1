import type { TrackedNutrientKey } from '../../../domain/nutrition/nutrients.ts';
import { translate } from '../../i18n/translate';

/** Tells the three kinds of protein apart. The other nutrients need no description. */
export function describeNutrient(nutrient: TrackedNutrientKey): string | undefined {
  if (
    nutrient === 'protein_g' ||
    nutrient === 'protein_equivalent_g' ||
    nutrient === 'total_protein_g'
  ) {
    return translate(`limits.nutrientHints.${nutrient}`);
  }
  return undefined;
}
