import { AMINO_ACID_KEYS, type AminoAcidKey } from '../nutrition/nutrients.ts';
import type { CustomFood } from './customFood.ts';
import { containsMedicalFormula, type StoredNutrientKey } from './nutrientAmounts.ts';
import { LABEL_PROTEIN_ROUNDING_G } from './zeroProteinBound.ts';

export const PURE_FAT_KCAL_PER_100G = 902;
/** A label rounds energy to the nearest 10 kcal a serving. */
const LABEL_ENERGY_ROUNDING_KCAL = 5;
/** Below every intact protein, gelatin included, and above an amount typed in g instead of mg. */
const MIN_MG_PER_G_PROTEIN = 1;

type NutrientIssueCode =
  | 'exceedsPureFat'
  | 'exceedsFoodWeight'
  | 'exceedsProtein'
  | 'tooLowForProtein'
  | 'zeroWithProtein'
  | 'zeroWithAspartame';

type NutrientIssue = { nutrient: StoredNutrientKey; code: NutrientIssueCode };

type LabelValues = Pick<CustomFood, 'per100g' | 'labelBasis' | 'servingG' | 'hasAspartame'>;

function countLabelServingsPer100g({ labelBasis, servingG }: LabelValues): number {
  return labelBasis === 'perServing' && servingG !== null ? 100 / servingG : 1;
}

function findEnergyIssues(food: LabelValues): NutrientIssue[] {
  const toleranceKcal =
    food.labelBasis === 'perServing'
      ? LABEL_ENERGY_ROUNDING_KCAL * countLabelServingsPer100g(food)
      : 0;
  const isImpossible = (food.per100g.kcal ?? 0) > PURE_FAT_KCAL_PER_100G + toleranceKcal;
  return isImpossible ? [{ nutrient: 'kcal', code: 'exceedsPureFat' }] : [];
}

function findWeightIssues({ per100g }: LabelValues): NutrientIssue[] {
  const proteinKeys = ['protein_g', 'protein_equivalent_g'] as const;
  return [
    ...proteinKeys.filter((nutrient) => (per100g[nutrient] ?? 0) > 100),
    ...AMINO_ACID_KEYS.filter((nutrient) => (per100g[nutrient] ?? 0) > 100_000),
  ].map((nutrient) => ({ nutrient, code: 'exceedsFoodWeight' }));
}

/** Names the largest amino acid when together they weigh more than the protein they are part of. */
function findProteinSumIssues(food: LabelValues): NutrientIssue[] {
  const { per100g } = food;
  if (per100g.protein_g === null || containsMedicalFormula(per100g)) return [];

  const getAmountMg = (aminoAcid: AminoAcidKey) => per100g[aminoAcid] ?? 0;
  const aminoAcids = AMINO_ACID_KEYS.filter((key) => key !== 'phe_mg' || !food.hasAspartame);
  const sumMg = aminoAcids.reduce((sum, aminoAcid) => sum + getAmountMg(aminoAcid), 0);
  const toleranceG = LABEL_PROTEIN_ROUNDING_G * countLabelServingsPer100g(food);
  if (sumMg <= (per100g.protein_g + toleranceG) * 1000) return [];

  const largestAminoAcid = aminoAcids.reduce((largest, aminoAcid) =>
    getAmountMg(aminoAcid) > getAmountMg(largest) ? aminoAcid : largest,
  );
  return [{ nutrient: largestAminoAcid, code: 'exceedsProtein' }];
}

function findLowAmountIssues({ per100g, hasAspartame }: LabelValues): NutrientIssue[] {
  const proteinG = containsMedicalFormula(per100g) ? 0 : (per100g.protein_g ?? 0);
  const minAmountMg = proteinG >= LABEL_PROTEIN_ROUNDING_G ? proteinG * MIN_MG_PER_G_PROTEIN : 0;
  return AMINO_ACID_KEYS.flatMap((nutrient): NutrientIssue[] => {
    const amountMg = per100g[nutrient];
    if (nutrient === 'phe_mg' && amountMg === 0 && hasAspartame) {
      return [{ nutrient, code: 'zeroWithAspartame' }];
    }
    if (amountMg === null || amountMg >= minAmountMg) return [];
    return [{ nutrient, code: amountMg === 0 ? 'zeroWithProtein' : 'tooLowForProtein' }];
  });
}

/** Returns the values that no food can have. Amounts must be non-negative or null. */
export function findNutrientIssues(food: LabelValues): NutrientIssue[] {
  return [
    ...findEnergyIssues(food),
    ...findWeightIssues(food),
    ...findProteinSumIssues(food),
    ...findLowAmountIssues(food),
  ];
}
