import { useMemo } from 'react';
import type { LocalDate } from '../../../domain/dates/dateTypes.ts';
import { useRecords } from '../../services/data/useRecords';

export function useSickDates(): ReadonlySet<LocalDate> {
  const dayStatuses = useRecords('day-statuses').data;
  return useMemo(
    () =>
      new Set(
        dayStatuses?.filter(({ status }) => status === 'sick').map(({ localDate }) => localDate),
      ),
    [dayStatuses],
  );
}
