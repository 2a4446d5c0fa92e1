import { z } from 'zod';
import { normalizeBarcode } from '../../../../../domain/foods/barcode.ts';
import { LABEL_BASES, type CustomFood } from '../../../../../domain/foods/customFood.ts';
import { findNutrientIssues } from '../../../../../domain/foods/customFoodIssues.ts';
import { BASE_UNITS, FOOD_GROUPS, MAX_FOOD_NAME_LENGTH } from '../../../../../domain/foods/food.ts';
import { createNameSchema } from '../../../http/fieldSchemas.ts';
import { foodTextSchema, nutrientAmountsSchema, portionGramsSchema } from './foodFields.ts';

const barcodeSchema = z
  .string()
  .overwrite((code) => normalizeBarcode(code) ?? code)
  .regex(/^\d{14}$/, 'must be a UPC or EAN with a valid check digit');

export const customFoodSchema = z
  .object({
    name: createNameSchema(MAX_FOOD_NAME_LENGTH),
    brand: foodTextSchema.nullable().default(null),
    barcode: barcodeSchema.nullable().default(null),
    per100g: nutrientAmountsSchema,
    baseUnit: z.enum(BASE_UNITS).default('g'),
    labelBasis: z.enum(LABEL_BASES).default('per100'),
    servingG: portionGramsSchema.nullable().default(null),
    servingLabel: foodTextSchema.nullable().default(null),
    foodGroup: z.enum(FOOD_GROUPS).default('other'),
    hasAspartame: z.boolean().default(false),
  })
  .refine((food) => food.labelBasis !== 'perServing' || food.servingG !== null, {
    path: ['servingG'],
    error: 'is required when labelBasis is perServing',
  })
  .superRefine((food, context) => {
    for (const { nutrient, code } of findNutrientIssues(food)) {
      const message = `is an impossible value (${code})`;
      context.addIssue({ code: 'custom', path: ['per100g', nutrient], message });
    }
  }) satisfies z.ZodType<CustomFood>;
