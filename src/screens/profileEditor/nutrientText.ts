import type { TrackedNutrientKey } from '../../../domain/nutrition/nutrients.ts';
import { formatNutrientName } from '../../i18n/formatNutrient';
import { translate } from '../../i18n/translate';

/** Relates the clinic's term, protein equivalent, to the "Formula" bar on Today. */
export function formatNutrientTitle(nutrient: TrackedNutrientKey): string {
  return nutrient === 'protein_equivalent_g'
    ? translate('limits.formulaTitle')
    : formatNutrientName(nutrient);
}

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
