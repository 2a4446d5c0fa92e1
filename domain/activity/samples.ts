import type { LocalDate } from '../dates/dateTypes.ts';
import { toLocalDate } from '../dates/localDate.ts';
import type { DailyValue } from '../trends/dailyValues.ts';

type TimedSample = { timeMs: number; value: number };

/** Returns each local date's last value. */
export function selectLastDailyValues(samples: readonly TimedSample[]): DailyValue[] {
  const sortedSamples = [...samples].sort((first, second) => first.timeMs - second.timeMs);
  const valuesByDate = new Map(
    sortedSamples.map(({ timeMs, value }) => [toLocalDate(new Date(timeMs)), value]),
  );
  return [...valuesByDate].map(([date, value]) => ({ date, value }));
}

export function sumValuesByDate(values: readonly DailyValue[]): DailyValue[] {
  const totalsByDate = new Map<LocalDate, number>();
  for (const { date, value } of values) {
    totalsByDate.set(date, (totalsByDate.get(date) ?? 0) + value);
  }
  return [...totalsByDate].map(([date, value]) => ({ date, value }));
}
