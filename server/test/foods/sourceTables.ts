import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { stringify } from 'csv-stringify/sync';
import { strToU8, zipSync } from 'fflate';
import type { CatalogDataset } from '../../../domain/foods/food.ts';
import { importCatalog } from '../../src/modules/foods/import/importCatalog.ts';
import type { TestServer } from '../support/testServer.ts';

/** Maps a path under `FOOD_DATA_DIRECTORY`, or in an archive, to the file's content. */
type SourceFiles = Record<string, string | Uint8Array>;

export const NUTRIENT_IDS = { kcal: 1008, protein: 1003, phe: 1217, leu: 1213 };

type FdcFood = { fdcId: number; name: string; nutrients?: Record<number, number | string> };
type SrLegacyFood = FdcFood & { ndbNumber?: number; portions?: [number, string, number][] };
type BrandedFood = FdcFood & { publishedOn?: string; label?: Record<string, string | number> };

const DEFAULT_NUTRIENTS = { [NUTRIENT_IDS.kcal]: 50, [NUTRIENT_IDS.protein]: 1 };

function buildCsv(header: string, rows: unknown[][]) {
  return stringify([header.split(','), ...rows]);
}

function buildNutrientCsv(foods: FdcFood[]) {
  const rows = foods.flatMap(({ fdcId, nutrients = DEFAULT_NUTRIENTS }) =>
    Object.entries(nutrients).map((cells) => [fdcId, ...cells]),
  );
  return buildCsv('fdc_id,nutrient_id,amount', rows);
}

export function buildSrLegacyFiles(foods: SrLegacyFood[]) {
  const portions = foods.flatMap(({ fdcId, portions = [] }) =>
    portions.map((cells) => [fdcId, ...cells]),
  );
  return {
    'sr-legacy/food.csv': buildCsv(
      'fdc_id,description,food_category_id',
      foods.map(({ fdcId, name }) => [fdcId, name, 9]),
    ),
    'sr-legacy/sr_legacy_food.csv': buildCsv(
      'fdc_id,NDB_number',
      foods.map(({ fdcId, ndbNumber = fdcId }) => [fdcId, ndbNumber]),
    ),
    'sr-legacy/food_nutrient.csv': buildNutrientCsv(foods),
    'sr-legacy/food_portion.csv': buildCsv('fdc_id,amount,modifier,gram_weight', portions),
    'sr-legacy/food_category.csv': buildCsv('id,code', [[9, '0900']]),
  };
}

export function buildBrandedFiles(foods: BrandedFood[]) {
  const labels = foods.map(({ fdcId, label }) => ({
    fdc_id: fdcId,
    brand_owner: 'Example Foods',
    brand_name: '',
    gtin_upc: '',
    ingredients: '',
    serving_size: 30,
    serving_size_unit: 'g',
    household_serving_fulltext: '',
    branded_food_category: '',
    ...label,
  }));
  return {
    'branded/food.csv': buildCsv(
      'fdc_id,description,publication_date',
      foods.map(({ fdcId, name, publishedOn = '2020-01-01' }) => [fdcId, name, publishedOn]),
    ),
    'branded/branded_food.csv': stringify(labels, { header: true }),
    'branded/food_nutrient.csv': buildNutrientCsv(foods),
  };
}

/** Writes `files` to a temporary `FOOD_DATA_DIRECTORY` for the duration of `task`. */
export async function withDataDirectory<Result>(
  files: SourceFiles,
  task: (directory: string) => Promise<Result>,
) {
  const directory = await mkdtemp(path.join(tmpdir(), 'plumtally-test-'));
  try {
    for (const [relativePath, content] of Object.entries(files)) {
      await mkdir(path.dirname(path.join(directory, relativePath)), { recursive: true });
      await writeFile(path.join(directory, relativePath), content);
    }
    return await task(directory);
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** Returns the lines that the import printed. */
export async function runImport(
  { pool, config }: TestServer,
  datasets: CatalogDataset[],
  { isForced = false, ...settings }: Partial<TestServer['config']> & { isForced?: boolean } = {},
) {
  const lines: string[] = [];
  const writeLine = (line: string) => void lines.push(line);
  await importCatalog(
    { pool, config: { ...config, ...settings } },
    { datasets, isForced, writeLine },
  );
  return lines;
}

export function importFiles(server: TestServer, dataset: CatalogDataset, files: SourceFiles) {
  return withDataDirectory(files, (directory) =>
    runImport(server, [dataset], { FOOD_DATA_DIRECTORY: directory, isForced: true }),
  );
}

export function buildArchive(files: SourceFiles) {
  const entries = Object.entries(files).map(([name, content]) => [
    name,
    typeof content === 'string' ? strToU8(content) : content,
  ]);
  return zipSync(Object.fromEntries(entries));
}
