import { z } from 'zod';
import {
  hasMoodSymptomContent,
  MOOD_SYMPTOM_LIMITS,
  type MoodSymptomEntry,
} from '../../../../../domain/wellbeing/moodSymptomEntry.ts';
import {
  createNameSchema,
  createTextSchema,
  pastDateSchema,
  pastInstantSchema,
} from '../../../http/fieldSchemas.ts';

const symptomSchema = z.object({
  code: createNameSchema(MOOD_SYMPTOM_LIMITS.codeLength),
  severity: z.int().min(1).max(3),
});

export const moodSymptomEntrySchema = z
  .object({
    at: pastInstantSchema,
    localDate: pastDateSchema,
    mood: z.int().min(1).max(5).nullable().default(null),
    symptoms: z.array(symptomSchema).max(MOOD_SYMPTOM_LIMITS.symptomCount).default([]),
    note: createTextSchema(MOOD_SYMPTOM_LIMITS.noteLength).default(''),
  })
  .refine(hasMoodSymptomContent, {
    path: ['mood'],
    error: 'is required when symptoms and note are empty',
  }) satisfies z.ZodType<MoodSymptomEntry>;
