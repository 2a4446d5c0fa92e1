import { z } from 'zod';
import {
  FOOD_ENTRY_KINDS,
  MEALS,
  PORTION_UNITS,
  type FoodEntry,
} from '../../../../../domain/diary/foodEntry.ts';
import { pastDateSchema, pastInstantSchema } from '../../../http/fieldSchemas.ts';
import {
  foodDetailsSchema,
  foodIdSchema,
  foodTextSchema,
  nutrientAmountsSchema,
  nutrientEstimatesSchema,
  portionGramsSchema,
  positiveQuantitySchema,
} from './foodFields.ts';

export const foodEntrySchema = z
  .object({
    kind: z.enum(FOOD_ENTRY_KINDS).default('food'),
    meal: z.enum(MEALS),
    loggedAt: pastInstantSchema,
    localDate: pastDateSchema,
    foodId: foodIdSchema.nullable().default(null),
    foodName: foodTextSchema.default(''),
    foodDetails: foodDetailsSchema.nullable().default(null),
    amount: positiveQuantitySchema.nullable().default(null),
    unit: z.enum(PORTION_UNITS).nullable().default(null),
    servingLabel: foodTextSchema.nullable().default(null),
    grams: portionGramsSchema.nullable().default(null),
    per100g: nutrientAmountsSchema.nullable().default(null),
    nutrients: nutrientAmountsSchema,
    estimates: nutrientEstimatesSchema.default({}),
    isCounted: z.boolean().default(true),
  })
  .refine((entry) => entry.kind !== 'food' || entry.grams !== null, {
    path: ['grams'],
    error: 'is required when kind is food',
  }) satisfies z.ZodType<FoodEntry>;
