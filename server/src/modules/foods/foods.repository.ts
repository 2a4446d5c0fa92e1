import type { Pool } from 'pg';
import type { CatalogFood } from '../../../../domain/foods/food.ts';
import { createNutrientAmounts } from '../../../../domain/foods/nutrientAmounts.ts';
import { NUTRIENT_KEYS, type NutrientKey } from '../../../../domain/nutrition/nutrients.ts';
import type { Queryable } from '../../db/pool.ts';
import { readCursor } from '../../db/readCursor.ts';
import { withTransaction } from '../../db/transaction.ts';
import type { SearchableFood } from './search/searchIndex.ts';

export type FoodRow = Pick<
  CatalogFood,
  'id' | 'dataset' | 'name' | 'brand' | 'barcode' | 'servings'
> &
  Record<NutrientKey | 'protein_equivalent_g' | 'serving_g', number | null> & {
    dataset_id: string;
    base_unit: CatalogFood['baseUnit'];
    food_group: CatalogFood['foodGroup'];
    has_aspartame: boolean;
  };

export const FOOD_COLUMNS: readonly (keyof FoodRow)[] = [
  'id',
  'dataset',
  'dataset_id',
  'name',
  'brand',
  'barcode',
  'base_unit',
  'serving_g',
  'servings',
  'food_group',
  'has_aspartame',
  'protein_equivalent_g',
  ...NUTRIENT_KEYS,
];

function convertFoodRow(row: FoodRow): CatalogFood {
  const { protein_equivalent_g } = row;
  const amounts = createNutrientAmounts((nutrient) => row[nutrient]);
  return {
    id: row.id,
    name: row.name,
    brand: row.brand,
    barcode: row.barcode,
    per100g: protein_equivalent_g === null ? amounts : { ...amounts, protein_equivalent_g },
    servingG: row.serving_g,
    source: row.dataset === 'usdaBranded' ? 'barcode' : 'core',
    ownerProfileId: null,
    baseUnit: row.base_unit,
    servings: row.servings,
    dataset: row.dataset,
    datasetId: row.dataset_id,
    foodGroup: row.food_group,
    hasAspartame: row.has_aspartame,
  };
}

/** Returns each of `searchKeys` that a food has, with that food. */
export async function findFoodsBySearchKey(
  database: Queryable,
  searchKeys: readonly number[],
): Promise<[searchKey: number, food: CatalogFood][]> {
  const { rows } = await database.query<FoodRow & { search_key: number }>(
    `SELECT search_key, ${FOOD_COLUMNS.join(', ')} FROM foods WHERE search_key = ANY ($1)`,
    [searchKeys],
  );
  return rows.map((row) => [row.search_key, convertFoodRow(row)]);
}

/** Returns the foods whose `column` is one of `values`, in the order of `values`. */
export async function findFoodsBy(
  database: Queryable,
  column: 'id' | 'barcode',
  values: readonly string[],
): Promise<CatalogFood[]> {
  const { rows } = await database.query<FoodRow>({
    name: `findFoodsBy:${column}`,
    text: `SELECT ${FOOD_COLUMNS.join(', ')} FROM foods
           JOIN unnest($1::text[]) WITH ORDINALITY AS keys (key, position) ON key = ${column}
           ORDER BY position`,
    values: [values],
  });
  return rows.map(convertFoodRow);
}

export async function getCatalogVersion(database: Queryable): Promise<number> {
  const { rows } = await database.query<{ version: number | null }>(
    'SELECT max(id) AS version FROM food_imports',
  );
  return rows[0]?.version ?? 0;
}

/** Passes every food of one `kind` to `visitFood`, without holding the table in memory. */
export async function scanSearchableFoods(
  pool: Pool,
  kind: 'generic' | 'branded',
  visitFood: (food: SearchableFood) => void,
): Promise<void> {
  const knownNutrientBits = NUTRIENT_KEYS.map(
    (key, bit) => `((${key} IS NOT NULL)::int << ${bit})`,
  );
  const query = `SELECT search_key AS "searchKey", dataset, name, brand, food_group AS "foodGroup",
                   alternative_names AS "alternativeNames", is_common AS "isCommon",
                   jsonb_array_length(servings) AS "servingCount",
                   ${knownNutrientBits.join(' | ')} AS "knownNutrientBits"
                 FROM foods WHERE dataset ${kind === 'branded' ? '=' : '<>'} 'usdaBranded'
                 ORDER BY search_key`;
  await withTransaction(pool, async (transaction) => {
    for await (const foods of readCursor<SearchableFood>(transaction, query)) {
      foods.forEach(visitFood);
    }
  });
}
