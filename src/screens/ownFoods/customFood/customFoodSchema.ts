import { z } from 'zod';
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

const fieldsSchema = z
  .object({
    name: createRequiredTextSchema(MAX_FOOD_NAME_LENGTH, translate('ownFoods.nameMissing')),
    brand: createOptionalTextSchema(MAX_FOOD_NAME_LENGTH),
    barcode: z
      .string()
      .trim()
      .refine(
        (text) => text === '' || normalizeBarcode(text),
        translate('logging.barcode.invalid'),
      ),
    isFormula: z.boolean(),
    labelBasis: z.enum(LABEL_BASES),
    baseUnit: z.enum(BASE_UNITS),
    servingSize: createOptionalAmountSchema(MAX_PORTION_GRAMS),
    servingLabel: createOptionalTextSchema(MAX_SERVING_LABEL_LENGTH),
    amounts: z.record(z.enum(NUTRIENT_KEYS), optionalNumberSchema),
    foodGroup: z.enum(FOOD_GROUPS),
    hasAspartame: z.boolean(),
  })
  .refine(({ labelBasis, servingSize }) => labelBasis === 'per100' || servingSize !== null, {
    path: ['servingSize'],
    error: translate('ownFoods.food.servingSizeMissing'),
  });

function createCustomFood(fields: z.output<typeof fieldsSchema>): CustomFood {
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

/** `otherFoods` are the profile's other custom foods, whose barcodes cannot be used again. */
export function createCustomFoodSchema(
  otherFoods: readonly CustomFood[],
): z.ZodType<CustomFood, CustomFoodValues> {
  return fieldsSchema.transform((fields, context) => {
    const food = createCustomFood(fields);
    for (const { nutrient, code } of findNutrientIssues(food)) {
      context.addIssue({
        code: 'custom',
        path: ['amounts', nutrient === 'protein_equivalent_g' ? 'protein_g' : nutrient],
        message: translate(`ownFoods.food.issues.${code}`, {
          nutrient: formatNutrientName(nutrient),
        }),
      });
    }
    const duplicate = otherFoods.find(({ barcode }) => barcode && barcode === food.barcode);
    if (duplicate) {
      const message = translate('ownFoods.food.barcodeInUse', { name: duplicate.name });
      context.addIssue({ code: 'custom', path: ['barcode'], message });
    }
    return food;
  });
}
