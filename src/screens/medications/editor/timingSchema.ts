import * as v from 'valibot';
import type { LocalDate } from '../../../../domain/dates/dateTypes.ts';
import {
  MEDICATION_LIMITS,
  type DoseTiming,
  type Medication,
} from '../../../../domain/medications/medication.ts';
import {
  createRequiredNumberSchema,
  createUncheckedSchema,
} from '../../../components/forms/fieldSchemas';
import { translate } from '../../../i18n/translate';

export const TIMING_KINDS = ['daily', 'weekdays', 'interval', 'asNeeded'] as const;

const INTERVAL_MESSAGE = translate('medications.editor.intervalInvalid', {
  maximum: MEDICATION_LIMITS.intervalDays,
});

export const intervalDaysSchema = v.pipe(
  createRequiredNumberSchema(INTERVAL_MESSAGE),
  v.check(
    (dayCount) =>
      Number.isInteger(dayCount) && dayCount >= 1 && dayCount <= MEDICATION_LIMITS.intervalDays,
    INTERVAL_MESSAGE,
  ),
);

const timesSchema = v.pipe(
  v.array(v.nullable(v.string())),
  v.transform((times) => times.filter((time) => time !== null).sort()),
  v.nonEmpty(translate('medications.editor.timeRequired')),
  v.check(
    (times) => new Set(times).size === times.length,
    translate('medications.editor.timeRepeated'),
  ),
);

const weekdaysSchema = v.pipe(
  v.array(v.number()),
  v.nonEmpty(translate('medications.editor.weekdaysRequired')),
  v.sortItems(),
);

/** The form keeps the fields of every kind, so that switching kinds loses no input. */
type TimingValues = {
  kind: DoseTiming['kind'] | null;
  /** A null element is a row whose time is not chosen; it is ignored. */
  times: (string | null)[];
  weekdays: number[];
  intervalDays: string;
  firstDate: LocalDate;
};

export const timingSchema: v.GenericSchema<TimingValues, DoseTiming> = v.pipe(
  createUncheckedSchema<TimingValues>(),
  v.transform((values): unknown => values),
  v.variant(
    'kind',
    [
      v.object({ kind: v.literal('daily'), times: timesSchema }),
      v.object({ kind: v.literal('weekdays'), times: timesSchema, weekdays: weekdaysSchema }),
      v.object({
        kind: v.literal('interval'),
        times: timesSchema,
        intervalDays: intervalDaysSchema,
        firstDate: v.string(),
      }),
      v.object({ kind: v.literal('asNeeded') }),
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
