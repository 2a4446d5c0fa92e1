import { expect, it } from 'vitest';
import { listBuiltInRecipes } from '../../src/modules/recipes/builtIn/listBuiltInRecipes.ts';
import { runImport } from '../foods/sourceTables.ts';
import { startTestServer } from '../support/testServer.ts';

const { FOOD_DATA_DIRECTORY } = process.env;
if (!FOOD_DATA_DIRECTORY) throw new Error('FOOD_DATA_DIRECTORY must be set');

const server = await startTestServer({ FOOD_DATA_DIRECTORY });
await runImport(server, ['usdaSrLegacy']);
const recipes = await listBuiltInRecipes(server.pool);
const soup = recipes.find(({ id }) => id === 'plumtally-pepper-tomato-soup');

it('finds every ingredient of the built-in recipes in SR Legacy', () => {
  expect(recipes.flatMap(({ perServing }) => Object.values(perServing))).not.toContain(null);
});

it('adds up the measured amino acids', () => {
  // Tomato 135, pepper 110, onion 27.5, garlic 11, basil 6.5 and water 1 mg, over 4 servings.
  expect(soup?.perServing.phe_mg).toBe(72.7);
});

it('marks the amount as an upper bound when only water lacks amino acids', () => {
  expect(soup?.food.estimates.phe_mg).toEqual({ factor: null, isUpperBound: true });
});
