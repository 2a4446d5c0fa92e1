import { z } from 'zod';
import type { LocalDate } from '../../../domain/dates/dateTypes.ts';
import { isFutureInstant } from '../../../domain/dates/futureDates.ts';
import { toInstant, toLocalDate, toLocalTime } from '../../../domain/dates/localDate.ts';
import {
  hasMoodSymptomContent,
  MOOD_SYMPTOM_LIMITS,
  type MoodSymptomEntry,
} from '../../../domain/wellbeing/moodSymptomEntry.ts';
import { createOptionalTextSchema } from '../../components/forms/fieldSchemas';
import { translate } from '../../i18n/translate';

const { symptomCount, noteLength } = MOOD_SYMPTOM_LIMITS;

/** `timing` holds the stored fields, so an edit from another time zone leaves them unchanged. */
export const moodFormSchema = z
  .object({
    mood: z.number().nullable(),
    symptoms: z
      .array(z.object({ code: z.string(), severity: z.number() }))
      .max(symptomCount, translate('mood.tooManySymptoms', { count: symptomCount })),
    note: createOptionalTextSchema(noteLength),
    timing: z
      .object({ at: z.string(), localDate: z.string() })
      .refine(
        ({ at }) => !isFutureInstant(at, new Date()),
        translate('common.validation.futureDate'),
      ),
  })
  .refine(hasMoodSymptomContent, { path: ['mood'], error: translate('mood.contentRequired') })
  .transform(({ timing, ...content }): MoodSymptomEntry => ({ ...content, ...timing }));

type MoodFormValues = z.input<typeof moodFormSchema>;

export function toMoodFormValues({
  mood,
  symptoms,
  note,
  at,
  localDate,
}: MoodSymptomEntry): MoodFormValues {
  return { mood, symptoms, note, timing: { at, localDate } };
}

/** On a past `date`, the entry takes the current time of day. */
export function createMoodFormValues(
  now: Date,
  date: LocalDate = toLocalDate(now),
): MoodFormValues {
  const at = date === toLocalDate(now) ? now.toISOString() : toInstant(date, toLocalTime(now));
  return { mood: null, symptoms: [], note: '', timing: { at, localDate: date } };
}
