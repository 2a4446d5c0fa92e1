import type { DateRange } from '../../../domain/dates/dateTypes.ts';
import { summarizeDays, type DaySummary } from '../../../domain/diary/daySummary.ts';
import { mapQuery, type LocalQuery } from '../data/localQuery';
import { useDiaryRecords, type DiaryEntry } from './useDiaryRecords';
import { useToday } from './useToday';

export type DiaryDay = DaySummary<DiaryEntry>;

export function useDaySummaries(range: DateRange): LocalQuery<DiaryDay[]> {
  const today = useToday();
  return mapQuery(useDiaryRecords(range), (records) => summarizeDays(records, range, today));
}
