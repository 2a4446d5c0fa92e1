import { z } from 'zod';
import {
  BASE_UNITS,
  CATALOG_DATASETS,
  FOOD_GROUPS,
  type CatalogFood,
} from '../../../../domain/foods/food.ts';
import { TRACKED_NUTRIENT_KEYS } from '../../../../domain/nutrition/nutrients.ts';
import { createNameSchema, createQueryIntegerSchema } from '../../http/fieldSchemas.ts';
import { nutrientAmountsSchema, servingSchema } from '../records/schemas/foodFields.ts';

const MAX_QUERY_LENGTH = 200;
const MAX_RESULT_COUNT = 100;
const DEFAULT_RESULT_COUNT = 25;

export const foodSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    brand: z.string().nullable(),
    barcode: z.string().nullable().describe('14 digits.'),
    per100g: nutrientAmountsSchema,
    servingG: z.number().nullable(),
    source: z.enum(['core', 'barcode']),
    ownerProfileId: z.null(),
    baseUnit: z.enum(BASE_UNITS),
    servings: z.array(servingSchema),
    dataset: z.enum(CATALOG_DATASETS),
    datasetId: z.string().describe('The NDB number, FDC id or BLS code.'),
    foodGroup: z.enum(FOOD_GROUPS),
    hasAspartame: z.boolean(),
  })
  .meta({ id: 'Food' }) satisfies z.ZodType<CatalogFood>;

export const foodListSchema = z.object({ items: z.array(foodSchema) });

export const searchQuerySchema = z.object({
  q: createNameSchema(MAX_QUERY_LENGTH),
  nutrient: z
    .enum(TRACKED_NUTRIENT_KEYS)
    .optional()
    .describe('At equal relevance, foods with a known amount of it come first.'),
  limit: createQueryIntegerSchema(1, MAX_RESULT_COUNT).default(DEFAULT_RESULT_COUNT),
});

export const barcodeParamsSchema = z.object({
  code: z.string().describe('UPC-A, UPC-E, EAN-8, EAN-13 or GTIN-14.'),
});
