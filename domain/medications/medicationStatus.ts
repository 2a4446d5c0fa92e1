import type { DateRange, LocalDate } from '../dates/dateTypes.ts';
import { listDates } from '../dates/localDate.ts';
import type { Medication, MedicationRevision } from './medication.ts';

export type MedicationStatus = 'upcoming' | 'active' | 'stopped';

/** Returns the last-made revision that has taken effect by `date`. */
export function findRevisionOnDate(
  medication: Medication,
  date: LocalDate,
): MedicationRevision | undefined {
  return medication.revisions.filter((revision) => revision.effectiveFrom <= date).at(-1);
}

export function isMedicationActiveOnDate(medication: Medication, date: LocalDate): boolean {
  const { startDate, stopDate, revisions, active } = medication;
  if (startDate !== null && date < startDate) return false;
  if (stopDate !== null && date > stopDate) return false;

  // Without revisions, an inactive medication has a known active period only if it has `stopDate`.
  if (revisions.length === 0) return active || stopDate !== null;
  // The days from `startDate` to the first revision precede the record, and count as active.
  return findRevisionOnDate(medication, date)?.active ?? true;
}

export function isMedicationActiveInRange(medication: Medication, range: DateRange): boolean {
  return listDates(range).some((date) => isMedicationActiveOnDate(medication, date));
}

/** Prefer this to the `active` flag, which stays true after a planned `stopDate` has passed. */
export function getMedicationStatus(medication: Medication, today: LocalDate): MedicationStatus {
  const { active, startDate, stopDate } = medication;
  if (!active || (stopDate !== null && stopDate < today)) return 'stopped';
  return startDate !== null && startDate > today ? 'upcoming' : 'active';
}
