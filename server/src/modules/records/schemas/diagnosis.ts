import { z } from 'zod';
import { DIAGNOSIS_LIMITS, type Diagnosis } from '../../../../../domain/diagnoses/diagnosis.ts';
import { createNameSchema, createTextSchema, pastDateSchema } from '../../../http/fieldSchemas.ts';

export const diagnosisSchema = z.object({
  name: createNameSchema(DIAGNOSIS_LIMITS.nameLength),
  diagnosedAt: pastDateSchema.nullable().default(null),
  note: createTextSchema(DIAGNOSIS_LIMITS.noteLength).default(''),
}) satisfies z.ZodType<Diagnosis>;
