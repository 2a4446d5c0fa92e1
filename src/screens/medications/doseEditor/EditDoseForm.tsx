import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { DOSE_STATUSES } from '../../../../domain/medications/doseEntry.ts';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useUnsavedChangesGuard } from '../../../components/forms/useUnsavedChangesGuard';
import { PageHeader } from '../../../components/layout/PageHeader';
import { playSaveHaptic } from '../../../components/playSaveHaptic';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { formatDate, formatLocalTime } from '../../../i18n/formatDate';
import { joinDetails } from '../../../i18n/joinDetails';
import { translate } from '../../../i18n/translate';
import { useCurrentProfile } from '../../../services/data/useCurrentProfile';
import { useRecordWriter } from '../../../services/data/useRecordWriter';
import type { StoredDoseEntry } from '../../../services/medications/useDayDoses';
import { useDoseVerbs } from '../../../services/medications/useDoseVerbs';
import { DeleteRecordButton } from '../../records/DeleteRecordButton';
import { useDescribeDoseEntry } from '../useDescribeDoseEntry';
import { DoseDetailsCard } from './DoseDetailsCard';
import {
  doseFormSchema,
  getDoseEntryValues,
  toDoseEntry,
  type DoseFormValues,
} from './doseFormSchema';

export function EditDoseForm({ entry }: { entry: StoredDoseEntry }): ReactElement {
  const { medicationName, localDate, scheduledTime } = entry;
  const profile = useCurrentProfile();
  const describeDoseEntry = useDescribeDoseEntry();
  const { saveRecord } = useRecordWriter();
  const verbs = useDoseVerbs();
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
          options={DOSE_STATUSES.map((status) => ({
            value: status,
            label: translate(`medications.verbs.${verbs[status]}.status`),
          }))}
          value={statusField.value}
          onChange={statusField.onChange}
        />
      )}
      <DoseDetailsCard control={control} />
      <DeleteRecordButton
        collection="dose-entries"
        id={entry.id}
        messageScope="medications.doseDeletion"
        onDeleted={leaveScreen}
      />
    </FormScreen>
  );
}
