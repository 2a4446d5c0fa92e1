import { z } from 'zod';
import { DOSE_STATUSES, type DoseEntry } from '../../../../../domain/medications/doseEntry.ts';
import { MEDICATION_LIMITS } from '../../../../../domain/medications/medication.ts';
import {
  createTextSchema,
  idSchema,
  localTimeSchema,
  pastDateSchema,
  pastInstantSchema,
} from '../../../http/fieldSchemas.ts';

export const doseEntrySchema = z.object({
  medicationId: idSchema,
  medicationName: createTextSchema(MEDICATION_LIMITS.nameLength).default(''),
  dose: createTextSchema(MEDICATION_LIMITS.doseLength).default(''),
  localDate: pastDateSchema,
  scheduledTime: localTimeSchema.nullable().default(null),
  status: z.enum(DOSE_STATUSES),
  at: pastInstantSchema,
  note: createTextSchema(MEDICATION_LIMITS.noteLength).default(''),
}) satisfies z.ZodType<DoseEntry>;
