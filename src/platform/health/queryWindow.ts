import type { DateRange } from '../../../domain/dates/dateTypes.ts';
import { addDays, toInstant } from '../../../domain/dates/localDate.ts';

export type QueryWindow = { startDate: Date; endDate: Date };

/** Runs from local midnight on `from` to the local midnight that follows `to`. */
export function getQueryWindow({ from, to }: DateRange): QueryWindow {
  return {
    startDate: new Date(toInstant(from, '00:00')),
    endDate: new Date(toInstant(addDays(to, 1), '00:00')),
  };
}

/** Starts a day early, since the first date's sleep begins on the evening before. */
export function getSleepQueryWindow({ from, to }: DateRange): QueryWindow {
  return getQueryWindow({ from: addDays(from, -1), to });
}
