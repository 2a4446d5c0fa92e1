import type { CustomRecipe, RecipeIngredient } from '../../../domain/foods/customRecipe.ts';
import { applyEstimates } from '../../../domain/foods/estimates.ts';
import { createCatalogSnapshot } from '../../../domain/foods/snapshots.ts';
import { findFood } from '../api/foods.ts';
import type { SeedContext } from './seedContext.ts';

const SOUP_GRAMS_BY_QUERY = { 'potatoes boiled': 200, 'carrots raw': 250, 'tomatoes red raw': 300 };
const FAVORITE_QUERIES = ['apples raw', 'strawberries raw'];

export async function seedRecords({ profiles, owner, putRecords }: SeedContext): Promise<void> {
  const ingredients: RecipeIngredient[] = [];
  for (const [query, grams] of Object.entries(SOUP_GRAMS_BY_QUERY)) {
    const food = createCatalogSnapshot(await findFood(owner, query));
    ingredients.push({ ...applyEstimates(food), grams });
  }
  const soup: CustomRecipe = {
    name: 'Family vegetable soup',
    ingredients,
    servingCount: 6,
    finalAmount: 1200,
    baseUnit: 'g',
  };
  await putRecords(profiles.PKU, 'custom-recipes', [{ key: 'soup', fields: soup }]);

  for (const query of FAVORITE_QUERIES) {
    const food = createCatalogSnapshot(await findFood(owner, query));
    const fields = { ...food, isFavorite: true, isCounted: true };
    await putRecords(profiles.PKU, 'food-preferences', [{ key: query, fields }]);
  }
}
