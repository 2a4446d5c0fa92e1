import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { DIAGNOSIS_LIMITS, type Diagnosis } from '../../../domain/diagnoses/diagnosis.ts';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  optionalPastDateSchema,
} from '../../components/forms/fieldSchemas';
import { FormDateField } from '../../components/forms/FormDateField';
import { FormScreen } from '../../components/forms/FormScreen';
import { FormTextField } from '../../components/forms/FormTextField';
import { useUnsavedChangesGuard } from '../../components/forms/useUnsavedChangesGuard';
import { playSaveHaptic } from '../../components/playSaveHaptic';
import { translate } from '../../i18n/translate';
import { useCurrentProfile } from '../../services/data/useCurrentProfile';
import { useRecordWriter } from '../../services/data/useRecordWriter';
import { useToday } from '../../services/diary/useToday';
import type { LocalRecord } from '../../storage/recordTypes';
import { DeleteRecordButton } from '../records/DeleteRecordButton';

const diagnosisSchema = v.object({
  name: createRequiredTextSchema(DIAGNOSIS_LIMITS.nameLength, translate('diagnoses.nameRequired')),
  diagnosedAt: optionalPastDateSchema,
  note: createOptionalTextSchema(DIAGNOSIS_LIMITS.noteLength),
});

const EMPTY_DIAGNOSIS: Diagnosis = { name: '', diagnosedAt: null, note: '' };

export function DiagnosisForm({
  diagnosis,
}: {
  diagnosis?: LocalRecord<'diagnoses'>;
}): ReactElement {
  const profile = useCurrentProfile();
  const today = useToday();
  const { saveRecord } = useRecordWriter();
  const { name, diagnosedAt, note } = diagnosis ?? EMPTY_DIAGNOSIS;
  const { control, handleSubmit, formState } = useForm({
    resolver: standardSchemaResolver(diagnosisSchema),
    defaultValues: { name, diagnosedAt, note },
  });
  const { leaveScreen } = useUnsavedChangesGuard(formState.isDirty);

  async function saveDiagnosis(fields: Diagnosis): Promise<void> {
    await saveRecord('diagnoses', fields, diagnosis?.id);
    playSaveHaptic();
    leaveScreen();
  }

  return (
    <FormScreen
      title={translate(diagnosis ? 'diagnoses.editTitle' : 'diagnoses.newTitle')}
      subtitle={profile.name}
      onSubmit={handleSubmit(saveDiagnosis)}
      fieldErrors={formState.errors}
    >
      <FormTextField control={control} name="name" label={translate('diagnoses.name')} />
      <FormDateField
        control={control}
        name="diagnosedAt"
        label={translate('diagnoses.date')}
        maximumDate={today}
        isOptional
      />
      <FormTextField
        control={control}
        name="note"
        label={translate('common.optionalNote')}
        multiline
      />
      {diagnosis && (
        <DeleteRecordButton
          collection="diagnoses"
          id={diagnosis.id}
          messageScope="diagnoses.deletion"
          onDeleted={leaveScreen}
        />
      )}
    </FormScreen>
  );
}
