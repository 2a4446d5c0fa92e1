import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { DOSE_STATUSES } from '../../../../domain/medications/doseEntry.ts';
import { Button } from '../../../components/Button';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useUnsavedChangesGuard } from '../../../components/forms/useUnsavedChangesGuard';
import { PageHeader } from '../../../components/layout/PageHeader';
import { requestDeletionConfirmation } from '../../../components/overlays/requestDeletionConfirmation';
import { playSaveHaptic } from '../../../components/playSaveHaptic';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { formatDate, formatLocalTime } from '../../../i18n/formatDate';
import { joinDetails } from '../../../i18n/joinDetails';
import { translate } from '../../../i18n/translate';
import { useCurrentProfile } from '../../../services/data/useCurrentProfile';
import { useRecordWriter } from '../../../services/data/useRecordWriter';
import type { StoredDoseEntry } from '../../../services/medications/useDayDoses';
import { useDescribeDoseEntry } from '../useDescribeDoseEntry';
import { DoseDetailsCard } from './DoseDetailsCard';
import {
  doseFormSchema,
  getDoseEntryValues,
  toDoseEntry,
  type DoseFormValues,
} from './doseFormSchema';

const STATUS_OPTIONS = DOSE_STATUSES.map((status) => ({
  value: status,
  label: translate(`medications.doseEditor.${status}`),
}));

export function EditDoseForm({ entry }: { entry: StoredDoseEntry }): ReactElement {
  const { medicationName, localDate, scheduledTime } = entry;
  const profile = useCurrentProfile();
  const describeDoseEntry = useDescribeDoseEntry();
  const { saveRecord, deleteRecord } = useRecordWriter();
  const { control, handleSubmit, formState } = useForm({
    resolver: standardSchemaResolver(doseFormSchema),
    defaultValues: getDoseEntryValues(entry),
  });
  const { isDirty, dirtyFields, errors } = formState;
  const { field: statusField } = useController({ control, name: 'status' });
  const { leaveScreen } = useUnsavedChangesGuard(isDirty);

  async function saveDose(values: DoseFormValues): Promise<void> {
    const edited = toDoseEntry(values, { medicationName, dueDate: localDate });
    // In another time zone, an unchanged time could otherwise move the dose to another day.
    const fields = dirtyFields.recordedAt ? edited : { ...edited, localDate, at: entry.at };
    await saveRecord('dose-entries', fields, entry.id);
    playSaveHaptic();
    leaveScreen();
  }

  async function deleteDose(): Promise<void> {
    const isConfirmed = await requestDeletionConfirmation({
      title: translate('medications.doseEditor.deleteTitle'),
      message: translate('medications.doseEditor.deleteMessage', { name: medicationName }),
    });
    if (!isConfirmed) return;
    await deleteRecord('dose-entries', entry.id);
    leaveScreen();
  }

  return (
    <FormScreen
      title={translate('medications.doseEditor.editTitle')}
      subtitle={profile.name}
      onSubmit={handleSubmit(saveDose)}
      fieldErrors={errors}
    >
      <PageHeader
        title={medicationName}
        subtitle={joinDetails(
          scheduledTime === null
            ? translate('medications.doseEditor.unscheduled')
            : translate('medications.doseEditor.due', {
                date: formatDate(localDate),
                time: formatLocalTime(scheduledTime),
              }),
          describeDoseEntry(entry),
        )}
      />
      {scheduledTime !== null && (
        <SegmentedControl
          label={translate('medications.doseEditor.status')}
          options={STATUS_OPTIONS}
          value={statusField.value}
          onChange={statusField.onChange}
        />
      )}
      <DoseDetailsCard control={control} />
      <Button
        variant="dangerLink"
        icon="arrow-undo-outline"
        label={translate('medications.doseEditor.delete')}
        onPress={deleteDose}
      />
    </FormScreen>
  );
}
