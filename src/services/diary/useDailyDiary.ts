import type { LocalDate } from '../../../domain/dates/dateTypes.ts';
import { summarizeDay } from '../../../domain/diary/daySummary.ts';
import { mapQuery, type LocalQuery } from '../data/localQuery';
import type { DiaryDay } from './useDaySummaries';
import { useDiaryRecords } from './useDiaryRecords';
import { useToday } from './useToday';

export function useDailyDiary(date: LocalDate): LocalQuery<DiaryDay> {
  const today = useToday();
  const records = useDiaryRecords({ from: date, to: date });
  return mapQuery(records, (data) => summarizeDay(data, date, today));
}
