import { useFieldArray, type UseFormReturn } from 'react-hook-form';
import { getAnalyteKey, listAnalyteCodes } from '../../../../domain/labs/analytes.ts';
import type { LabResult, Specimen } from '../../../../domain/labs/labResult.ts';
import { useSchemaForm } from '../../../components/forms/useSchemaForm';
import { useCurrentProfile } from '../../../services/data/useCurrentProfile';
import { labFormSchema, type LabFormValues } from './labForm';
import {
  createMeasurementValues,
  listAnalyteResults,
  toMeasurementValues,
  type LabHistory,
} from './measurementValues';

type LabSampleFormState = {
  form: UseFormReturn<LabFormValues, unknown, LabResult[]>;
  measurementKeys: string[];
  addMeasurement: () => void;
  removeMeasurement: (index: number) => void;
  changeSpecimen: (specimen: Specimen | null) => void;
};

function createSampleValues(analyte: string, history: LabHistory): LabFormValues {
  const lastSpecimen = listAnalyteResults(analyte, history).at(-1)?.specimen ?? null;
  // Urine is the exception, and a blood result saved as urine would leave its chart.
  const specimen = lastSpecimen === 'urine' ? null : lastSpecimen;
  const measurements = [createMeasurementValues(analyte, specimen, history)];
  return { takenAt: null, specimen, note: '', measurements };
}

function toSampleValues(result: LabResult): LabFormValues {
  const { takenAt, specimen, note } = result;
  return { takenAt, specimen, note, measurements: [toMeasurementValues(result)] };
}

export function useLabSampleForm(
  initialAnalyte: string,
  history: LabHistory,
  editedResult?: LabResult,
): LabSampleFormState {
  const { condition } = useCurrentProfile();
  const form = useSchemaForm(
    labFormSchema,
    editedResult ? toSampleValues(editedResult) : createSampleValues(initialAnalyte, history),
  );
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'measurements' });

  function addMeasurement(): void {
    const { measurements, specimen } = form.getValues();
    const usedKeys = measurements.map(({ analyte }) => getAnalyteKey(analyte));
    const analyte = listAnalyteCodes(condition).find((code) => !usedKeys.includes(code)) ?? '';
    append(createMeasurementValues(analyte, specimen, history), { shouldFocus: false });
  }

  /** A switch between blood and urine reloads the unit and range of measurements without a value. */
  function changeSpecimen(specimen: Specimen | null): void {
    const { measurements, specimen: previousSpecimen } = form.getValues();
    form.setValue('specimen', specimen, { shouldDirty: true });
    if ((specimen === 'urine') === (previousSpecimen === 'urine')) return;
    for (const [index, { analyte, value }] of measurements.entries()) {
      if (value === '')
        form.setValue(`measurements.${index}`, createMeasurementValues(analyte, specimen, history));
    }
  }

  return {
    form,
    measurementKeys: fields.map(({ id }) => id),
    addMeasurement,
    removeMeasurement: remove,
    changeSpecimen,
  };
}
