import * as v from 'valibot';
import type { LocalDate } from '../../../../domain/dates/dateTypes.ts';
import { isFutureInstant } from '../../../../domain/dates/futureDates.ts';
import { toInstant, toLocalDate, toLocalTime } from '../../../../domain/dates/localDate.ts';
import { DOSE_STATUSES, type DoseEntry } from '../../../../domain/medications/doseEntry.ts';
import {
  MEDICATION_LIMITS,
  type IdentifiedMedication,
  type Medication,
} from '../../../../domain/medications/medication.ts';
import { findRevisionOnDate } from '../../../../domain/medications/medicationStatus.ts';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
} from '../../../components/forms/fieldSchemas';
import { translate } from '../../../i18n/translate';

export const doseFormSchema = v.object({
  medicationId: v.pipe(
    v.string(),
    v.nonEmpty(translate('medications.doseEditor.chooseMedication')),
  ),
  scheduledTime: v.nullable(v.string()),
  status: v.picklist(DOSE_STATUSES),
  dose: createRequiredTextSchema(
    MEDICATION_LIMITS.doseLength,
    translate('medications.editor.doseRequired'),
  ),
  recordedAt: v.pipe(
    v.object({ date: v.string(), time: v.string() }),
    v.check(
      ({ date, time }) => !isFutureInstant(toInstant(date, time), new Date()),
      translate('common.validation.futureDate'),
    ),
  ),
  note: createOptionalTextSchema(MEDICATION_LIMITS.noteLength),
});

export type DoseFormValues = v.InferOutput<typeof doseFormSchema>;

export function getDoseOnDate(medication: Medication, date: LocalDate): string {
  return findRevisionOnDate(medication, date)?.dose ?? medication.dose;
}

export function getNewDoseValues(
  medication: IdentifiedMedication | undefined,
  date: LocalDate,
): DoseFormValues {
  return {
    medicationId: medication?.id ?? '',
    scheduledTime: null,
    status: 'given',
    dose: medication ? getDoseOnDate(medication, date) : '',
    recordedAt: { date, time: toLocalTime(new Date()) },
    note: '',
  };
}

export function getDoseEntryValues(entry: DoseEntry): DoseFormValues {
  const { medicationId, scheduledTime, status, dose, note } = entry;
  const at = new Date(entry.at);
  const recordedAt = { date: toLocalDate(at), time: toLocalTime(at) };
  return { medicationId, scheduledTime, status, dose, note, recordedAt };
}

/** A scheduled dose stays on `dueDate`; an unscheduled one belongs to the day it was given. */
export function toDoseEntry(
  { recordedAt, ...values }: DoseFormValues,
  { medicationName, dueDate }: { medicationName: string; dueDate: LocalDate },
): DoseEntry {
  return {
    ...values,
    medicationName,
    localDate: values.scheduledTime === null ? recordedAt.date : dueDate,
    at: toInstant(recordedAt.date, recordedAt.time),
  };
}
