import type { CatalogDataset } from '../../../../../domain/foods/food.ts';
import type { Queryable } from '../../../db/pool.ts';
import { FOOD_COLUMNS } from '../foods.repository.ts';
import type { StagedFoodRow } from './foodRow.ts';

const COLUMN_LIST = [...FOOD_COLUMNS, 'alternative_names', 'is_common'].join(', ');

export async function findLastFingerprint(
  database: Queryable,
  dataset: CatalogDataset,
): Promise<string | undefined> {
  const { rows } = await database.query<{ fingerprint: string }>(
    'SELECT fingerprint FROM food_imports WHERE dataset = $1 ORDER BY id DESC LIMIT 1',
    [dataset],
  );
  return rows[0]?.fingerprint;
}

/** Serializes imports, so that the catalog version rises in commit order. Reads continue. */
export async function lockImports(transaction: Queryable): Promise<void> {
  await transaction.query('LOCK TABLE food_imports IN EXCLUSIVE MODE');
}

export async function createStagingTable(transaction: Queryable): Promise<void> {
  await transaction.query(
    `CREATE TEMPORARY TABLE staged_foods ON COMMIT DROP AS
     SELECT ${COLUMN_LIST}, '' AS published_on FROM foods WITH NO DATA`,
  );
}

export async function stageFoods(transaction: Queryable, rows: StagedFoodRow[]): Promise<void> {
  await transaction.query(
    'INSERT INTO staged_foods SELECT * FROM json_populate_recordset(NULL::staged_foods, $1)',
    [JSON.stringify(rows)],
  );
}

/** Inserts or updates the staged foods. No food is deleted, and SR28 never replaces SR Legacy. */
export async function publishStagedFoods(
  transaction: Queryable,
  { dataset, fingerprint }: { dataset: CatalogDataset; fingerprint: string },
): Promise<number> {
  const assignments = FOOD_COLUMNS.map((column) => `${column} = excluded.${column}`);
  const { rowCount } = await transaction.query(
    `INSERT INTO foods (${COLUMN_LIST})
     SELECT DISTINCT ON (id) ${COLUMN_LIST} FROM staged_foods
     ORDER BY id, published_on DESC NULLS LAST, length(dataset_id) DESC, dataset_id DESC
     ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}
     WHERE (foods.dataset, excluded.dataset) <> ('usdaSrLegacy', 'usdaSr28')`,
  );
  const foodCount = rowCount ?? 0;
  await transaction.query(
    'INSERT INTO food_imports (dataset, fingerprint, food_count) VALUES ($1, $2, $3)',
    [dataset, fingerprint, foodCount],
  );
  await transaction.query('ANALYZE foods');
  return foodCount;
}
