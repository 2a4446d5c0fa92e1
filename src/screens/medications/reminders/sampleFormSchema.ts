import { z } from 'zod';
import type { LocalDate, LocalTime } from '../../../../domain/dates/dateTypes.ts';
import { toInstant } from '../../../../domain/dates/localDate.ts';
import {
  getNextSampleDate,
  type SampleSchedule,
} from '../../../../domain/medications/reminderPlan.ts';
import { translate } from '../../../i18n/translate';
import { intervalDaysSchema } from '../editor/timingSchema';

export type SampleFormValues = {
  isEnabled: boolean;
  intervalDays: string;
  firstDate: LocalDate | null;
  time: LocalTime | null;
};

const scheduleSchema = z
  .object({
    isEnabled: z.literal(true),
    intervalDays: intervalDaysSchema,
    firstDate: z.string(translate('common.chooseDate')),
    time: z.string(translate('common.chooseTime')),
  })
  .refine(({ firstDate, time }) => Date.parse(toInstant(firstDate, time)) > Date.now(), {
    path: ['firstDate'],
    message: translate('reminders.sample.pastDate'),
  });

export type SampleFormOutput = z.output<typeof scheduleSchema> | { isEnabled: false };

export const sampleFormSchema: z.ZodType<SampleFormOutput, SampleFormValues> = z
  .custom<SampleFormValues>()
  .transform((values): unknown => values)
  .pipe(
    z.discriminatedUnion('isEnabled', [scheduleSchema, z.object({ isEnabled: z.literal(false) })]),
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
