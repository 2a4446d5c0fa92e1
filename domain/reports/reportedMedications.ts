import type { DateRange } from '../dates/dateTypes.ts';
import type { DoseEntry } from '../medications/doseEntry.ts';
import type { IdentifiedMedication } from '../medications/medication.ts';
import {
  isMedicationActiveInRange,
  isMedicationActiveOnDate,
} from '../medications/medicationStatus.ts';

function createInactiveMedication(entry: DoseEntry): IdentifiedMedication {
  return {
    id: entry.medicationId,
    name: entry.medicationName,
    dose: entry.dose,
    schedule: '',
    active: false,
    startDate: null,
    stopDate: null,
    note: '',
    revisions: [],
  };
}

/**
 * Returns the medications that were active in `range`, first those that still were at its end.
 * Then follow the deleted or inactive ones, as `doseEntries` describe them. Those must be in `range`.
 */
export function listReportedMedications(
  medications: readonly IdentifiedMedication[],
  doseEntries: readonly DoseEntry[],
  range: DateRange,
): IdentifiedMedication[] {
  const rankByStatus = (medication: IdentifiedMedication) =>
    isMedicationActiveOnDate(medication, range.to) ? 0 : 1;
  const activeMedications = medications
    .filter((medication) => isMedicationActiveInRange(medication, range))
    .sort(
      (first, second) =>
        rankByStatus(first) - rankByStatus(second) || first.name.localeCompare(second.name),
    );

  const lastEntries = new Map(doseEntries.map((entry) => [entry.medicationId, entry]));
  for (const { id } of activeMedications) lastEntries.delete(id);
  return [...activeMedications, ...[...lastEntries.values()].map(createInactiveMedication)];
}
