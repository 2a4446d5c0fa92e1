import { z } from 'zod';
import { TRACKED_NUTRIENT_KEYS } from '../../../../../domain/nutrition/nutrients.ts';
import {
  areLimitBoundsOrdered,
  isValidLimitBound,
  MAX_LIMIT_BOUND,
  PROTEIN_BASES,
  type LimitSet,
} from '../../../../../domain/profiles/limitSet.ts';
import { localDateSchema } from '../../../http/fieldSchemas.ts';

const boundSchema = z
  .number()
  .refine(isValidLimitBound, `must be in (0, ${MAX_LIMIT_BOUND}]`)
  .nullable()
  .default(null);

const limitSchema = z
  .object({ min: boundSchema, max: boundSchema })
  .refine(({ min, max }) => min !== null || max !== null, 'must have min or max')
  .refine(areLimitBoundsOrdered, { path: ['min'], error: 'must not exceed max' });

export const limitsSchema = z.partialRecord(z.enum(TRACKED_NUTRIENT_KEYS), limitSchema);

export const limitSetSchema = z.object({
  effectiveFrom: localDateSchema,
  limits: limitsSchema,
  proteinBasis: z.enum(PROTEIN_BASES).nullable().default(null),
}) satisfies z.ZodType<LimitSet>;
