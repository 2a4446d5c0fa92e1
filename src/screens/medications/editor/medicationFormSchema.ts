import type { Control } from 'react-hook-form';
import { z } from 'zod';
import type { LocalDate } from '../../../../domain/dates/dateTypes.ts';
import { toLocalDate } from '../../../../domain/dates/localDate.ts';
import { MEDICATION_LIMITS, type Medication } from '../../../../domain/medications/medication.ts';
import type { MedicationDraft } from '../../../../domain/medications/medicationEdits.ts';
import { getMedicationStatus } from '../../../../domain/medications/medicationStatus.ts';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
} from '../../../components/forms/fieldSchemas';
import { translate } from '../../../i18n/translate';
import { formatTiming } from '../../../services/medications/formatSchedule';
import { getTimingValues, timingSchema } from './timingSchema';

const periodSchema = z
  .object({
    active: z.boolean(),
    startDate: z.string().nullable(),
    stopDate: z.string().nullable(),
  })
  .superRefine(({ active, startDate, stopDate }, context) => {
    const today = toLocalDate(new Date());
    const addError = (field: string, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });

    if (!active && startDate !== null && startDate > today) {
      addError('startDate', translate('medications.editor.stoppedBeforeStart'));
    } else if (stopDate === null) {
      return;
    } else if (startDate !== null && stopDate < startDate) {
      addError('stopDate', translate('medications.editor.stopBeforeStart'));
    } else if (!active && stopDate > today) {
      addError('stopDate', translate('medications.editor.stoppedInFuture'));
    } else if (active && stopDate < today) {
      addError('stopDate', translate('medications.editor.activeAfterStop'));
    }
  });

export const medicationFormSchema = z.object({
  name: createRequiredTextSchema(
    MEDICATION_LIMITS.nameLength,
    translate('medications.editor.nameRequired'),
  ),
  dose: createRequiredTextSchema(
    MEDICATION_LIMITS.doseLength,
    translate('medications.editor.doseRequired'),
  ),
  timing: timingSchema,
  period: periodSchema,
  note: createOptionalTextSchema(MEDICATION_LIMITS.noteLength),
  /** Null until the user chooses; the editor then applies its default. */
  changeStart: z.enum(['today', 'tomorrow']).nullable(),
  hasReminder: z.boolean(),
});

type MedicationFormValues = z.input<typeof medicationFormSchema>;
export type MedicationFormOutput = z.output<typeof medicationFormSchema>;
export type MedicationFormControl = Control<MedicationFormValues, unknown, MedicationFormOutput>;

export function getMedicationFormValues(
  medication: Medication | undefined,
  { today, hasReminder }: { today: LocalDate; hasReminder: boolean },
): MedicationFormValues {
  return {
    name: medication?.name ?? '',
    dose: medication?.dose ?? '',
    timing: getTimingValues(medication, today),
    period: medication
      ? {
          active: getMedicationStatus(medication, today) !== 'stopped',
          startDate: medication.startDate,
          stopDate: medication.stopDate,
        }
      : { active: true, startDate: today, stopDate: null },
    note: medication?.note ?? '',
    changeStart: null,
    hasReminder,
  };
}

export function toMedicationDraft(output: MedicationFormOutput): MedicationDraft {
  const { name, dose, timing, period, note } = output;
  return { name, dose, timing, note, ...period, schedule: formatTiming(timing) };
}
