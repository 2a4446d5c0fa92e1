export const AMINO_ACID_KEYS = [
  'phe_mg',
  'leu_mg',
  'ile_mg',
  'val_mg',
  'met_mg',
  'lys_mg',
  'tyr_mg',
] as const;
export type AminoAcidKey = (typeof AMINO_ACID_KEYS)[number];

export const NUTRIENT_KEYS = ['kcal', 'protein_g', ...AMINO_ACID_KEYS] as const;
export type NutrientKey = (typeof NUTRIENT_KEYS)[number];

/** Null means unknown, never 0. `protein_g` is intact protein only. */
export type NutrientAmounts = Record<NutrientKey, number | null> & {
  /** The protein of medical formula. The key is absent for a food that contains none. */
  protein_equivalent_g?: number | null;
};

export const TRACKED_NUTRIENT_KEYS = [
  ...NUTRIENT_KEYS,
  'protein_equivalent_g',
  'total_protein_g',
] as const;
export type TrackedNutrientKey = (typeof TRACKED_NUTRIENT_KEYS)[number];

export type NutrientUnit = 'mg' | 'g' | 'kcal';

export function isAminoAcid(nutrient: TrackedNutrientKey): nutrient is AminoAcidKey {
  return nutrient.endsWith('_mg');
}

export function getNutrientUnit(nutrient: TrackedNutrientKey): NutrientUnit {
  if (nutrient === 'kcal') return 'kcal';
  return isAminoAcid(nutrient) ? 'mg' : 'g';
}
