import { parseAmount } from './amountCells.ts';
import { readCsvRows } from './csvRows.ts';
import { joinFdcFiles, type FdcRow } from './fdcJoin.ts';
import { NUTRIENT_FILE, parseFdcNutrients } from './fdcNutrients.ts';
import { getUsdaFoodGroup } from './foodGroups.ts';
import { createServings, type SourceMeasure } from './servings.ts';
import type { DatasetReader, ReaderContext, SourceFood } from './sourceFood.ts';
import { createUsdaFoodId } from './usdaFoodId.ts';

const CATEGORY_FILE_NAME = 'food_category.csv';

const FILES = {
  'food.csv': { columns: ['description', 'food_category_id'], coversEveryFood: true },
  'sr_legacy_food.csv': { columns: ['ndb_number'], coversEveryFood: true },
  'food_nutrient.csv': { ...NUTRIENT_FILE, coversEveryFood: true },
  'food_portion.csv': {
    columns: ['amount', 'modifier', 'gram_weight'],
    amountColumns: ['amount', 'gram_weight'],
  },
} as const;

async function readGroupCodes(filePath: string): Promise<Map<string, string>> {
  const groupCodesByCategoryId = new Map<string, string>();
  for await (const { id, code } of readCsvRows(filePath, ['id', 'code'])) {
    groupCodesByCategoryId.set(id, code);
  }
  return groupCodesByCategoryId;
}

function parsePortion(row: FdcRow<(typeof FILES)['food_portion.csv']>): SourceMeasure[] {
  const location = `food_portion.csv: a weight or amount for fdc_id ${row.fdc_id}`;
  const unitCount = parseAmount(row.amount, location);
  const grams = parseAmount(row.gram_weight, location);
  return unitCount && grams ? [{ unitCount, unit: row.modifier, grams }] : [];
}

async function* readFoods(context: ReaderContext): AsyncGenerator<SourceFood> {
  const groupCodes = await readGroupCodes(context.getFilePath(CATEGORY_FILE_NAME));
  for await (const rows of joinFdcFiles(context, FILES)) {
    const [{ fdc_id, description, food_category_id }] = rows['food.csv'];
    const per100g = parseFdcNutrients(rows['food_nutrient.csv']);
    yield {
      id: createUsdaFoodId(rows['sr_legacy_food.csv'][0].ndb_number),
      datasetId: fdc_id,
      name: description,
      per100g,
      servings: createServings(rows['food_portion.csv'].flatMap(parsePortion), per100g.kcal),
      foodGroup: getUsdaFoodGroup(groupCodes.get(food_category_id) ?? '', description),
    };
  }
}

export const srLegacyReader: DatasetReader = {
  fileNames: [...Object.keys(FILES), CATEGORY_FILE_NAME],
  readFoods,
};
