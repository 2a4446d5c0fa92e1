import { normalizeBarcode } from '../../../../../domain/foods/barcode.ts';
import {
  DEFAULT_SERVING_LABEL,
  isValidPortionGrams,
  type BaseUnit,
} from '../../../../../domain/foods/food.ts';
import { roundHalfUp } from '../../../../../domain/numbers/rounding.ts';
import { OperatorError } from '../../../cli/OperatorError.ts';
import { parseAmount } from './amountCells.ts';
import { formatBrandName, formatProductName } from './brandedNames.ts';
import { joinFdcFiles, type FdcRow } from './fdcJoin.ts';
import { NUTRIENT_FILE, parseFdcNutrients } from './fdcNutrients.ts';
import { getBrandedFoodGroup } from './foodGroups.ts';
import { createServings, parseMeasure } from './servings.ts';
import type { DatasetReader, ReaderContext, SourceFood } from './sourceFood.ts';

const FILES = {
  'food.csv': { columns: ['description', 'publication_date'], coversEveryFood: true },
  'branded_food.csv': {
    columns: [
      'brand_owner',
      'brand_name',
      'gtin_upc',
      'ingredients',
      'serving_size',
      'serving_size_unit',
      'household_serving_fulltext',
      'branded_food_category',
    ],
    amountColumns: ['serving_size'],
    coversEveryFood: true,
  },
  'food_nutrient.csv': NUTRIENT_FILE,
} as const;

type LabelRow = FdcRow<(typeof FILES)['branded_food.csv']>;

/** Nutrients are per 100 of the serving's unit. A serving in any other unit is a data error. */
const BASE_UNITS: Record<string, BaseUnit> = { g: 'g', gm: 'g', grm: 'g', ml: 'ml', mlt: 'ml' };
const EAN_8_LENGTH = 8;
const ISO_DATE_PATTERN = /^\d{4}-\d\d-\d\d/;
const EXPONENT_PATTERN = /\dE\+\d/i;
/** A few such barcodes are errors of the labels' submitters. A spreadsheet rounds nearly all. */
const MAX_ROUNDED_BARCODE_SHARE = 0.05;

function parseServing(label: LabelRow): Pick<SourceFood, 'baseUnit' | 'servingG' | 'servings'> {
  const baseUnit = BASE_UNITS[label.serving_size_unit.toLowerCase()];
  const location = `branded_food.csv: the serving_size of fdc_id ${label.fdc_id}`;
  const grams = roundHalfUp(parseAmount(label.serving_size, location) ?? 0, 2);
  if (!baseUnit || !isValidPortionGrams(grams)) return { baseUnit, servings: [] };

  const unitServings = createServings(parseMeasure(label.household_serving_fulltext, grams)).filter(
    (serving) => serving.label !== DEFAULT_SERVING_LABEL,
  );
  const servings =
    unitServings[0]?.grams === grams
      ? unitServings
      : [{ label: DEFAULT_SERVING_LABEL, grams }, ...unitServings];
  return { baseUnit, servingG: grams, servings };
}

async function* readFoods(context: ReaderContext): AsyncGenerator<SourceFood> {
  let foodCount = 0;
  let roundedBarcodeCount = 0;
  for await (const rows of joinFdcFiles(context, FILES)) {
    const [{ fdc_id, description, publication_date }] = rows['food.csv'];
    const [label] = rows['branded_food.csv'];
    foodCount += 1;
    if (EXPONENT_PATTERN.test(label.gtin_upc)) roundedBarcodeCount += 1;
    // The table has stored some barcodes as numbers, which drops every leading zero.
    const barcode = normalizeBarcode(label.gtin_upc.padStart(EAN_8_LENGTH, '0'));
    yield {
      // A relabelled product gets a new FDC id and keeps its barcode.
      id: barcode ? `gtin-${barcode}` : `fdc-${fdc_id}`,
      datasetId: fdc_id,
      name: formatProductName(description),
      brand: formatBrandName(label.brand_name || label.brand_owner),
      barcode,
      ingredients: label.ingredients,
      // A spreadsheet's 01/02/2024 is ambiguous. The higher FDC id then marks the newer label.
      publishedOn: ISO_DATE_PATTERN.exec(publication_date)?.[0],
      per100g: parseFdcNutrients(rows['food_nutrient.csv']),
      foodGroup: getBrandedFoodGroup(label.branded_food_category, description, label.ingredients),
      ...parseServing(label),
    };
  }

  if (roundedBarcodeCount > foodCount * MAX_ROUNDED_BARCODE_SHARE) {
    throw new OperatorError(
      `branded_food.csv: ${roundedBarcodeCount} of ${foodCount} gtin_upc values are rounded to scientific notation, such as 4.2563E+10. Import the original file, or save that column as text.`,
    );
  }
}

export const brandedReader: DatasetReader = { fileNames: Object.keys(FILES), readFoods };
