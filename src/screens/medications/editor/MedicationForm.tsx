import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { applyMedicationDraft } from '../../../../domain/medications/medicationEdits.ts';
import { Card } from '../../../components/Card';
import { FormScreen } from '../../../components/forms/FormScreen';
import { FormTextField } from '../../../components/forms/FormTextField';
import { useSchemaForm } from '../../../components/forms/useSchemaForm';
import { useUnsavedChangesGuard } from '../../../components/forms/useUnsavedChangesGuard';
import { playSaveHaptic } from '../../../components/playSaveHaptic';
import { translate } from '../../../i18n/translate';
import { useCurrentProfile } from '../../../services/data/useCurrentProfile';
import { useToday } from '../../../services/diary/useToday';
import type { StoredMedication } from '../../../services/medications/useDayDoses';
import { useSaveMedication } from '../useSaveMedication';
import { useReminderSettings } from '../../../services/reminders/useReminderSettings';
import { ReminderSwitch } from '../reminders/ReminderSwitch';
import { ChangeStartCard } from './ChangeStartCard';
import {
  getMedicationFormValues,
  medicationFormSchema,
  toMedicationDraft,
  type MedicationFormOutput,
} from './medicationFormSchema';
import { NameField } from './NameField';
import { PeriodCard } from './PeriodCard';
import { ScheduleCard } from './ScheduleCard';
import { useChangeStart } from './useChangeStart';

/** `medication` is undefined for a new one. */
export function MedicationForm({ medication }: { medication?: StoredMedication }): ReactElement {
  const profile = useCurrentProfile();
  const today = useToday();
  const saveMedication = useSaveMedication();
  const { medicationIds, setMedicationReminder } = useReminderSettings();
  const { control, handleSubmit, formState } = useSchemaForm(
    medicationFormSchema,
    getMedicationFormValues(medication, {
      today,
      hasReminder: !medication || medicationIds.includes(medication.id),
    }),
  );
  const { field: reminderField } = useController({ control, name: 'hasReminder' });
  const timingKind = useWatch({ control, name: 'timing.kind' });
  const changeStart = useChangeStart(control, medication, today);
  const startsTomorrow = changeStart?.value === 'tomorrow';
  const { leaveScreen } = useUnsavedChangesGuard(formState.isDirty);
  const hasTimes = timingKind !== null && timingKind !== 'asNeeded';
  // Keeps a retry from adding the medication again when only its reminder failed to save.
  const [savedId, setSavedId] = useState(medication?.id);

  async function saveForm(output: MedicationFormOutput): Promise<void> {
    const draft = toMedicationDraft(output);
    const medicationId = await saveMedication(
      (context) => applyMedicationDraft(medication, draft, { ...context, startsTomorrow }),
      savedId,
    );
    if (medicationId === null) return;
    setSavedId(medicationId);
    await setMedicationReminder(medicationId, hasTimes && output.hasReminder);
    playSaveHaptic();
    leaveScreen();
  }

  return (
    <FormScreen
      title={translate(medication ? 'medications.editor.editTitle' : 'medications.editor.addTitle')}
      subtitle={profile.name}
      submitLabel={translate(startsTomorrow ? 'medications.editor.saveForTomorrow' : 'common.save')}
      onSubmit={handleSubmit(saveForm)}
      fieldErrors={formState.errors}
    >
      <Card>
        <NameField control={control} condition={profile.condition} />
        <FormTextField
          control={control}
          name="dose"
          label={translate('medications.editor.dose')}
          hint={translate('medications.editor.doseHint')}
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Card>
      <ScheduleCard
        control={control}
        writtenSchedule={medication?.revisions.length === 0 ? medication.schedule : undefined}
      />
      {changeStart && <ChangeStartCard control={control} changeStart={changeStart} />}
      {hasTimes && <ReminderSwitch isOn={reminderField.value} onChange={reminderField.onChange} />}
      <PeriodCard control={control} today={today} />
      <Card>
        <FormTextField
          control={control}
          name="note"
          label={translate('common.optionalNote')}
          multiline
        />
      </Card>
    </FormScreen>
  );
}
