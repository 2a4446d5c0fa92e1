import { z } from 'zod';
import {
  RECIPE_CATEGORIES,
  RECIPE_ILLUSTRATIONS,
  type Recipe,
} from '../../../../domain/recipes/recipe.ts';
import {
  foodIdSchema,
  foodSnapshotSchema,
  nutrientAmountsSchema,
} from '../records/schemas/foodFields.ts';

const recipeSchema = z
  .object({
    id: z.string(),
    title: z.string(),
    description: z.string().nullable(),
    category: z.enum(RECIPE_CATEGORIES).nullable(),
    servings: z.int().nullable(),
    totalMinutes: z.int().nullable(),
    imageUrl: z.string().nullable().describe('A path of this API.'),
    illustration: z.enum(RECIPE_ILLUSTRATIONS),
    ingredients: z.array(z.object({ text: z.string(), grams: z.number().nullable() })),
    steps: z.array(z.string()),
    perServing: nutrientAmountsSchema,
    food: foodSnapshotSchema,
  })
  .meta({ id: 'Recipe' }) satisfies z.ZodType<Recipe>;

export const recipeListSchema = z.object({
  items: z.array(recipeSchema).describe("Plumtally's own recipes, then the partner's."),
  partner: z
    .object({
      name: z.string(),
      fetchedAt: z.iso.datetime().nullable().describe('Null when its feed has no cached copy.'),
    })
    .nullable()
    .describe('Null when no partner is configured.'),
});

export const recipeParamsSchema = z.object({ recipeId: foodIdSchema });

export const recipeImageSchema = z.object({ dataUri: z.string() });
