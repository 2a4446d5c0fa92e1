import { applyEstimates } from '../../../../../domain/foods/estimates.ts';
import type { FoodSnapshot } from '../../../../../domain/foods/food.ts';
import { UNKNOWN_NUTRIENTS } from '../../../../../domain/foods/nutrientAmounts.ts';
import { createRecipeSnapshot } from '../../../../../domain/foods/recipeNutrients.ts';
import { createCatalogSnapshot } from '../../../../../domain/foods/snapshots.ts';
import {
  RECIPE_CATEGORIES,
  type Recipe,
  type RecipeCategory,
} from '../../../../../domain/recipes/recipe.ts';
import { calculateServingNutrients } from '../../../../../domain/recipes/recipeServing.ts';
import type { Queryable } from '../../../db/pool.ts';
import { findFoodsBy, getCatalogVersion } from '../../foods/foods.repository.ts';
import { BREAKFASTS } from './breakfasts.ts';
import { DESSERTS } from './desserts.ts';
import { MAINS } from './mains.ts';
import { INGREDIENT_FOOD_IDS, type RecipeDefinition } from './recipeDefinition.ts';
import { SNACKS } from './snacks.ts';

const DEFINITIONS: Record<RecipeCategory, RecipeDefinition[]> = {
  breakfast: BREAKFASTS,
  mains: MAINS,
  snacks: SNACKS,
  desserts: DESSERTS,
};

/** Stands for a food that the catalog lacks, and makes every amount of its recipes unknown. */
const MISSING_FOOD: FoodSnapshot = {
  foodId: '',
  foodName: '',
  per100g: UNKNOWN_NUTRIENTS,
  estimates: {},
  foodDetails: {
    origin: 'usdaSr28',
    brand: null,
    baseUnit: 'g',
    servings: [],
    foodGroup: 'other',
    hasAspartame: false,
  },
};

function buildRecipe(
  { slug, ingredients, ...fields }: RecipeDefinition,
  category: RecipeCategory,
  foodsById: Map<string, FoodSnapshot>,
): Recipe {
  const id = `plumtally-${slug}`;
  const snapshot = createRecipeSnapshot(id, {
    name: fields.title,
    servingCount: fields.servings,
    finalAmount: null,
    baseUnit: 'g',
    ingredients: ingredients.map(([foodKey, grams]) => ({
      ...(foodsById.get(INGREDIENT_FOOD_IDS[foodKey]) ?? MISSING_FOOD),
      grams,
    })),
  });
  const food: FoodSnapshot = {
    ...snapshot,
    foodDetails: { ...snapshot.foodDetails, origin: 'plumtallyRecipe' },
  };
  return {
    id,
    ...fields,
    category,
    imageUrl: null,
    ingredients: ingredients.map(([, grams, text]) => ({ text, grams })),
    perServing: calculateServingNutrients(food),
    food,
  };
}

export async function listBuiltInRecipes(database: Queryable): Promise<Recipe[]> {
  const foods = await findFoodsBy(database, 'id', Object.values(INGREDIENT_FOOD_IDS));
  const foodsById = new Map(
    foods.map((food) => [food.id, applyEstimates(createCatalogSnapshot(food))]),
  );
  return RECIPE_CATEGORIES.flatMap((category) =>
    DEFINITIONS[category].map((definition) => buildRecipe(definition, category, foodsById)),
  );
}

/** Returns a function that lists the recipes, and calculates them again only after a food import. */
export function createBuiltInRecipeCache(database: Queryable): () => Promise<Recipe[]> {
  let cached: { catalogVersion: number; recipes: Recipe[] } | undefined;
  return async () => {
    const catalogVersion = await getCatalogVersion(database);
    if (cached?.catalogVersion !== catalogVersion) {
      cached = { catalogVersion, recipes: await listBuiltInRecipes(database) };
    }
    return cached.recipes;
  };
}
