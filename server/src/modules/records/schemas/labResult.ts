import { z } from 'zod';
import {
  LAB_COMPARATORS,
  LAB_RESULT_LIMITS,
  SPECIMENS,
  type LabResult,
} from '../../../../../domain/labs/labResult.ts';
import { areLimitBoundsOrdered } from '../../../../../domain/profiles/limitSet.ts';
import { createNameSchema, createTextSchema, pastDateSchema } from '../../../http/fieldSchemas.ts';

const labValueSchema = z.number().min(0).max(LAB_RESULT_LIMITS.value);

export const labResultSchema = z
  .object({
    analyte: createNameSchema(LAB_RESULT_LIMITS.analyteLength),
    value: labValueSchema,
    comparator: z.enum(LAB_COMPARATORS).nullable().default(null),
    unit: createTextSchema(LAB_RESULT_LIMITS.unitLength),
    takenAt: pastDateSchema,
    rangeLow: labValueSchema.nullable().default(null),
    rangeHigh: labValueSchema.nullable().default(null),
    specimen: z.enum(SPECIMENS).nullable().default(null),
    note: createTextSchema(LAB_RESULT_LIMITS.noteLength).default(''),
  })
  .refine(({ rangeLow, rangeHigh }) => areLimitBoundsOrdered({ min: rangeLow, max: rangeHigh }), {
    path: ['rangeLow'],
    error: 'must not exceed rangeHigh',
  }) satisfies z.ZodType<LabResult>;
