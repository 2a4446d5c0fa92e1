import type { LocalDate } from '../../../domain/dates/dateTypes.ts';
import type { AnyLocalRecord } from '../../storage/recordTypes';

export const TIMELINE_COLLECTIONS = [
  'food-entries',
  'mood-symptom-entries',
  'dose-entries',
  'lab-results',
  'limit-sets',
] as const;

export type TimelineCollection = (typeof TIMELINE_COLLECTIONS)[number];
export type TimelineRecord = AnyLocalRecord<TimelineCollection>;

export type TimelineItem =
  | { type: 'day'; key: string; date: LocalDate }
  | { type: 'record'; key: string; entry: TimelineRecord; isFirst: boolean; isLast: boolean };

/** Inserts a heading before each day of `entries`, which must be sorted by date. */
export function buildTimelineItems(entries: readonly TimelineRecord[]): TimelineItem[] {
  return entries.flatMap((entry, index): TimelineItem[] => {
    const { collection, date, record } = entry;
    const isFirst = entries[index - 1]?.date !== date;
    const isLast = entries[index + 1]?.date !== date;
    const row = {
      type: 'record',
      key: `${collection}/${record.id}`,
      entry,
      isFirst,
      isLast,
    } as const;
    return isFirst ? [{ type: 'day', key: date, date }, row] : [row];
  });
}
