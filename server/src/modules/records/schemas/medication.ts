import { z } from 'zod';
import {
  MEDICATION_LIMITS,
  type Medication,
} from '../../../../../domain/medications/medication.ts';
import {
  createNameSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  localDateSchema,
  localTimeSchema,
} from '../../../http/fieldSchemas.ts';

const doseSchema = createTextSchema(MEDICATION_LIMITS.doseLength);
const timesSchema = z.array(localTimeSchema).min(1).max(MEDICATION_LIMITS.timeCount);

const timingSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('daily'), times: timesSchema }),
  z.object({
    kind: z.literal('weekdays'),
    times: timesSchema,
    weekdays: z.array(z.int().min(1).max(7)).min(1).max(7),
  }),
  z.object({
    kind: z.literal('interval'),
    times: timesSchema,
    intervalDays: z.int().min(1).max(MEDICATION_LIMITS.intervalDays),
    firstDate: localDateSchema,
  }),
  z.object({ kind: z.literal('asNeeded') }),
]);

const revisionSchema = z.object({
  effectiveFrom: localDateSchema,
  dose: doseSchema,
  timing: timingSchema,
  active: z.boolean(),
  changedAt: instantSchema,
  changedByUserId: idSchema.nullable().default(null),
});

export const medicationSchema = z
  .object({
    name: createNameSchema(MEDICATION_LIMITS.nameLength),
    dose: doseSchema,
    schedule: createTextSchema(MEDICATION_LIMITS.scheduleLength),
    active: z.boolean(),
    startDate: localDateSchema.nullable().default(null),
    stopDate: localDateSchema.nullable().default(null),
    note: createTextSchema(MEDICATION_LIMITS.noteLength).default(''),
    revisions: z.array(revisionSchema).max(MEDICATION_LIMITS.revisionCount).default([]),
  })
  .refine(({ startDate, stopDate }) => !startDate || !stopDate || startDate <= stopDate, {
    path: ['stopDate'],
    error: 'must not precede startDate',
  }) satisfies z.ZodType<Medication>;
