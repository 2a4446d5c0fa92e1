import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import type { LocalDate } from '../../../../domain/dates/dateTypes.ts';
import { isMedicationActiveOnDate } from '../../../../domain/medications/medicationStatus.ts';
import { Card } from '../../../components/Card';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useUnsavedChangesGuard } from '../../../components/forms/useUnsavedChangesGuard';
import { playSaveHaptic } from '../../../components/playSaveHaptic';
import { translate } from '../../../i18n/translate';
import { useCurrentProfile } from '../../../services/data/useCurrentProfile';
import { useRecordWriter } from '../../../services/data/useRecordWriter';
import type { MedicationDay, StoredMedication } from '../../../services/medications/useDayDoses';
import { RadioChipField } from '../RadioChipField';
import { DoseDetailsCard } from './DoseDetailsCard';
import {
  doseFormSchema,
  getDoseOnDate,
  getNewDoseValues,
  toDoseEntry,
  type DoseFormValues,
} from './doseFormSchema';
import { ScheduledTimeField } from './ScheduledTimeField';

type NewDoseFormProps = { day: MedicationDay; date: LocalDate; initialMedicationId?: string };

/** Offers the medications that are active on `date`, or all of them when none is. */
function listOfferedMedications({ day, date }: NewDoseFormProps): StoredMedication[] {
  const active = day.medications.filter((medication) => isMedicationActiveOnDate(medication, date));
  return active.length > 0 ? active : day.medications;
}

export function NewDoseForm(props: NewDoseFormProps): ReactElement {
  const { day, date, initialMedicationId } = props;
  const profile = useCurrentProfile();
  const { saveRecord } = useRecordWriter();
  const medications = listOfferedMedications(props);
  const findMedication = (medicationId?: string): StoredMedication | undefined =>
    day.medications.find(({ id }) => id === medicationId);

  const { control, handleSubmit, setValue, setError, formState } = useForm({
    resolver: standardSchemaResolver(doseFormSchema),
    defaultValues: getNewDoseValues(
      medications.length === 1 ? medications[0] : findMedication(initialMedicationId),
      date,
    ),
  });
  const { field: medicationField, fieldState } = useController({ control, name: 'medicationId' });
  const { leaveScreen } = useUnsavedChangesGuard(formState.isDirty);

  function selectMedication(medicationId: string): void {
    const medication = findMedication(medicationId);
    medicationField.onChange(medicationId);
    setValue('scheduledTime', null);
    if (medication) setValue('dose', getDoseOnDate(medication, date), { shouldValidate: true });
  }

  async function saveDose(values: DoseFormValues): Promise<void> {
    const medicationName = findMedication(values.medicationId)?.name;
    if (medicationName === undefined) {
      setError('medicationId', { message: translate('medications.doseEditor.chooseMedication') });
      return;
    }
    await saveRecord('dose-entries', toDoseEntry(values, { medicationName, dueDate: date }));
    playSaveHaptic();
    leaveScreen();
  }

  return (
    <FormScreen
      title={translate('medications.doseEditor.addTitle')}
      subtitle={profile.name}
      onSubmit={handleSubmit(saveDose)}
      fieldErrors={formState.errors}
    >
      <Card>
        <RadioChipField
          label={translate('medications.doseEditor.medication')}
          error={fieldState.error?.message}
          options={medications.map(({ id, name }) => ({ value: id, label: name }))}
          value={medicationField.value}
          onChange={selectMedication}
        />
        <ScheduledTimeField
          control={control}
          doses={day.scheduled.filter((dose) => dose.medicationId === medicationField.value)}
        />
      </Card>
      <DoseDetailsCard control={control} />
    </FormScreen>
  );
}
