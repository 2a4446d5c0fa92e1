import {
  AMINO_ACID_KEYS,
  type AminoAcidKey,
  type NutrientAmounts,
  type TrackedNutrientKey,
} from '../nutrition/nutrients.ts';
import { ESTIMATE_FACTORS } from './estimateFactors.ts';
import type { FoodGroup, FoodSnapshot, NutrientEstimates } from './food.ts';
import { containsMedicalFormula, createNutrientAmounts } from './nutrientAmounts.ts';
import { mentionsArtificialSweetener } from './sweeteners.ts';
import { getZeroProteinBoundG } from './zeroProteinBound.ts';

type EstimateRequest = {
  amounts: NutrientAmounts;
  aminoAcids: readonly AminoAcidKey[];
  foodGroup: FoodGroup;
  /** The most protein that `amounts` can hold when its `protein_g` reads 0. */
  zeroProteinBoundG: number;
};

/** Sets each of `aminoAcids` from the protein in `amounts`. Unknown protein changes nothing. */
export function estimateAminoAcids({
  amounts,
  aminoAcids,
  foodGroup,
  zeroProteinBoundG,
}: EstimateRequest): { amounts: NutrientAmounts; estimates: NutrientEstimates } {
  if (amounts.protein_g === null) return { amounts, estimates: {} };

  const isUpperBound = amounts.protein_g === 0;
  const proteinG = isUpperBound ? zeroProteinBoundG : amounts.protein_g;
  const estimatedAmounts = { ...amounts };
  const estimates: NutrientEstimates = {};
  for (const aminoAcid of aminoAcids) {
    const factor = ESTIMATE_FACTORS[foodGroup][aminoAcid];
    estimatedAmounts[aminoAcid] = proteinG * factor;
    estimates[aminoAcid] = { factor, isUpperBound };
  }
  return { amounts: estimatedAmounts, estimates };
}

/** Only a branded food has an ingredient list that can rule aspartame out. */
export function mayContainAspartame({ foodName, foodDetails }: FoodSnapshot): boolean {
  if (foodDetails.hasAspartame) return true;
  return foodDetails.origin !== 'usdaBranded' && mentionsArtificialSweetener(foodName);
}

// An own recipe is estimated ingredient by ingredient, each with the factor of its own group.
function isEstimatedAsOneFood({ per100g, foodDetails }: FoodSnapshot): boolean {
  return foodDetails.origin !== 'customRecipe' && !containsMedicalFormula(per100g);
}

function listEstimableAminoAcids(food: FoodSnapshot): AminoAcidKey[] {
  if (!isEstimatedAsOneFood(food) || food.per100g.protein_g === null) return [];
  return AMINO_ACID_KEYS.filter(
    (aminoAcid) =>
      food.per100g[aminoAcid] === null &&
      // Aspartame is 56% phenylalanine and is not counted as protein.
      !(aminoAcid === 'phe_mg' && mayContainAspartame(food)),
  );
}

/** Fills every unknown amino acid that protein can estimate. Known amounts never change. */
export function applyEstimates(food: FoodSnapshot): FoodSnapshot {
  const { amounts, estimates } = estimateAminoAcids({
    amounts: food.per100g,
    aminoAcids: listEstimableAminoAcids(food),
    foodGroup: food.foodDetails.foodGroup,
    zeroProteinBoundG: getZeroProteinBoundG(food),
  });
  return { ...food, per100g: amounts, estimates: { ...food.estimates, ...estimates } };
}

/** Reverses `applyEstimates`. Estimates that a recipe inherits from its ingredients remain. */
export function removeEstimates(food: FoodSnapshot): FoodSnapshot {
  const inheritedEstimates = Object.entries(food.estimates).filter(
    ([, estimate]) => estimate.factor === null,
  );
  const sourceAmounts = createNutrientAmounts((nutrient) =>
    food.estimates[nutrient]?.factor ? null : food.per100g[nutrient],
  );
  return {
    ...food,
    per100g: { ...food.per100g, ...sourceAmounts },
    estimates: Object.fromEntries(inheritedEstimates),
  };
}

/** Tells whether `applyEstimates` produced any of the food's amounts. */
export function hasAppliedEstimates(food: Pick<FoodSnapshot, 'estimates'>): boolean {
  return Object.values(food.estimates).some((estimate) => estimate.factor !== null);
}

/** Returns the tracked amino acids that the food's source lacks and its protein can estimate. */
export function listOfferedEstimates(
  food: FoodSnapshot,
  trackedNutrients: readonly TrackedNutrientKey[],
): AminoAcidKey[] {
  return listEstimableAminoAcids(removeEstimates(food)).filter((aminoAcid) =>
    trackedNutrients.includes(aminoAcid),
  );
}
