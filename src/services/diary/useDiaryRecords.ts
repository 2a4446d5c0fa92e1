import type { DateRange } from '../../../domain/dates/dateTypes.ts';
import type { DiaryRecords } from '../../../domain/diary/daySummary.ts';
import type { LocalRecord } from '../../storage/recordTypes';
import { combineQueries, type LocalQuery } from '../data/localQuery';
import { useRecords } from '../data/useRecords';

export type DiaryEntry = LocalRecord<'food-entries'>;

export function useDiaryRecords(range: DateRange): LocalQuery<DiaryRecords<DiaryEntry>> {
  return combineQueries({
    entries: useRecords('food-entries', range),
    dayStatuses: useRecords('day-statuses', range),
    // The limit set in force can date from any day before `range`.
    limitSets: useRecords('limit-sets'),
  });
}
