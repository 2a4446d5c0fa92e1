import type { LocalDate } from '../dates/dateTypes.ts';
import type { DoseEntry } from '../medications/doseEntry.ts';
import type { IdentifiedMedication } from '../medications/medication.ts';
import { getRegimenOnDate } from './regimenPeriods.ts';

/** `dates` has one element per dose, in the order of the entries. */
export type DoseDeviation = { dose: string; note: string; dates: LocalDate[] };

/** Groups the given doses whose amount differs from that day's prescription, by amount and note. */
export function listDoseDeviations(
  medication: IdentifiedMedication,
  doseEntries: readonly DoseEntry[],
): DoseDeviation[] {
  const deviations = new Map<string, DoseDeviation>();
  for (const { medicationId, status, dose, note, localDate } of doseEntries) {
    if (medicationId !== medication.id || status !== 'given') continue;
    if (dose === getRegimenOnDate(medication, localDate).dose) continue;

    const key = JSON.stringify([dose, note]);
    const deviation = deviations.get(key) ?? { dose, note, dates: [] };
    deviation.dates.push(localDate);
    deviations.set(key, deviation);
  }
  return [...deviations.values()];
}
