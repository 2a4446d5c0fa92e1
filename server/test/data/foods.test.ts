import { describe, expect, it } from 'vitest';
import { CATALOG_DATASETS } from '../../../domain/foods/food.ts';
import { AMINO_ACID_KEYS, NUTRIENT_KEYS } from '../../../domain/nutrition/nutrients.ts';
import { foodSchema } from '../../src/modules/foods/foods.schemas.ts';
import { findFoodsBy } from '../../src/modules/foods/foods.repository.ts';
import { countFoods, searchNames } from '../foods/catalog.ts';
import { runImport } from '../foods/sourceTables.ts';
import { startTestServer } from '../support/testServer.ts';
import { createUser } from '../support/users.ts';
import { EXPECTED_AMOUNTS, EXPECTED_SERVING_GRAMS } from './foodsAmountCases.ts';
import {
  EXPECTED_FIRST_RESULTS,
  EXPECTED_HELD_OUT_RESULTS,
  EXPECTED_SEARCH_RESULTS,
} from './foodsSearchCases.ts';

const { FOOD_DATA_DIRECTORY } = process.env;
if (!FOOD_DATA_DIRECTORY) throw new Error('FOOD_DATA_DIRECTORY must be set');

const server = await startTestServer({ FOOD_DATA_DIRECTORY });
await runImport(server, [...CATALOG_DATASETS]);
const user = await createUser(server);

describe('the full catalog', () => {
  it('has over 14,000 generic foods', async () => {
    expect(await countFoods(server, "dataset <> 'usdaBranded'")).toBeGreaterThan(14_000);
  });

  it('has over 11,000 foods with all eight values', async () => {
    const columns = NUTRIENT_KEYS.filter((nutrient) => nutrient !== 'tyr_mg');

    expect(await countFoods(server, `num_nulls(${columns}) = 0`)).toBeGreaterThan(11_000);
  });

  it('has no zero amino acid in a food with protein', async () => {
    expect(await countFoods(server, `protein_g > 0 AND 0 IN (${AMINO_ACID_KEYS})`)).toBe(0);
  });

  it('has no zero phenylalanine in a food with aspartame', async () => {
    expect(await countFoods(server, 'has_aspartame AND phe_mg = 0')).toBe(0);
  });

  it('has only foods that the API schema accepts', async () => {
    const { rows } = await server.pool.query('SELECT array_agg(id) AS ids FROM foods');

    const foods = await findFoodsBy(server.pool, 'id', rows[0].ids);

    expect(foods.filter((food) => !foodSchema.safeParse(food).success)).toEqual([]);
  });

  it.each(EXPECTED_AMOUNTS)('has the reference amounts for %s', async (datasetId, ...amounts) => {
    const { rows } = await server.pool.query({
      text: `SELECT ${NUTRIENT_KEYS} FROM foods WHERE dataset_id = $1`,
      values: [datasetId],
      rowMode: 'array',
    });

    expect(rows).toEqual([amounts]);
  });

  it.each(EXPECTED_SERVING_GRAMS)('offers %s in a serving of %d g', async (datasetId, grams) => {
    const { rows } = await server.pool.query('SELECT servings FROM foods WHERE dataset_id = $1', [
      datasetId,
    ]);

    expect(rows[0].servings).toContainEqual(expect.objectContaining({ grams }));
  });
});

it.each(Object.entries({ ...EXPECTED_SEARCH_RESULTS, ...EXPECTED_HELD_OUT_RESULTS }))(
  'finds "%s" in the first three results',
  async (query, expectedName) => {
    const names = await searchNames(user, query, { nutrient: 'phe_mg', limit: 3 });

    expect(names).toContainEqual(expect.stringMatching(expectedName));
  },
);

it.each(Object.entries(EXPECTED_FIRST_RESULTS))(
  'ranks the plain food first for "%s"',
  async (query, expectedName) => {
    const [name] = await searchNames(user, query, { nutrient: 'phe_mg', limit: 1 });

    expect(name).toMatch(expectedName);
  },
);
