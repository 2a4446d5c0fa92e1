import type { DateRange, LocalDate } from '../../../../domain/dates/dateTypes.ts';
import { addDays, countDaysBetween } from '../../../../domain/dates/localDate.ts';

export const DAYS_PER_WEEK = 7;

/** Returns the seven days that contain `date`. Weeks are counted back from `today`. */
export function getWeekRange(date: LocalDate, today: LocalDate): DateRange {
  const weekCount = Math.floor(countDaysBetween(date, today) / DAYS_PER_WEEK);
  const to = addDays(today, -weekCount * DAYS_PER_WEEK);
  return { from: addDays(to, 1 - DAYS_PER_WEEK), to };
}
