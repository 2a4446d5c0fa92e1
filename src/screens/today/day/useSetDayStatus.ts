import type { LocalDate } from '../../../../domain/dates/dateTypes.ts';
import type { DayStatusKind } from '../../../../domain/diary/dayStatus.ts';
import { useRecords } from '../../../services/data/useRecords';
import { useRecordWriter } from '../../../services/data/useRecordWriter';

/** Returns a function that marks `date`, or removes its mark when `status` is null. */
export function useSetDayStatus(date: LocalDate): (status: DayStatusKind | null) => Promise<void> {
  const { saveRecord, deleteRecords } = useRecordWriter();
  const { data: records = [] } = useRecords('day-statuses', { from: date, to: date });

  return async function setDayStatus(status) {
    const ids = records.map(({ id }) => id);
    if (status) await saveRecord('day-statuses', { localDate: date, status });
    else await deleteRecords('day-statuses', ids);
  };
}
