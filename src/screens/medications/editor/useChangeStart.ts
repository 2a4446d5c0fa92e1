import { useWatch } from 'react-hook-form';
import * as v from 'valibot';
import type { LocalDate } from '../../../../domain/dates/dateTypes.ts';
import {
  hasRegimenChanged,
  wouldRepeatGivenDose,
} from '../../../../domain/medications/medicationEdits.ts';
import { useRecords } from '../../../services/data/useRecords';
import type { StoredMedication } from '../../../services/medications/useDayDoses';
import type { MedicationFormControl } from './medicationFormSchema';
import { timingSchema } from './timingSchema';

export type ChangeStart = {
  value: 'today' | 'tomorrow';
  /** True when starting today would list a dose that was already given as due again. */
  repeatsGivenDose: boolean;
};

/** Returns when the edited dose or timing starts, or null when the edit changes neither. */
export function useChangeStart(
  control: MedicationFormControl,
  medication: StoredMedication | undefined,
  today: LocalDate,
): ChangeStart | null {
  const todayEntries = useRecords('dose-entries', { from: today, to: today }).data ?? [];
  const [dose, timingValues, active, chosenValue] = useWatch({
    control,
    name: ['dose', 'timing', 'period.active', 'changeStart'],
  });
  const { success: isTimingValid, output: timing } = v.safeParse(timingSchema, timingValues);

  if (!medication || !isTimingValid || !active) return null;
  if (!hasRegimenChanged(medication, { dose: dose.trim(), timing, active })) return null;

  const repeatsGivenDose = wouldRepeatGivenDose(medication.id, timing, todayEntries);
  return { value: chosenValue ?? (repeatsGivenDose ? 'tomorrow' : 'today'), repeatsGivenDose };
}
