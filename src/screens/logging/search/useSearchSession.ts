import { useState } from 'react';
import type { LocalDate } from '../../../../domain/dates/dateTypes.ts';
import type { FoodEntry } from '../../../../domain/diary/foodEntry.ts';
import { useDailyDiary } from '../../../services/diary/useDailyDiary';
import type { DiaryEntry } from '../../../services/diary/useDiaryRecords';
import { useEntryLogger } from '../useEntryLogger';

export type SearchSession = {
  /** The entries logged since Food Search opened. Each is already saved, so leaving loses none. */
  entries: DiaryEntry[];
  addEntry: (entry: FoodEntry) => Promise<void>;
};

/** `lastEntryId` is the entry that another screen saved before it returned to the search. */
export function useSearchSession(date: LocalDate, lastEntryId: string | undefined): SearchSession {
  const { logEntry } = useEntryLogger();
  const dayEntries = useDailyDiary(date).data?.entries ?? [];
  const [entryIds, setEntryIds] = useState<string[]>([]);
  if (lastEntryId && !entryIds.includes(lastEntryId)) setEntryIds([...entryIds, lastEntryId]);

  async function addEntry(entry: FoodEntry): Promise<void> {
    const entryId = await logEntry(entry);
    setEntryIds((previousIds) => [...previousIds, entryId]);
  }

  return { entries: dayEntries.filter(({ id }) => entryIds.includes(id)), addEntry };
}
