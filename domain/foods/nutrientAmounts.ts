import type { NutrientAmounts, NutrientKey } from '../nutrition/nutrients.ts';

export type StoredNutrientKey = keyof NutrientAmounts;

export function createNutrientAmounts(
  getAmount: (nutrient: NutrientKey) => number | null,
): NutrientAmounts {
  return {
    kcal: getAmount('kcal'),
    protein_g: getAmount('protein_g'),
    phe_mg: getAmount('phe_mg'),
    leu_mg: getAmount('leu_mg'),
    ile_mg: getAmount('ile_mg'),
    val_mg: getAmount('val_mg'),
    met_mg: getAmount('met_mg'),
    lys_mg: getAmount('lys_mg'),
    tyr_mg: getAmount('tyr_mg'),
  };
}

export const UNKNOWN_NUTRIENTS = createNutrientAmounts(() => null);

export function containsMedicalFormula(amounts: NutrientAmounts): boolean {
  return amounts.protein_equivalent_g !== undefined;
}

/** Transforms each known amount. Null stays null, and an absent protein equivalent stays absent. */
export function mapKnownAmounts(
  amounts: NutrientAmounts,
  transform: (amount: number) => number,
): NutrientAmounts {
  const mapAmount = (amount: number | null) => (amount === null ? null : transform(amount));
  const mappedAmounts = createNutrientAmounts((nutrient) => mapAmount(amounts[nutrient]));
  return amounts.protein_equivalent_g === undefined
    ? mappedAmounts
    : { ...mappedAmounts, protein_equivalent_g: mapAmount(amounts.protein_equivalent_g) };
}

/** Converts the amounts in `grams` of a food to amounts per 100 g, without rounding. */
export function convertToPer100g(amounts: NutrientAmounts, grams: number): NutrientAmounts {
  return mapKnownAmounts(amounts, (amount) => (amount * 100) / grams);
}
