import type { LocalDate } from '../dates/dateTypes.ts';

export const ACTIVITY_METRICS = ['steps', 'restingHr', 'sleepMinutes'] as const;
export type ActivityMetric = (typeof ACTIVITY_METRICS)[number];

export const ACTIVITY_METRIC_BOUNDS: Record<ActivityMetric, { min: number; max: number }> = {
  steps: { min: 0, max: 1_000_000 },
  restingHr: { min: 1, max: 300 },
  // A session counts for the day on which it ends, so one day can hold more than 24 hours.
  sleepMinutes: { min: 0, max: 48 * 60 },
};

/** One per profile, date and source. A metric without data is null, never 0. */
export type DailyActivity = Record<ActivityMetric, number | null> & {
  date: LocalDate;
  /** An `ActivityProvider`, or the name that another API client gives. */
  source: string;
};
