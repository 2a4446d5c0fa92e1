import type { ActivityMetric } from '../../../domain/activity/dailyActivity.ts';
import type { LocalDate } from '../../../domain/dates/dateTypes.ts';
import { countDaysBetween } from '../../../domain/dates/localDate.ts';

export type SampleActivity = Record<ActivityMetric, number>;

/** Returns plausible values that depend only on `date`. */
export function getSampleActivity(date: LocalDate): SampleActivity {
  const dayIndex = countDaysBetween('2000-01-01', date);
  return {
    steps: 5500 + ((dayIndex * 2741) % 6500),
    restingHr: 74 + ((dayIndex * 5) % 9),
    sleepMinutes: 480 + ((dayIndex * 53) % 140),
  };
}
