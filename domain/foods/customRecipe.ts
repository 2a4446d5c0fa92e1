import type { BaseUnit, FoodSnapshot } from './food.ts';

export const MAX_RECIPE_INGREDIENT_COUNT = 50;

export type RecipeIngredient = FoodSnapshot & { grams: number };

export type CustomRecipe = {
  name: string;
  ingredients: RecipeIngredient[];
  servingCount: number;
  /** The cooked weight or final volume, in `baseUnit`. Null means the sum of the ingredients. */
  finalAmount: number | null;
  baseUnit: BaseUnit;
};
