import type { Control } from 'react-hook-form';
import * as v from 'valibot';
import type { LocalDate } from '../../../../domain/dates/dateTypes.ts';
import { toLocalDate } from '../../../../domain/dates/localDate.ts';
import { MEDICATION_LIMITS, type Medication } from '../../../../domain/medications/medication.ts';
import type { MedicationDraft } from '../../../../domain/medications/medicationEdits.ts';
import { getMedicationStatus } from '../../../../domain/medications/medicationStatus.ts';
import { checkFields, type FieldIssue } from '../../../components/forms/checkFields';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
} from '../../../components/forms/fieldSchemas';
import { translate } from '../../../i18n/translate';
import { formatTiming } from '../../../services/medications/formatSchedule';
import { getTimingValues, timingSchema } from './timingSchema';

type Period = Pick<Medication, 'active' | 'startDate' | 'stopDate'>;

function findPeriodIssues({ active, startDate, stopDate }: Period): FieldIssue[] {
  const today = toLocalDate(new Date());
  if (!active && startDate !== null && startDate > today) {
    return [{ path: 'startDate', message: translate('medications.editor.stoppedBeforeStart') }];
  }
  if (stopDate === null) return [];
  if (startDate !== null && stopDate < startDate) {
    return [{ path: 'stopDate', message: translate('medications.editor.stopBeforeStart') }];
  }
  if (!active && stopDate > today) {
    return [{ path: 'stopDate', message: translate('medications.editor.stoppedInFuture') }];
  }
  if (active && stopDate < today) {
    return [{ path: 'stopDate', message: translate('medications.editor.activeAfterStop') }];
  }
  return [];
}

const periodSchema = v.pipe(
  v.object({
    active: v.boolean(),
    startDate: v.nullable(v.string()),
    stopDate: v.nullable(v.string()),
  }),
  checkFields(findPeriodIssues),
);

export const medicationFormSchema = v.object({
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
  changeStart: v.nullable(v.picklist(['today', 'tomorrow'])),
  hasReminder: v.boolean(),
});

type MedicationFormValues = v.InferInput<typeof medicationFormSchema>;
export type MedicationFormOutput = v.InferOutput<typeof medicationFormSchema>;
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
