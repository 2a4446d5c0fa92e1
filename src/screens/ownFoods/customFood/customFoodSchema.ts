import * as v from 'valibot';
import { normalizeBarcode } from '../../../../domain/foods/barcode.ts';
import { LABEL_BASES, type CustomFood } from '../../../../domain/foods/customFood.ts';
import { findNutrientIssues } from '../../../../domain/foods/customFoodIssues.ts';
import {
  BASE_UNITS,
  FOOD_GROUPS,
  MAX_FOOD_NAME_LENGTH,
  MAX_PORTION_GRAMS,
} from '../../../../domain/foods/food.ts';
import { convertToPer100g } from '../../../../domain/foods/nutrientAmounts.ts';
import { NUTRIENT_KEYS } from '../../../../domain/nutrition/nutrients.ts';
import { checkFields, type FieldIssue } from '../../../components/forms/checkFields';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  optionalNumberSchema,
} from '../../../components/forms/fieldSchemas';
import { formatNutrientName } from '../../../i18n/formatNutrient';
import { translate } from '../../../i18n/translate';
import { createOptionalAmountSchema } from '../amountSchema';
import type { CustomFoodValues } from './customFoodValues';

const MAX_SERVING_LABEL_LENGTH = 30;

const fieldsSchema = v.pipe(
  v.object({
    name: createRequiredTextSchema(MAX_FOOD_NAME_LENGTH, translate('ownFoods.nameMissing')),
    brand: createOptionalTextSchema(MAX_FOOD_NAME_LENGTH),
    barcode: v.pipe(
      v.string(),
      v.trim(),
      v.check(
        (text) => text === '' || normalizeBarcode(text) !== null,
        translate('logging.barcode.invalid'),
      ),
    ),
    isFormula: v.boolean(),
    labelBasis: v.picklist(LABEL_BASES),
    baseUnit: v.picklist(BASE_UNITS),
    servingSize: createOptionalAmountSchema(MAX_PORTION_GRAMS),
    servingLabel: createOptionalTextSchema(MAX_SERVING_LABEL_LENGTH),
    amounts: v.object(v.entriesFromList(NUTRIENT_KEYS, optionalNumberSchema)),
    foodGroup: v.picklist(FOOD_GROUPS),
    hasAspartame: v.boolean(),
  }),
  v.forward(
    v.check(
      ({ labelBasis, servingSize }) => labelBasis === 'per100' || servingSize !== null,
      translate('ownFoods.food.servingSizeMissing'),
    ),
    ['servingSize'],
  ),
);

function createCustomFood(fields: v.InferOutput<typeof fieldsSchema>): CustomFood {
  const { amounts, isFormula, labelBasis, servingSize } = fields;
  const labelAmounts = isFormula
    ? { ...amounts, protein_g: 0, protein_equivalent_g: amounts.protein_g }
    : amounts;
  const labelGrams = labelBasis === 'perServing' ? servingSize : null;
  return {
    name: fields.name,
    brand: fields.brand || null,
    barcode: normalizeBarcode(fields.barcode),
    per100g: labelGrams === null ? labelAmounts : convertToPer100g(labelAmounts, labelGrams),
    baseUnit: fields.baseUnit,
    labelBasis,
    servingG: servingSize,
    servingLabel: fields.servingLabel || null,
    foodGroup: fields.foodGroup,
    hasAspartame: fields.hasAspartame,
  };
}

function findAmountIssues(food: CustomFood): FieldIssue[] {
  return findNutrientIssues(food).map(({ nutrient, code }) => ({
    path: `amounts.${nutrient === 'protein_equivalent_g' ? 'protein_g' : nutrient}`,
    message: translate(`ownFoods.food.issues.${code}`, { nutrient: formatNutrientName(nutrient) }),
  }));
}

function findBarcodeIssues(food: CustomFood, otherFoods: readonly CustomFood[]): FieldIssue[] {
  const duplicate = otherFoods.find(({ barcode }) => barcode && barcode === food.barcode);
  if (!duplicate) return [];
  return [
    { path: 'barcode', message: translate('ownFoods.food.barcodeInUse', { name: duplicate.name }) },
  ];
}

/** `otherFoods` are the profile's other custom foods, whose barcodes cannot be used again. */
export function createCustomFoodSchema(
  otherFoods: readonly CustomFood[],
): v.GenericSchema<CustomFoodValues, CustomFood> {
  return v.pipe(
    fieldsSchema,
    v.transform(createCustomFood),
    checkFields(findAmountIssues),
    checkFields((food) => findBarcodeIssues(food, otherFoods)),
  );
}
