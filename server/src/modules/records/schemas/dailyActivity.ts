import { z } from 'zod';
import {
  ACTIVITY_METRIC_BOUNDS,
  type ActivityMetric,
  type DailyActivity,
} from '../../../../../domain/activity/dailyActivity.ts';
import { createNameSchema, pastDateSchema } from '../../../http/fieldSchemas.ts';

const MAX_SOURCE_LENGTH = 100;

function createMetricSchema(metric: ActivityMetric) {
  const { min, max } = ACTIVITY_METRIC_BOUNDS[metric];
  return z.int().min(min).max(max).nullable().default(null);
}

export const dailyActivitySchema = z.object({
  date: pastDateSchema,
  source: createNameSchema(MAX_SOURCE_LENGTH),
  steps: createMetricSchema('steps'),
  restingHr: createMetricSchema('restingHr'),
  sleepMinutes: createMetricSchema('sleepMinutes'),
}) satisfies z.ZodType<DailyActivity>;
