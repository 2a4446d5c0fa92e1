import { z } from 'zod';
import type { DailyActivity } from '../../../../../domain/activity/dailyActivity.ts';
import { createNameSchema, pastDateSchema } from '../../../http/fieldSchemas.ts';

const MAX_SOURCE_LENGTH = 100;
const MAX_STEP_COUNT = 1_000_000;
const MAX_HEART_RATE = 300;
// A session counts for the day on which it ends, so one day can hold more than 24 hours.
const MAX_SLEEP_MINUTES = 48 * 60;

export const dailyActivitySchema = z.object({
  date: pastDateSchema,
  source: createNameSchema(MAX_SOURCE_LENGTH),
  steps: z.int().min(0).max(MAX_STEP_COUNT).nullable().default(null),
  restingHr: z.int().min(1).max(MAX_HEART_RATE).nullable().default(null),
  sleepMinutes: z.int().min(0).max(MAX_SLEEP_MINUTES).nullable().default(null),
}) satisfies z.ZodType<DailyActivity>;
