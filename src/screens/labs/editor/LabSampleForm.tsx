import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { isBodyMeasurement } from '../../../../domain/labs/analytes.ts';
import type { LabResult } from '../../../../domain/labs/labResult.ts';
import { AddButton } from '../../../components/AddButton';
import { FormDateField } from '../../../components/forms/FormDateField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { FormTextField } from '../../../components/forms/FormTextField';
import { useUnsavedChangesGuard } from '../../../components/forms/useUnsavedChangesGuard';
import { showToast } from '../../../components/overlays/toastStore';
import { playSaveHaptic } from '../../../components/playSaveHaptic';
import { translate } from '../../../i18n/translate';
import { useCurrentProfile } from '../../../services/data/useCurrentProfile';
import { useRecordWriter } from '../../../services/data/useRecordWriter';
import { useToday } from '../../../services/diary/useToday';
import type { LocalRecord } from '../../../storage/recordTypes';
import { DeleteRecordButton } from '../../records/DeleteRecordButton';
import { MeasurementCard } from './MeasurementCard';
import type { LabHistory } from './measurementValues';
import { SpecimenField } from './SpecimenField';
import { useLabSampleForm } from './useLabSampleForm';

type LabSampleFormProps = {
  title: string;
  history: LabHistory;
  /** The first analyte of a new sample. */
  initialAnalyte: string;
  /** Is the form's first measurement, which cannot be removed. */
  editedResult?: LocalRecord<'lab-results'>;
};

export function LabSampleForm({
  title,
  history,
  initialAnalyte,
  editedResult,
}: LabSampleFormProps): ReactElement {
  const navigation = useNavigation();
  const profile = useCurrentProfile();
  const today = useToday();
  const { saveRecords } = useRecordWriter();
  const { form, measurementKeys, ...actions } = useLabSampleForm(
    initialAnalyte,
    history,
    editedResult,
  );
  const { control, formState } = form;
  const [specimen, measurements] = useWatch({ control, name: ['specimen', 'measurements'] });
  const { leaveScreen } = useUnsavedChangesGuard(formState.isDirty);

  async function saveSample(results: LabResult[]): Promise<void> {
    await saveRecords(
      results.map((fields, index) => ({
        collection: 'lab-results',
        fields,
        id: index === 0 ? editedResult?.id : undefined,
      })),
    );
    playSaveHaptic();
    showToast({ message: translate('labs.editor.saved', { count: results.length }) });
    leaveScreen();
  }

  function leaveDeletedResult(): void {
    const isAboveResultPage = navigation.getState()?.routes.at(-2)?.name === 'LabResult';
    leaveScreen(() => navigation.dispatch(StackActions.pop(isAboveResultPage ? 2 : 1)));
  }

  function isRemovable(index: number): boolean {
    return editedResult ? index > 0 : measurementKeys.length > 1;
  }

  return (
    <FormScreen
      title={title}
      subtitle={profile.name}
      onSubmit={form.handleSubmit(saveSample)}
      fieldErrors={formState.errors}
    >
      <FormDateField
        control={control}
        name="takenAt"
        label={translate('labs.editor.takenAt')}
        hint={translate('labs.editor.takenAtHint')}
        maximumDate={today}
      />
      {!measurements.every(({ analyte }) => isBodyMeasurement(analyte)) && (
        <SpecimenField value={specimen} onChange={actions.changeSpecimen} />
      )}
      {measurementKeys.map((key, index) => (
        <MeasurementCard
          key={key}
          form={form}
          index={index}
          history={history}
          onRemove={isRemovable(index) ? () => actions.removeMeasurement(index) : undefined}
        />
      ))}
      <AddButton label={translate('labs.editor.addAnalyte')} onPress={actions.addMeasurement} />
      <FormTextField
        control={control}
        name="note"
        label={translate('common.optionalNote')}
        multiline
      />
      {editedResult && (
        <DeleteRecordButton
          collection="lab-results"
          id={editedResult.id}
          messageScope="labs.deletion"
          onDeleted={leaveDeletedResult}
        />
      )}
    </FormScreen>
  );
}
