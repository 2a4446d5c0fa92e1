import { PURE_FAT_KCAL_PER_100G } from '../../../../../domain/foods/customFoodIssues.ts';
import { createNutrientAmounts } from '../../../../../domain/foods/nutrientAmounts.ts';
import { mentionsArtificialSweetener } from '../../../../../domain/foods/sweeteners.ts';
import { roundHalfUp } from '../../../../../domain/numbers/rounding.ts';
import {
  AMINO_ACID_KEYS,
  isAminoAcid,
  type NutrientAmounts,
  type NutrientKey,
} from '../../../../../domain/nutrition/nutrients.ts';

const MG_PER_G = 1000;
const MAX_PROTEIN_G = 100;
const MIN_PROTEIN_G_FOR_RATIOS = 0.5;
const MIN_PHE_MG_PER_G_PROTEIN = 10;
const MIN_LEU_MG_PER_G_PROTEIN = 15;
const ESSENTIAL_AMINO_ACIDS = AMINO_ACID_KEYS.filter((aminoAcid) => aminoAcid !== 'tyr_mg');

/** Every source table states amino acids in grams. `getAmount` returns the source's value. */
export function convertSourceAmounts(
  getAmount: (nutrient: NutrientKey) => number | null,
): NutrientAmounts {
  return createNutrientAmounts((nutrient) => {
    const amount = getAmount(nutrient);
    return amount === null ? null : roundHalfUp(amount * (isAminoAcid(nutrient) ? MG_PER_G : 1), 3);
  });
}

function removeAmounts(
  amounts: NutrientAmounts,
  shouldRemove: (nutrient: NutrientKey, amount: number) => boolean,
): NutrientAmounts {
  return createNutrientAmounts((nutrient) => {
    const amount = amounts[nutrient];
    return amount !== null && shouldRemove(nutrient, amount) ? null : amount;
  });
}

function isPhysicallyImpossible(nutrient: NutrientKey, amount: number): boolean {
  if (nutrient === 'kcal') return amount > PURE_FAT_KCAL_PER_100G;
  return amount > MAX_PROTEIN_G * (isAminoAcid(nutrient) ? MG_PER_G : 1);
}

// There is no upper ratio for phenylalanine, because aspartame makes a high value real.
function contradictsProtein(amounts: NutrientAmounts): boolean {
  const { protein_g: proteinG, phe_mg: pheMg, leu_mg: leuMg } = amounts;
  if (proteinG === null || proteinG === 0) return false;

  const totalMg = ESSENTIAL_AMINO_ACIDS.reduce((sum, key) => sum + (amounts[key] ?? 0), 0);
  const hasLowRatio =
    (pheMg !== null && pheMg < proteinG * MIN_PHE_MG_PER_G_PROTEIN) ||
    (leuMg !== null && leuMg < proteinG * MIN_LEU_MG_PER_G_PROTEIN);
  return totalMg > proteinG * MG_PER_G || (proteinG >= MIN_PROTEIN_G_FOR_RATIOS && hasLowRatio);
}

/**
 * Replaces false zeros and implausible values with null, and changes no other value.
 * `description` is the food's name and ingredient list.
 */
export function removeImplausibleAmounts(
  sourceAmounts: NutrientAmounts,
  description: string,
): NutrientAmounts {
  const isFalseZero = (nutrient: NutrientKey) =>
    isAminoAcid(nutrient) &&
    (sourceAmounts.protein_g !== 0 ||
      (nutrient === 'phe_mg' && mentionsArtificialSweetener(description)));

  const amounts = removeAmounts(sourceAmounts, (nutrient, amount) =>
    amount === 0 ? isFalseZero(nutrient) : isPhysicallyImpossible(nutrient, amount),
  );
  return contradictsProtein(amounts) ? removeAmounts(amounts, isAminoAcid) : amounts;
}
