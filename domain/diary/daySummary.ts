import type { DateRange, LocalDate } from '../dates/dateTypes.ts';
import { listDates } from '../dates/localDate.ts';
import { findLimitSetOnDate, type LimitSet } from '../profiles/limitSet.ts';
import type { DayStatus, DayStatusKind } from './dayStatus.ts';
import type { FoodEntry } from './foodEntry.ts';

/** A profile's records. They may cover more dates than are summarized, in any order. */
export type DiaryRecords<Entry extends FoodEntry = FoodEntry> = {
  entries: readonly Entry[];
  limitSets: readonly LimitSet[];
  dayStatuses: readonly DayStatus[];
};

export type DaySummary<Entry extends FoodEntry = FoodEntry> = {
  date: LocalDate;
  /** True for today, whose totals can still rise. */
  isInProgress: boolean;
  /** Counted and uncounted entries, earliest first. */
  entries: Entry[];
  /** The limits in force on `date`. */
  limitSet: LimitSet | null;
  dayStatus: DayStatusKind | null;
};

export function summarizeDay<Entry extends FoodEntry>(
  records: DiaryRecords<Entry>,
  date: LocalDate,
  today: LocalDate,
): DaySummary<Entry> {
  return {
    date,
    isInProgress: date >= today,
    entries: records.entries
      .filter((entry) => entry.localDate === date)
      .sort((first, second) => Date.parse(first.loggedAt) - Date.parse(second.loggedAt)),
    limitSet: findLimitSetOnDate(records.limitSets, date) ?? null,
    dayStatus: records.dayStatuses.find((status) => status.localDate === date)?.status ?? null,
  };
}

/** Returns one summary for each date of `range`, including dates without entries. */
export function summarizeDays<Entry extends FoodEntry>(
  records: DiaryRecords<Entry>,
  range: DateRange,
  today: LocalDate,
): DaySummary<Entry>[] {
  const entriesByDate = new Map(listDates(range).map((date): [LocalDate, Entry[]] => [date, []]));
  for (const entry of records.entries) entriesByDate.get(entry.localDate)?.push(entry);

  return [...entriesByDate].map(([date, entries]) =>
    summarizeDay({ ...records, entries }, date, today),
  );
}
