import type { LocalDate } from '../../../domain/dates/dateTypes.ts';
import type { DaySummary } from '../../../domain/diary/daySummary.ts';
import { useDailyDiary } from '../../services/diary/useDailyDiary';
import { useHasCompletedFirstPull } from '../../services/sync/useHasCompletedFirstPull';

/**
 * Returns the day without the entry `excludedEntryId`. Returns null while it loads, and until the
 * first pull ends, because what is left would be overstated on part of a day.
 */
export function useComparableDay(date: LocalDate, excludedEntryId?: string): DaySummary | null {
  const day = useDailyDiary(date).data;
  const hasCompletedFirstPull = useHasCompletedFirstPull();
  if (!day || !hasCompletedFirstPull) return null;
  return { ...day, entries: day.entries.filter(({ id }) => id !== excludedEntryId) };
}
