import { NUTRIENT_KEYS, type NutrientAmounts } from '../nutrition/nutrients.ts';
import type { CustomRecipe, RecipeIngredient } from './customRecipe.ts';
import { DEFAULT_SERVING_LABEL, type FoodSnapshot, type NutrientEstimates } from './food.ts';
import {
  containsMedicalFormula,
  convertToPer100g,
  createNutrientAmounts,
  type StoredNutrientKey,
} from './nutrientAmounts.ts';

const MIN_YIELD_FRACTION = 0.05;

/** Returns the cooked weight or final volume, or else the sum of the ingredients. */
export function getRecipeTotalGrams(
  recipe: Pick<CustomRecipe, 'finalAmount' | 'ingredients'>,
): number {
  return recipe.finalAmount ?? recipe.ingredients.reduce((sum, { grams }) => sum + grams, 0);
}

/** A yield below `MIN_YIELD_FRACTION` is more than drying can explain, as when kg is typed. */
export function isFinalAmountPossible(
  recipe: Pick<CustomRecipe, 'finalAmount' | 'ingredients'>,
): boolean {
  const ingredientGrams = getRecipeTotalGrams({ ...recipe, finalAmount: null });
  return getRecipeTotalGrams(recipe) >= ingredientGrams * MIN_YIELD_FRACTION;
}

function sumIngredientNutrient(
  ingredients: RecipeIngredient[],
  nutrient: StoredNutrientKey,
): number | null {
  let sum = 0;
  for (const { per100g, grams } of ingredients) {
    const amountPer100g = per100g[nutrient];
    if (amountPer100g === null) return null;
    // Only protein equivalent can be undefined, which means that the ingredient has none.
    sum += ((amountPer100g ?? 0) * grams) / 100;
  }
  return sum;
}

function sumIngredients(ingredients: RecipeIngredient[]): NutrientAmounts {
  const totals = createNutrientAmounts((nutrient) => sumIngredientNutrient(ingredients, nutrient));
  return ingredients.some(({ per100g }) => containsMedicalFormula(per100g))
    ? {
        ...totals,
        protein_equivalent_g: sumIngredientNutrient(ingredients, 'protein_equivalent_g'),
      }
    : totals;
}

function mergeEstimates(
  ingredients: RecipeIngredient[],
  totals: NutrientAmounts,
): NutrientEstimates {
  const mergedEstimates: NutrientEstimates = {};
  for (const nutrient of NUTRIENT_KEYS) {
    const estimates = ingredients.flatMap((ingredient) => ingredient.estimates[nutrient] ?? []);
    if (estimates.length === 0 || totals[nutrient] === null) continue;
    const isUpperBound = estimates.every((estimate) => estimate.isUpperBound);
    mergedEstimates[nutrient] = { factor: null, isUpperBound };
  }
  return mergedEstimates;
}

/** A nutrient that is unknown for one ingredient is unknown for the recipe. */
export function createRecipeSnapshot(foodId: string, recipe: CustomRecipe): FoodSnapshot {
  const totals = sumIngredients(recipe.ingredients);
  const totalGrams = getRecipeTotalGrams(recipe);
  return {
    foodId,
    foodName: recipe.name,
    per100g: convertToPer100g(totals, totalGrams),
    estimates: mergeEstimates(recipe.ingredients, totals),
    foodDetails: {
      origin: 'customRecipe',
      brand: null,
      baseUnit: recipe.baseUnit,
      servings: [{ label: DEFAULT_SERVING_LABEL, grams: totalGrams / recipe.servingCount }],
      foodGroup: 'other',
      hasAspartame: recipe.ingredients.some(({ foodDetails }) => foodDetails.hasAspartame),
    },
  };
}
