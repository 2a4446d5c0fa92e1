import type { NutrientAmounts } from '../../../../../domain/nutrition/nutrients.ts';

const FORMULA_NAME_PATTERN =
  /\b(pku|msud|hcu|ucd|metabolic|medical food|(phenyl(alanine)?|phe|leucine|methionine|tyrosine)[- ]free|phenex|ketonex|hominex|tyrex|propimex|glutarex|valex|cyclinex|anamix|maxamum|periflex|lophlex|phenylade|glytactin)\b/i;
const FREE_AMINO_ACID_PATTERN = /\bl-[a-z]+(ine|phan)\b/gi;
const MIN_FREE_AMINO_ACID_COUNT = 3;

/**
 * Requires both signs. A name alone also fits a low-protein food sold for PKU, and free amino acids
 * alone also fit a sports drink; the protein of both must count against the limit.
 */
export function isMedicalFormula(name: string, ingredients: string): boolean {
  if (!FORMULA_NAME_PATTERN.test(name)) return false;
  const freeAminoAcidCount = ingredients.match(FREE_AMINO_ACID_PATTERN)?.length ?? 0;
  return freeAminoAcidCount >= MIN_FREE_AMINO_ACID_COUNT;
}

/** The app estimates no amino acid for a food that has a protein equivalent. */
export function convertToProteinEquivalent(amounts: NutrientAmounts): NutrientAmounts {
  if (!amounts.protein_g) return { ...amounts, protein_g: null };
  return { ...amounts, protein_g: 0, protein_equivalent_g: amounts.protein_g };
}
