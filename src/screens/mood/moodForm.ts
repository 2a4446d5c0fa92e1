import * as v from 'valibot';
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
export const moodFormSchema = v.pipe(
  v.object({
    mood: v.nullable(v.number()),
    symptoms: v.pipe(
      v.array(v.object({ code: v.string(), severity: v.number() })),
      v.maxLength(symptomCount, translate('mood.tooManySymptoms', { count: symptomCount })),
    ),
    note: createOptionalTextSchema(noteLength),
    timing: v.pipe(
      v.object({ at: v.string(), localDate: v.string() }),
      v.check(
        ({ at }) => !isFutureInstant(at, new Date()),
        translate('common.validation.futureDate'),
      ),
    ),
  }),
  v.forward(
    v.check((entry) => hasMoodSymptomContent(entry), translate('mood.contentRequired')),
    ['mood'],
  ),
  v.transform(({ timing, ...content }): MoodSymptomEntry => ({ ...content, ...timing })),
);

type MoodFormValues = v.InferInput<typeof moodFormSchema>;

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
