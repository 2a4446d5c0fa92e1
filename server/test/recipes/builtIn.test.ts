import { describe, expect, it } from 'vitest';
import { recipeListSchema } from '../../src/modules/recipes/recipes.schemas.ts';
import { runImport } from '../foods/sourceTables.ts';
import { startTestServer, type TestServer } from '../support/testServer.ts';
import { createUser } from '../support/users.ts';

async function getRecipes(server: TestServer) {
  const { body } = await (await createUser(server)).api.get('/recipes').expect(200);
  return recipeListSchema.parse(body);
}

const server = await startTestServer();
// Requested before the import too, so that the tests fail if that result stays cached.
const { items: itemsWithoutFoods } = await getRecipes(server);
await runImport(server, ['usdaSr28']);
const { items, partner } = await getRecipes(server);

describe('GET /recipes with no partner configured', () => {
  it('serves at least 12 recipes of its own', () => {
    const ownRecipes = items.filter(({ food }) => food.foodDetails.origin === 'plumtallyRecipe');

    expect(ownRecipes.length).toBeGreaterThanOrEqual(12);
  });

  it('names no partner', () => {
    expect(partner).toBeNull();
  });

  it('has no unknown amount', () => {
    expect(items.flatMap(({ perServing }) => Object.values(perServing))).not.toContain(null);
  });

  it('has under 3.5 g of protein in each serving', () => {
    expect(Math.max(...items.map(({ perServing }) => Number(perServing.protein_g)))).toBeLessThan(
      3.5,
    );
  });

  it('labels the amino acids as estimates on the built-in catalog', () => {
    for (const { food } of items) {
      expect(food.estimates.phe_mg).toEqual({ factor: null, isUpperBound: false });
    }
  });

  it('estimates each ingredient by its own food group', () => {
    const soup = items.find(({ id }) => id === 'plumtally-pepper-tomato-soup');

    // Protein: vegetables 8.17 g × 39, basil 0.16 g × 50, and up to 0.02 g × 50 in water, oil
    // and salt, over 4 servings.
    expect(soup?.perServing).toMatchObject({ protein_g: 2.1, phe_mg: 81.9 });
  });

  it('reports unknown amounts when the catalog lacks the ingredients', () => {
    expect(itemsWithoutFoods).toHaveLength(items.length);
    expect(
      itemsWithoutFoods.flatMap(({ perServing }) => Object.values(perServing)),
    ).not.toContainEqual(expect.any(Number));
  });
});
