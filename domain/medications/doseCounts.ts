import type { DateRange, LocalDate, LocalTime } from '../dates/dateTypes.ts';
import { listDates } from '../dates/localDate.ts';
import { matchDayDoses, type DayDoses } from './dayDoses.ts';
import type { DoseEntry } from './doseEntry.ts';
import type { IdentifiedMedication } from './medication.ts';

export type DoseCounts = {
  /** Scheduled doses: given, skipped and unrecorded together. */
  dueCount: number;
  /** Scheduled doses that were given. One that was recorded twice counts once. */
  givenCount: number;
  skippedCount: number;
  /** Scheduled doses that have more than one entry. */
  duplicateCount: number;
  /** Doses given outside the schedule, as every dose of an as-needed medication is. */
  unscheduledCount: number;
};

export function countDoses(days: readonly DayDoses[]): DoseCounts {
  const scheduled = days.flatMap((day) => day.scheduled);
  const unscheduled = days.flatMap((day) => day.unscheduled);
  return {
    dueCount: scheduled.length,
    givenCount: scheduled.filter((dose) => dose.status === 'given').length,
    skippedCount: scheduled.filter((dose) => dose.status === 'skipped').length,
    duplicateCount: scheduled.filter((dose) => dose.entries.length > 1).length,
    unscheduledCount: unscheduled.filter((entry) => entry.status === 'given').length,
  };
}

export function countUnrecordedDoses({ dueCount, givenCount, skippedCount }: DoseCounts): number {
  return dueCount - givenCount - skippedCount;
}

/** Counts the doses of `day` that have no entry and are due after `time`. */
export function countUpcomingDoses({ scheduled }: DayDoses, time: LocalTime): number {
  return scheduled.filter((dose) => dose.status === 'unrecorded' && dose.scheduledTime > time)
    .length;
}

export function hasDoses({ scheduled, unscheduled }: DayDoses): boolean {
  return scheduled.length + unscheduled.length > 0;
}

/** Returns one element per date of `range`. `entries` may include other medications and dates. */
export function listMedicationDays<Entry extends DoseEntry>(
  medication: IdentifiedMedication,
  entries: readonly Entry[],
  range: DateRange,
): (DayDoses<Entry> & { date: LocalDate })[] {
  const medicationEntries = entries.filter((entry) => entry.medicationId === medication.id);
  return listDates(range).map((date) => ({
    date,
    ...matchDayDoses([medication], medicationEntries, date),
  }));
}

export function countDosesInRange(
  medication: IdentifiedMedication,
  entries: readonly DoseEntry[],
  range: DateRange,
): DoseCounts {
  return countDoses(listMedicationDays(medication, entries, range));
}
