import type { LocalDate } from '../dates/dateTypes.ts';

export const ACTIVITY_METRICS = ['steps', 'restingHr', 'sleepMinutes'] as const;
export type ActivityMetric = (typeof ACTIVITY_METRICS)[number];

/** One per profile, date and source. A metric without data is null, never 0. */
export type DailyActivity = Record<ActivityMetric, number | null> & {
  date: LocalDate;
  /** An `ActivityProvider`, or the name that another API client gives. */
  source: string;
};
