import type { DateRange, LocalDate } from '../dates/dateTypes.ts';

export type Period<Value> = DateRange & { value: Value };

/** Merges each run of consecutive `dates` whose values are equal into one period. */
export function listPeriods<Value>(
  dates: readonly LocalDate[],
  getValue: (date: LocalDate, index: number) => Value,
  areEqual: (first: Value, second: Value) => boolean,
): Period<Value>[] {
  const periods: Period<Value>[] = [];
  for (const [index, date] of dates.entries()) {
    const value = getValue(date, index);
    const lastPeriod = periods.at(-1);
    if (lastPeriod && areEqual(lastPeriod.value, value)) lastPeriod.to = date;
    else periods.push({ from: date, to: date, value });
  }
  return periods;
}
