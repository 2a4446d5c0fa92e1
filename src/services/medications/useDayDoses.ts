import type { LocalDate } from '../../../domain/dates/dateTypes.ts';
import { matchDayDoses, type DayDoses } from '../../../domain/medications/dayDoses.ts';
import type { LocalRecord } from '../../storage/recordTypes';
import { combineQueries, mapQuery, type LocalQuery } from '../data/localQuery';
import { useRecords } from '../data/useRecords';

export type StoredMedication = LocalRecord<'medications'>;
export type StoredDoseEntry = LocalRecord<'dose-entries'>;

/** `medications` holds all of the profile's medications, stopped ones included, by name. */
export type MedicationDay = DayDoses<StoredDoseEntry> & { medications: StoredMedication[] };

export function useMedications(): LocalQuery<StoredMedication[]> {
  return mapQuery(useRecords('medications'), (medications) =>
    [...medications].sort((first, second) => first.name.localeCompare(second.name)),
  );
}

export function useDayDoses(date: LocalDate): LocalQuery<MedicationDay> {
  const query = combineQueries({
    medications: useMedications(),
    entries: useRecords('dose-entries', { from: date, to: date }),
  });
  return mapQuery(query, ({ medications, entries }) => ({
    medications,
    ...matchDayDoses(medications, entries, date),
  }));
}
