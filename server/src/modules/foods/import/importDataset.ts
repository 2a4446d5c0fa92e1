import type { Pool } from 'pg';
import type { CatalogDataset } from '../../../../../domain/foods/food.ts';
import { OperatorError } from '../../../cli/OperatorError.ts';
import { withTransaction } from '../../../db/transaction.ts';
import { splitIntoBatches } from './batches.ts';
import { DATASETS } from './datasets.ts';
import { createFoodRow } from './foodRow.ts';
import {
  createStagingTable,
  findLastFingerprint,
  lockImports,
  publishStagedFoods,
  stageFoods,
} from './import.repository.ts';
import { findSourceFiles } from './sourceFiles.ts';
import type { ReaderContext } from './sourceFood.ts';

/** A few labels state no protein. More than this share indicates a truncated nutrient file. */
const MAX_SHARE_WITHOUT_PROTEIN = 1 / 3;
const PROGRESS_INTERVAL_MS = 2000;

type ImportRequest = {
  dataset: CatalogDataset;
  directory: string;
  minFoodCount: number;
  /** Imports the files even if they are those of the last import. */
  isForced: boolean;
  writeLine: (line: string) => void;
};

function createProgressReporter(request: ImportRequest): ReaderContext['reportProgress'] {
  let lastReportTime = Date.now();
  return (step, rowCount) => {
    if (Date.now() - lastReportTime < PROGRESS_INTERVAL_MS) return;
    lastReportTime = Date.now();
    request.writeLine(`  ${step}: ${rowCount.toLocaleString('en')} rows`);
  };
}

async function stageDataset(request: ImportRequest, context: ReaderContext): Promise<void> {
  const { dataset, minFoodCount } = request;
  let foodCount = 0;
  let countWithoutProtein = 0;
  await createStagingTable(context.database);
  for await (const foods of splitIntoBatches(DATASETS[dataset].reader.readFoods(context))) {
    const rows = foods.filter(({ name }) => name).map((food) => createFoodRow(dataset, food));
    await stageFoods(context.database, rows);
    foodCount += rows.length;
    countWithoutProtein += rows.filter((row) => row.protein_g === null).length;
    context.reportProgress('foods', foodCount);
  }

  if (foodCount < minFoodCount) {
    throw new OperatorError(`expected at least ${minFoodCount} foods, found ${foodCount}`);
  }
  if (countWithoutProtein > foodCount * MAX_SHARE_WITHOUT_PROTEIN) {
    throw new OperatorError(`${countWithoutProtein} of ${foodCount} foods have no protein value`);
  }
}

/** Imports one dataset in one transaction, so that a bad file changes nothing. */
export async function importDataset(pool: Pool, request: ImportRequest): Promise<void> {
  const { dataset, directory, isForced, writeLine } = request;
  const { title, reader } = DATASETS[dataset];
  const { getFilePath, fingerprint } = await findSourceFiles(directory, reader.fileNames);

  const outcome = await withTransaction(pool, async (database) => {
    await lockImports(database);
    const isUnchanged = (await findLastFingerprint(database, dataset)) === fingerprint;
    if (isUnchanged && !isForced) return 'already imported';

    writeLine(`${title}: importing`);
    const reportProgress = createProgressReporter(request);
    await stageDataset(request, { getFilePath, database, reportProgress });
    const foodCount = await publishStagedFoods(database, { dataset, fingerprint });
    return `imported ${foodCount.toLocaleString('en')} foods`;
  });
  writeLine(`${title}: ${outcome}`);
}
