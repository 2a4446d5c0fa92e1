import { z } from 'zod';
import {
  BASE_UNITS,
  FOOD_GROUPS,
  FOOD_ORIGINS,
  isValidPortionGrams,
  MAX_FOOD_NAME_LENGTH,
  MAX_PORTION_GRAMS,
  type FoodSnapshot,
} from '../../../../../domain/foods/food.ts';
import { NUTRIENT_KEYS, type NutrientAmounts } from '../../../../../domain/nutrition/nutrients.ts';
import { createNameSchema, createTextSchema } from '../../../http/fieldSchemas.ts';

/** Above any real weight or amount, and small enough that sums stay exact. */
const MAX_QUANTITY = 10_000_000;
const MAX_SERVING_COUNT = 100;

const nutrientAmountSchema = z.number().min(0).max(MAX_QUANTITY).nullable();

export const positiveQuantitySchema = z.number().positive().max(MAX_QUANTITY);

export const portionGramsSchema = z
  .number()
  .refine(isValidPortionGrams, `must be in (0, ${MAX_PORTION_GRAMS}]`);

export const foodIdSchema = createNameSchema(MAX_FOOD_NAME_LENGTH);
export const foodTextSchema = createTextSchema(MAX_FOOD_NAME_LENGTH);

export const nutrientAmountsSchema = z
  .object({
    kcal: nutrientAmountSchema,
    protein_g: nutrientAmountSchema,
    phe_mg: nutrientAmountSchema,
    leu_mg: nutrientAmountSchema,
    ile_mg: nutrientAmountSchema,
    val_mg: nutrientAmountSchema,
    met_mg: nutrientAmountSchema,
    lys_mg: nutrientAmountSchema,
    tyr_mg: nutrientAmountSchema.default(null),
    protein_equivalent_g: nutrientAmountSchema.optional(),
  })
  .meta({ id: 'NutrientAmounts' }) satisfies z.ZodType<NutrientAmounts>;

export const nutrientEstimatesSchema = z
  .partialRecord(
    z.enum(NUTRIENT_KEYS),
    z.object({ factor: positiveQuantitySchema.nullable(), isUpperBound: z.boolean() }),
  )
  .meta({ id: 'NutrientEstimates' });

export const servingSchema = z
  .object({ label: foodTextSchema, grams: positiveQuantitySchema })
  .meta({ id: 'Serving' });

export const foodDetailsSchema = z
  .object({
    origin: z.enum(FOOD_ORIGINS),
    brand: foodTextSchema.nullable(),
    baseUnit: z.enum(BASE_UNITS),
    servings: z.array(servingSchema).max(MAX_SERVING_COUNT),
    foodGroup: z.enum(FOOD_GROUPS),
    hasAspartame: z.boolean(),
    labelServingGrams: positiveQuantitySchema.optional(),
  })
  .meta({ id: 'FoodDetails' });

export const foodSnapshotSchema = z.object({
  foodId: foodIdSchema,
  foodName: foodTextSchema,
  per100g: nutrientAmountsSchema,
  estimates: nutrientEstimatesSchema.default({}),
  foodDetails: foodDetailsSchema,
}) satisfies z.ZodType<FoodSnapshot>;
