import { z } from 'zod';
import type { LocalDate } from '../../../../../domain/dates/dateTypes.ts';
import type { DailyValue } from '../../../../../domain/trends/dailyValues.ts';

export type ValuePage = { values: DailyValue[]; nextPageToken?: string };

function toUtcDate(timeMs: number): LocalDate {
  return new Date(timeMs).toISOString().slice(0, 10);
}

function toDailyValues(date: LocalDate, value: number | undefined): DailyValue[] {
  return value === undefined ? [] : [{ date, value }];
}

const int64Schema = z
  .string()
  .regex(/^-?\d+$/)
  .transform(Number);

const dateSchema = z
  .object({ year: z.int(), month: z.int(), day: z.int() })
  .transform(({ year, month, day }) => toUtcDate(Date.UTC(year, month - 1, day)));

const civilTimeSchema = z.object({ date: dateSchema });

const sleepEndDateSchema = z.union([
  z.object({ civilEndTime: civilTimeSchema }).transform(({ civilEndTime }) => civilEndTime.date),
  z
    .object({
      endTime: z.iso.datetime({ offset: true }),
      endUtcOffset: z.string().regex(/^-?\d+(\.\d+)?s$/),
    })
    .transform(({ endTime, endUtcOffset }) =>
      toUtcDate(Date.parse(endTime) + Number.parseFloat(endUtcOffset) * 1000),
    ),
]);

const nextPageTokenSchema = z.string().optional();

function createReconcilePageSchema(pointSchema: z.ZodType<DailyValue[]>): z.ZodType<ValuePage> {
  return z
    .object({ dataPoints: z.array(pointSchema).default([]), nextPageToken: nextPageTokenSchema })
    .transform(({ dataPoints, nextPageToken }) => ({ values: dataPoints.flat(), nextPageToken }));
}

const stepsPointSchema = z
  .object({
    civilStartTime: civilTimeSchema,
    steps: z.object({ countSum: int64Schema.optional() }).optional(),
  })
  .transform(({ civilStartTime, steps }) => toDailyValues(civilStartTime.date, steps?.countSum));

export const stepsPageSchema: z.ZodType<ValuePage> = z
  .object({
    rollupDataPoints: z.array(stepsPointSchema).default([]),
    nextPageToken: nextPageTokenSchema,
  })
  .transform(({ rollupDataPoints, nextPageToken }) => ({
    values: rollupDataPoints.flat(),
    nextPageToken,
  }));

export const restingHeartRatePageSchema = createReconcilePageSchema(
  z
    .object({
      dailyRestingHeartRate: z.object({ date: dateSchema, beatsPerMinute: int64Schema.optional() }),
    })
    .transform(({ dailyRestingHeartRate: { date, beatsPerMinute } }) =>
      toDailyValues(date, beatsPerMinute),
    ),
);

/** Yields one value per session. A session that Google has not yet summarized yields none. */
export const sleepPageSchema = createReconcilePageSchema(
  z
    .object({
      sleep: z.object({
        interval: sleepEndDateSchema,
        summary: z.object({ minutesAsleep: int64Schema.optional() }).optional(),
      }),
    })
    .transform(({ sleep }) => toDailyValues(sleep.interval, sleep.summary?.minutesAsleep)),
);

export const identitySchema = z.object({ healthUserId: z.string() });

export const errorResponseSchema = z.object({
  error: z.object({ details: z.array(z.object({ reason: z.string().optional() })).optional() }),
});
