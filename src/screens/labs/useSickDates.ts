import { useMemo } from 'react';
import type { DateRange, LocalDate } from '../../../domain/dates/dateTypes.ts';
import { useRecords } from '../../services/data/useRecords';

/** Reads the sick days in `range`, or over all history without one. */
export function useSickDates(range?: DateRange): ReadonlySet<LocalDate> {
  const dayStatuses = useRecords('day-statuses', range).data;
  return useMemo(
    () =>
      new Set(
        dayStatuses?.filter(({ status }) => status === 'sick').map(({ localDate }) => localDate),
      ),
    [dayStatuses],
  );
}
