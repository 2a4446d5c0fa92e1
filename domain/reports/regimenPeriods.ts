import type { DateRange, LocalDate } from '../dates/dateTypes.ts';
import { addDays, listDates } from '../dates/localDate.ts';
import type { DoseEntry } from '../medications/doseEntry.ts';
import { areTimingsEqual } from '../medications/doseTiming.ts';
import type { DoseTiming, IdentifiedMedication, Medication } from '../medications/medication.ts';
import { findRevisionOnDate, isMedicationActiveOnDate } from '../medications/medicationStatus.ts';
import { listPeriods, type Period } from './periods.ts';

/** `timing` is null for a medication that has only its `schedule` text. */
export type Regimen = { dose: string; timing: DoseTiming | null };

/** Returns the regimen that applies on `date`, or would if `medication` were active. */
export function getRegimenOnDate(medication: Medication, date: LocalDate): Regimen {
  // `medication.dose` is the latest dose, so days before the first revision use that revision's.
  const revision = findRevisionOnDate(medication, date) ?? medication.revisions[0];
  return { dose: revision?.dose ?? medication.dose, timing: revision?.timing ?? null };
}

function findActiveRegimen(medication: Medication, date: LocalDate): Regimen | null {
  return isMedicationActiveOnDate(medication, date) ? getRegimenOnDate(medication, date) : null;
}

function areRegimensEqual(first: Regimen | null, second: Regimen | null): boolean {
  if (!first || !second) return first === second;
  if (first.dose !== second.dose) return false;
  return !first.timing || !second.timing || areTimingsEqual(first.timing, second.timing);
}

/**
 * Returns the parts of `range` in which `medication` was active, divided at each change. The day of
 * a stop belongs to the period before it if a dose was recorded on that day.
 */
export function listRegimenPeriods(
  medication: IdentifiedMedication,
  doseEntries: readonly DoseEntry[],
  range: DateRange,
): Period<Regimen>[] {
  const recordedDates = new Set(
    doseEntries
      .filter(({ medicationId }) => medicationId === medication.id)
      .map(({ localDate }) => localDate),
  );
  const findRegimen = (date: LocalDate) =>
    findActiveRegimen(medication, date) ??
    (recordedDates.has(date) ? findActiveRegimen(medication, addDays(date, -1)) : null);

  return listPeriods(listDates(range), findRegimen, areRegimensEqual).flatMap(
    ({ value, ...period }) => (value ? { ...period, value } : []),
  );
}
