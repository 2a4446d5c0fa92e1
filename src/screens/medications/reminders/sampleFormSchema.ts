import * as v from 'valibot';
import type { LocalDate, LocalTime } from '../../../../domain/dates/dateTypes.ts';
import { toInstant } from '../../../../domain/dates/localDate.ts';
import {
  getNextSampleDate,
  type SampleSchedule,
} from '../../../../domain/medications/reminderPlan.ts';
import { createUncheckedSchema } from '../../../components/forms/fieldSchemas';
import { translate } from '../../../i18n/translate';
import { intervalDaysSchema } from '../editor/timingSchema';

export type SampleFormValues = {
  isEnabled: boolean;
  intervalDays: string;
  firstDate: LocalDate | null;
  time: LocalTime | null;
};

const scheduleSchema = v.pipe(
  v.object({
    isEnabled: v.literal(true),
    intervalDays: intervalDaysSchema,
    firstDate: v.string(translate('common.chooseDate')),
    time: v.string(translate('common.chooseTime')),
  }),
  v.forward(
    v.check(
      ({ firstDate, time }) => Date.parse(toInstant(firstDate, time)) > Date.now(),
      translate('reminders.sample.pastDate'),
    ),
    ['firstDate'],
  ),
);

export type SampleFormOutput = v.InferOutput<typeof scheduleSchema> | { isEnabled: false };

export const sampleFormSchema: v.GenericSchema<SampleFormValues, SampleFormOutput> = v.pipe(
  createUncheckedSchema<SampleFormValues>(),
  v.transform((values): unknown => values),
  v.variant('isEnabled', [scheduleSchema, v.object({ isEnabled: v.literal(false) })]),
);

/** No interval is prefilled, since the clinic decides how often samples are taken. */
export function getSampleFormValues(schedule: SampleSchedule | null, now: Date): SampleFormValues {
  return {
    isEnabled: true,
    intervalDays: schedule ? String(schedule.intervalDays) : '',
    firstDate: schedule && getNextSampleDate(schedule, now),
    time: schedule?.time ?? null,
  };
}
