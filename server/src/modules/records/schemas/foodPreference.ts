import { z } from 'zod';
import type { FoodPreference } from '../../../../../domain/foods/foodPreference.ts';
import { foodSnapshotSchema } from './foodFields.ts';

export const foodPreferenceSchema = foodSnapshotSchema.extend({
  isFavorite: z.boolean().default(false),
  isCounted: z.boolean().default(true),
}) satisfies z.ZodType<FoodPreference>;
