import { z } from 'zod';
import {
  MAX_RECIPE_INGREDIENT_COUNT,
  type CustomRecipe,
} from '../../../../../domain/foods/customRecipe.ts';
import { BASE_UNITS, MAX_FOOD_NAME_LENGTH } from '../../../../../domain/foods/food.ts';
import { createNameSchema } from '../../../http/fieldSchemas.ts';
import { foodSnapshotSchema, portionGramsSchema, positiveQuantitySchema } from './foodFields.ts';

const ingredientSchema = foodSnapshotSchema.extend({ grams: portionGramsSchema });

export const customRecipeSchema = z.object({
  name: createNameSchema(MAX_FOOD_NAME_LENGTH),
  ingredients: z.array(ingredientSchema).min(1).max(MAX_RECIPE_INGREDIENT_COUNT),
  servingCount: positiveQuantitySchema,
  finalAmount: positiveQuantitySchema.nullable().default(null),
  baseUnit: z.enum(BASE_UNITS).default('g'),
}) satisfies z.ZodType<CustomRecipe>;
