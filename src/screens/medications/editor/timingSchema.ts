import { z } from 'zod';
import type { LocalDate } from '../../../../domain/dates/dateTypes.ts';
import {
  MEDICATION_LIMITS,
  type DoseTiming,
  type Medication,
} from '../../../../domain/medications/medication.ts';
import { createRequiredNumberSchema } from '../../../components/forms/fieldSchemas';
import { translate } from '../../../i18n/translate';

export const TIMING_KINDS = ['daily', 'weekdays', 'interval', 'asNeeded'] as const;

const INTERVAL_MESSAGE = translate('medications.editor.intervalInvalid', {
  maximum: MEDICATION_LIMITS.intervalDays,
});

export const intervalDaysSchema = createRequiredNumberSchema(INTERVAL_MESSAGE).refine(
  (dayCount) =>
    Number.isInteger(dayCount) && dayCount >= 1 && dayCount <= MEDICATION_LIMITS.intervalDays,
  INTERVAL_MESSAGE,
);

const timesSchema = z
  .array(z.string().nullable())
  .transform((times) => times.filter((time) => time !== null).sort())
  .refine((times) => times.length > 0, translate('medications.editor.timeRequired'))
  .refine(
    (times) => new Set(times).size === times.length,
    translate('medications.editor.timeRepeated'),
  );

const weekdaysSchema = z
  .array(z.number())
  .min(1, translate('medications.editor.weekdaysRequired'))
  .transform((weekdays) => [...weekdays].sort());

/** The form keeps the fields of every kind, so that switching kinds loses no input. */
type TimingValues = {
  kind: DoseTiming['kind'] | null;
  /** A null element is a row whose time is not chosen; it is ignored. */
  times: (string | null)[];
  weekdays: number[];
  intervalDays: string;
  firstDate: LocalDate;
};

export const timingSchema: z.ZodType<DoseTiming, TimingValues> = z
  .custom<TimingValues>()
  .transform((values): unknown => values)
  .pipe(
    z.discriminatedUnion(
      'kind',
      [
        z.object({ kind: z.literal('daily'), times: timesSchema }),
        z.object({ kind: z.literal('weekdays'), times: timesSchema, weekdays: weekdaysSchema }),
        z.object({
          kind: z.literal('interval'),
          times: timesSchema,
          intervalDays: intervalDaysSchema,
          firstDate: z.string(),
        }),
        z.object({ kind: z.literal('asNeeded') }),
      ],
      translate('medications.editor.scheduleRequired'),
    ),
  );

/** No time is prefilled, and no kind for a medication whose schedule is only text. */
export function getTimingValues(
  medication: Medication | undefined,
  today: LocalDate,
): TimingValues {
  const timing = medication?.revisions.at(-1)?.timing;
  return {
    kind: medication ? null : 'daily',
    times: [null],
    weekdays: [],
    firstDate: today,
    ...timing,
    intervalDays: timing?.kind === 'interval' ? String(timing.intervalDays) : '',
  };
}
