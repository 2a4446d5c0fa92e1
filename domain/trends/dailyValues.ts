import type { DateRange, LocalDate } from '../dates/dateTypes.ts';
import { addDays, compareDates, countDaysBetween, isDateInRange } from '../dates/localDate.ts';
import type { LabSeries } from '../labs/labSeries.ts';
import type { MoodSymptomEntry } from '../wellbeing/moodSymptomEntry.ts';

/** A series holds at most one value per date. A day without data has no element. */
export type DailyValue = { date: LocalDate; value: number };

/** Returns null for an empty list, so that callers cannot display it as 0. */
export function calculateMean(values: readonly number[]): number | null {
  if (values.length === 0) return null;
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

function averageByDate(observations: readonly DailyValue[]): DailyValue[] {
  const totals = new Map<LocalDate, { sum: number; count: number }>();
  for (const { date, value } of observations) {
    const { sum, count } = totals.get(date) ?? { sum: 0, count: 0 };
    totals.set(date, { sum: sum + value, count: count + 1 });
  }
  return [...totals]
    .map(([date, { sum, count }]) => ({ date, value: sum / count }))
    .sort((first, second) => compareDates(first.date, second.date));
}

/** Returns each day's mean mood, oldest first. */
export function getDailyMoods(
  entries: readonly Pick<MoodSymptomEntry, 'localDate' | 'mood'>[],
): DailyValue[] {
  return averageByDate(
    entries.flatMap(({ localDate, mood }) =>
      mood === null ? [] : [{ date: localDate, value: mood }],
    ),
  );
}

/** Returns each day's mean value, oldest first. "<" and ">" results are not exact: omitted. */
export function getDailyLabValues(series: LabSeries): DailyValue[] {
  return averageByDate(
    series.points
      .filter(({ result }) => result.comparator === null)
      .map(({ result, value }) => ({ date: result.takenAt, value })),
  );
}

type DailyAverage = { mean: number; dayCount: number };

/** Leaves out today, which is not over yet, and sick days. Returns null when no day remains. */
export function calculateDailyAverage(
  values: readonly DailyValue[],
  today: LocalDate,
  sickDates: ReadonlySet<LocalDate>,
): DailyAverage | null {
  const averagedValues = values.filter(({ date }) => date < today && !sickDates.has(date));
  const mean = calculateMean(averagedValues.map(({ value }) => value));
  return mean === null ? null : { mean, dayCount: averagedValues.length };
}

const WEEK_DAY_COUNT = 7;

/**
 * Averages each whole week before `range.to`, which is today, without sick days. Returns them oldest
 * first, each dated on its middle day, with a null value for a week without data.
 */
export function calculateWeeklyAverages(
  values: readonly DailyValue[],
  range: DateRange,
  sickDates: ReadonlySet<LocalDate>,
): { date: LocalDate; value: number | null }[] {
  const weekCount = Math.floor(countDaysBetween(range.from, range.to) / WEEK_DAY_COUNT);
  return Array.from({ length: weekCount }, (_, index) => {
    const from = addDays(range.to, (index - weekCount) * WEEK_DAY_COUNT);
    const week = { from, to: addDays(from, WEEK_DAY_COUNT - 1) };
    const weekValues = values.filter(({ date }) => isDateInRange(date, week));
    const average = calculateDailyAverage(weekValues, range.to, sickDates);
    return { date: addDays(from, Math.floor(WEEK_DAY_COUNT / 2)), value: average?.mean ?? null };
  });
}
