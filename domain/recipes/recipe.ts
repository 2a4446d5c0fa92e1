import type { FoodSnapshot } from '../foods/food.ts';
import type { NutrientAmounts } from '../nutrition/nutrients.ts';

export const RECIPE_CATEGORIES = ['breakfast', 'mains', 'snacks', 'desserts'] as const;
export type RecipeCategory = (typeof RECIPE_CATEGORIES)[number];

export const RECIPE_ILLUSTRATIONS = [
  'bakedApples',
  'cookies',
  'coveredDish',
  'curry',
  'fries',
  'fruitBowl',
  'icePops',
  'noodles',
  'pudding',
  'salad',
  'skewers',
  'smoothie',
  'soup',
  'squashSpaghetti',
  'zucchiniRibbons',
] as const;
export type RecipeIllustrationName = (typeof RECIPE_ILLUSTRATIONS)[number];

/** `grams` is null for a partner's ingredient, whose `text` includes its quantity. */
export type IngredientLine = { text: string; grams: number | null };

/** A recipe of Plumtally's own or of the partner. A family's own is a `CustomRecipe`. */
export type Recipe = {
  id: string;
  title: string;
  description: string | null;
  category: RecipeCategory | null;
  /** The number of servings that `ingredients` make. Null when the partner states none. */
  servings: number | null;
  totalMinutes: number | null;
  /** The API path of the partner's photograph. */
  imageUrl: string | null;
  illustration: RecipeIllustrationName;
  ingredients: IngredientLine[];
  steps: string[];
  perServing: NutrientAmounts;
  /** The food to log. Its only serving is one serving of the recipe. */
  food: FoodSnapshot;
};

export function isPartnerRecipe({ food }: Recipe): boolean {
  return food.foodDetails.origin === 'partnerRecipe';
}
