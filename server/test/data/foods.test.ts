import { describe, expect, it } from 'vitest';
import { CATALOG_DATASETS } from '../../../domain/foods/food.ts';
import { AMINO_ACID_KEYS, NUTRIENT_KEYS } from '../../../domain/nutrition/nutrients.ts';
import { foodSchema } from '../../src/modules/foods/foods.schemas.ts';
import { findFoodsBy } from '../../src/modules/foods/foods.repository.ts';
import { countFoods, searchNames } from '../foods/catalog.ts';
import { runImport } from '../foods/sourceTables.ts';
import { startTestServer } from '../support/testServer.ts';
import { createUser } from '../support/users.ts';
import { EXPECTED_SEARCH_RESULTS } from './foodsSearchCases.ts';

const { FOOD_DATA_DIRECTORY } = process.env;
if (!FOOD_DATA_DIRECTORY) throw new Error('FOOD_DATA_DIRECTORY must be set');

const server = await startTestServer({ FOOD_DATA_DIRECTORY });
await runImport(server, [...CATALOG_DATASETS]);
const user = await createUser(server);

/** The FDC id or BLS code, then the amounts per 100 g in the order of `NUTRIENT_KEYS`. */
const EXPECTED_AMOUNTS = [
  ['173944', 89, 1.09, 49, 68, 28, 47, 8, 50, 9], // Bananas, raw
  ['171287', 143, 12.56, 680, 1086, 671, 858, 380, 912, 499], // Egg, whole, raw, fresh
  ['173686', 142, 19.84, 775, 1613, 914, 1022, 587, 1822, 670], // Fish, salmon, Atlantic, wild, raw
  ['F110100', 58, 0.424, 9, 16, 10, 12, 3, 15, 5], // Apple raw
  ['M111300', 62, 3.55, 160, 310, 170, 200, 80, 290, 160], // Whole milk, fresh, 3.5 % fat, past
  ['D712000', 466, 0.368, 17, 23, 13, 18, 4, 20, 15], // Biscuits low protein
  ['171402', 379, 1.09, null, null, null, null, null, null, null], // Salad dressing, thousand island, c
  ['168746', 43, 0.46, null, null, null, null, null, null, null], // Alcoholic beverage, beer, regular
  ['173044', 68, 2.55, null, null, null, null, null, null, null], // Guavas, common, raw
  ['169824', 242, 22.1, null, null, null, null, null, null, null], // Sea lion, Steller, meat with fat
  ['175099', 2, 0.11, null, null, null, null, null, null, null], // Beverages, carbonated, low calorie
  ['169657', 365, 2.17, 1186, null, null, null, null, null, null], // Sweeteners, tabletop, aspartame, E
  ['170681', 269, 0, 75, 94, 60, 93, 16, 78, 58], // Syrup, NESTLE, chocolate
  ['F201100', 42, 0.8, null, 24, null, 18, null, 23, null], // Apricot raw
  ['G582100', 22, 1.3, null, null, null, null, null, null, null], // Courgette raw
  ['X558143', 70, 1.6, null, null, null, null, null, null, null], // Courgette stewed
  ['R141100', 98, 1.4, null, null, null, null, null, null, null], // Tomato ketchup
  ['N331000', 0, 0, null, 0, 0, 0, 0, 0, 0], // Cola beverage caffeinated, with ar
];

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
});

it.each(Object.entries(EXPECTED_SEARCH_RESULTS))(
  'finds "%s" in the first three results',
  async (query, expectedName) => {
    const names = await searchNames(user, query, { nutrient: 'phe_mg', limit: 3 });

    expect(names).toContainEqual(expect.stringMatching(expectedName));
  },
);
