import type { LocalDate, LocalTime } from '../dates/dateTypes.ts';
import { compareDates, toInstant, toLocalDate } from '../dates/localDate.ts';
import type { DoseEntry, DoseStatus } from './doseEntry.ts';
import { listTimesOnDate } from './doseTiming.ts';
import type { IdentifiedMedication } from './medication.ts';
import { findRevisionOnDate, isMedicationActiveOnDate } from './medicationStatus.ts';

export type DueDose = {
  medicationId: string;
  medicationName: string;
  dose: string;
  localDate: LocalDate;
  scheduledTime: LocalTime;
};

export type ScheduledDose<Entry extends DoseEntry = DoseEntry> = DueDose & {
  /** `given` if any entry says so, because a dose that was given must not be given again. */
  status: DoseStatus | 'unrecorded';
  /** Earliest first. More than one element means that the dose was recorded repeatedly. */
  entries: Entry[];
};

export type DayDoses<Entry extends DoseEntry = DoseEntry> = {
  scheduled: ScheduledDose<Entry>[];
  unscheduled: Entry[];
};

/** No dose is due before the first revision, since the timing on those days is unknown. */
export function listDueDoses(medication: IdentifiedMedication, date: LocalDate): DueDose[] {
  const revision = findRevisionOnDate(medication, date);
  if (!revision || !isMedicationActiveOnDate(medication, date)) return [];

  return listTimesOnDate(revision.timing, date).map((scheduledTime) => ({
    medicationId: medication.id,
    medicationName: medication.name,
    dose: revision.dose,
    localDate: date,
    scheduledTime,
  }));
}

/** A dose of an earlier day is recorded at its scheduled time, which the user can correct. */
export function createDoseEntry(dueDose: DueDose, status: DoseStatus, now: Date): DoseEntry {
  const { medicationId, medicationName, dose, localDate, scheduledTime } = dueDose;
  const at = localDate < toLocalDate(now) ? toInstant(localDate, scheduledTime) : now.toISOString();
  return { medicationId, medicationName, dose, localDate, scheduledTime, status, at, note: '' };
}

/** Identifies a scheduled dose. The time at which it was given has no part in the match. */
export function getDoseKey(
  dose: Pick<DoseEntry, 'medicationId' | 'localDate' | 'scheduledTime'>,
): string {
  return `${dose.medicationId}/${dose.localDate}/${dose.scheduledTime}`;
}

function getScheduledDoseStatus(entries: readonly DoseEntry[]): ScheduledDose['status'] {
  if (entries.length === 0) return 'unrecorded';
  return entries.some((entry) => entry.status === 'given') ? 'given' : 'skipped';
}

function listRecordedDoses(entries: readonly DoseEntry[]): DueDose[] {
  return entries.flatMap(({ medicationId, medicationName, dose, localDate, scheduledTime }) =>
    scheduledTime === null ? [] : { medicationId, medicationName, dose, localDate, scheduledTime },
  );
}

function compareDoses(first: DueDose, second: DueDose): number {
  return (
    compareDates(first.scheduledTime, second.scheduledTime) ||
    first.medicationName.localeCompare(second.medicationName)
  );
}

/**
 * Matches the entries of `date` to its due doses. A recorded dose keeps the name and amount of its
 * entry, and stays listed after its time leaves the schedule or its medication is deleted.
 */
export function matchDayDoses<Entry extends DoseEntry>(
  medications: readonly IdentifiedMedication[],
  entries: readonly Entry[],
  date: LocalDate,
): DayDoses<Entry> {
  const dayEntries = entries
    .filter((entry) => entry.localDate === date)
    .sort((first, second) => Date.parse(first.at) - Date.parse(second.at));
  const dueDoses = medications.flatMap((medication) => listDueDoses(medication, date));
  const dosesByKey = new Map(
    [...dueDoses, ...listRecordedDoses(dayEntries)].map((dose) => [getDoseKey(dose), dose]),
  );

  const scheduled = [...dosesByKey].map(([key, dose]) => {
    const doseEntries = dayEntries.filter((entry) => getDoseKey(entry) === key);
    return { ...dose, status: getScheduledDoseStatus(doseEntries), entries: doseEntries };
  });
  return {
    scheduled: scheduled.sort(compareDoses),
    unscheduled: dayEntries.filter((entry) => entry.scheduledTime === null),
  };
}

/** Returns the earliest entry that has the dose's status: who gave it first, if anyone did. */
export function findFirstEntry<Entry extends DoseEntry>(
  dose: ScheduledDose<Entry>,
): Entry | undefined {
  return dose.entries.find((entry) => entry.status === dose.status);
}
