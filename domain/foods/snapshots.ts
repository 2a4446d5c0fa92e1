import type { FoodEntry } from '../diary/foodEntry.ts';
import type { NutrientAmounts } from '../nutrition/nutrients.ts';
import type { CustomFood } from './customFood.ts';
import {
  DEFAULT_SERVING_LABEL,
  type CatalogFood,
  type FoodDetails,
  type FoodSnapshot,
} from './food.ts';
import { calculatePortionNutrients } from './portion.ts';

export function createCatalogSnapshot(food: Omit<CatalogFood, 'ownerProfileId'>): FoodSnapshot {
  const { brand, baseUnit, servings, foodGroup, hasAspartame, servingG } = food;
  const hasServingLabel = food.dataset === 'usdaBranded' && servingG !== null;
  return {
    foodId: food.id,
    foodName: food.name,
    per100g: food.per100g,
    estimates: {},
    foodDetails: {
      origin: food.dataset,
      brand,
      baseUnit,
      servings,
      foodGroup,
      hasAspartame,
      ...(hasServingLabel && { labelServingGrams: servingG }),
    },
  };
}

export function createCustomFoodSnapshot(foodId: string, food: CustomFood): FoodSnapshot {
  const { brand, baseUnit, foodGroup, hasAspartame, servingG } = food;
  const hasServingLabel = food.labelBasis === 'perServing' && servingG !== null;
  const servingLabel = food.servingLabel ?? DEFAULT_SERVING_LABEL;
  return {
    foodId,
    foodName: food.name,
    per100g: food.per100g,
    estimates: {},
    foodDetails: {
      origin: 'customFood',
      brand,
      baseUnit,
      servings: servingG === null ? [] : [{ label: servingLabel, grams: servingG }],
      foodGroup,
      hasAspartame,
      ...(hasServingLabel && { labelServingGrams: servingG }),
    },
  };
}

/**
 * A partner recipe states amounts per serving and no weight. Its serving is a nominal 100 g, so
 * `per100g` holds one serving; `hasKnownWeight` keeps that weight off screens and entries.
 */
export function createPartnerRecipeSnapshot(recipe: {
  id: string;
  title: string;
  perServing: NutrientAmounts;
}): FoodSnapshot {
  return {
    foodId: recipe.id,
    foodName: recipe.title,
    per100g: recipe.perServing,
    estimates: {},
    foodDetails: {
      origin: 'partnerRecipe',
      brand: null,
      baseUnit: 'g',
      servings: [{ label: DEFAULT_SERVING_LABEL, grams: 100 }],
      foodGroup: 'other',
      hasAspartame: false,
    },
  };
}

/** A Plumtally recipe's weight is that of its raw ingredients, and not of the cooked dish. */
export function hasKnownWeight({ origin }: FoodDetails): boolean {
  return origin !== 'partnerRecipe' && origin !== 'plumtallyRecipe';
}

/** Returns the amounts that lists show: per 100 g, or per serving when the weight is not known. */
export function getListedAmounts({ per100g, foodDetails }: FoodSnapshot): NutrientAmounts {
  const [serving] = foodDetails.servings;
  if (hasKnownWeight(foodDetails) || !serving) return per100g;
  return calculatePortionNutrients(per100g, serving.grams);
}

export function isOwnFood({ foodDetails }: FoodSnapshot): boolean {
  return foodDetails.origin === 'customFood' || foodDetails.origin === 'customRecipe';
}

/** Returns the food as it was when logged; null for a quick add or an unmeasured entry. */
export function getEntrySnapshot(entry: FoodEntry): FoodSnapshot | null {
  const { foodId, foodName, per100g, estimates, foodDetails } = entry;
  if (foodId === null || per100g === null || foodDetails === null) return null;
  return { foodId, foodName, per100g, estimates, foodDetails };
}
