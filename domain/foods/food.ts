import type { NutrientAmounts, NutrientKey } from '../nutrition/nutrients.ts';

/** Selects the factors for estimating amino acids from protein. */
export const FOOD_GROUPS = [
  'fruit',
  'vegetables',
  'grains',
  'corn',
  'legumes',
  'nuts',
  'dairy',
  'meat',
  'other',
] as const;
export type FoodGroup = (typeof FOOD_GROUPS)[number];

export const CATALOG_DATASETS = ['usdaSr28', 'usdaSrLegacy', 'bls', 'usdaBranded'] as const;
export type CatalogDataset = (typeof CATALOG_DATASETS)[number];

export const FOOD_ORIGINS = [
  ...CATALOG_DATASETS,
  'customFood',
  'customRecipe',
  'plumtallyRecipe',
  'partnerRecipe',
] as const;
export type FoodOrigin = (typeof FOOD_ORIGINS)[number];

/** When a food's base unit is `ml`, its `per100g` and `grams` fields are per 100 ml and in ml. */
export const BASE_UNITS = ['g', 'ml'] as const;
export type BaseUnit = (typeof BASE_UNITS)[number];

export const MAX_FOOD_NAME_LENGTH = 200;
export const MAX_PORTION_GRAMS = 5000;

export function isValidPortionGrams(grams: number): boolean {
  return grams > 0 && grams <= MAX_PORTION_GRAMS;
}

/** One household measure, such as "cup, sliced", and its weight. */
export type Serving = { label: string; grams: number };

/** The label of a serving that its source does not name. */
export const DEFAULT_SERVING_LABEL = 'serving';

type NutrientEstimate = {
  /** mg per g of protein. Null when no single factor applies, as in a recipe. */
  factor: number | null;
  /** True when the source rounds protein down to 0 g, so the amount reads "up to". */
  isUpperBound: boolean;
};

/** Lists the amounts that are estimated; every other known amount is from the food's source. */
export type NutrientEstimates = Partial<Record<NutrientKey, NutrientEstimate>>;

export type FoodDetails = {
  origin: FoodOrigin;
  brand: string | null;
  baseUnit: BaseUnit;
  servings: Serving[];
  foodGroup: FoodGroup;
  hasAspartame: boolean;
  /** The serving that the source label states its values for. Absent when they are per 100. */
  labelServingGrams?: number;
};

/** A self-contained copy of a food: enough to log it offline, or after its source is deleted. */
export type FoodSnapshot = {
  foodId: string;
  foodName: string;
  /** Includes the estimated amounts that `estimates` lists. */
  per100g: NutrientAmounts;
  estimates: NutrientEstimates;
  foodDetails: FoodDetails;
};

/** A row of the server's food table. */
export type CatalogFood = {
  id: string;
  name: string;
  brand: string | null;
  /** 14 digits. */
  barcode: string | null;
  per100g: NutrientAmounts;
  servingG: number | null;
  source: 'core' | 'barcode';
  ownerProfileId: null;
  baseUnit: BaseUnit;
  servings: Serving[];
  dataset: CatalogDataset;
  datasetId: string;
  foodGroup: FoodGroup;
  hasAspartame: boolean;
};
