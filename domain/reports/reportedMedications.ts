import type { DateRange } from '../dates/dateTypes.ts';
import type { DoseEntry } from '../medications/doseEntry.ts';
import type { IdentifiedMedication } from '../medications/medication.ts';
import { isMedicationActiveInRange } from '../medications/medicationStatus.ts';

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
 * Returns the medications that were active in `range`. They are followed by the deleted or inactive
 * ones that have one of `doseEntries`, which must all be in `range`, as those entries describe them.
 */
export function listReportedMedications(
  medications: readonly IdentifiedMedication[],
  doseEntries: readonly DoseEntry[],
  range: DateRange,
): IdentifiedMedication[] {
  const activeMedications = medications
    .filter((medication) => isMedicationActiveInRange(medication, range))
    .sort((first, second) => first.name.localeCompare(second.name));

  const lastEntries = new Map(doseEntries.map((entry) => [entry.medicationId, entry]));
  for (const { id } of activeMedications) lastEntries.delete(id);
  return [...activeMedications, ...[...lastEntries.values()].map(createInactiveMedication)];
}
