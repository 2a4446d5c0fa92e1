import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { SampleSchedule } from '../../../../domain/medications/reminderPlan.ts';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useSchemaForm } from '../../../components/forms/useSchemaForm';
import { useUnsavedChangesGuard } from '../../../components/forms/useUnsavedChangesGuard';
import { showToast } from '../../../components/overlays/toastStore';
import { playSaveHaptic } from '../../../components/playSaveHaptic';
import { formatDate, formatLocalTime } from '../../../i18n/formatDate';
import { translate } from '../../../i18n/translate';
import { usePlatformServices } from '../../../platform/PlatformServices';
import { useCurrentProfile } from '../../../services/data/useCurrentProfile';
import { useReminderSettings } from '../../../services/reminders/useReminderSettings';
import { ReminderStatusBanner } from './ReminderStatusBanner';
import { ReminderSwitch } from './ReminderSwitch';
import { getSampleFormValues, sampleFormSchema, type SampleFormOutput } from './sampleFormSchema';
import { SampleScheduleCard } from './SampleScheduleCard';

function describeSchedule(schedule: SampleSchedule | null): string {
  if (!schedule) return translate('reminders.sample.turnedOff');
  return translate('reminders.sample.saved', {
    date: formatDate(schedule.firstDate, 'shortWeekdayDayMonth'),
    time: formatLocalTime(schedule.time),
  });
}

export function BloodSampleReminderScreen(): ReactElement {
  const profile = useCurrentProfile();
  const { reminders } = usePlatformServices();
  const { sampleSchedule, setSampleSchedule } = useReminderSettings();
  const { control, handleSubmit, reset, formState } = useSchemaForm(
    sampleFormSchema,
    getSampleFormValues(sampleSchedule, new Date()),
  );
  const { field: enabledField } = useController({ control, name: 'isEnabled' });
  const { leaveScreen } = useUnsavedChangesGuard(formState.isDirty);

  async function saveReminder(output: SampleFormOutput): Promise<void> {
    const schedule = output.isEnabled
      ? { firstDate: output.firstDate, intervalDays: output.intervalDays, time: output.time }
      : null;
    await setSampleSchedule(schedule);

    // Without permission the screen stays open, so that its explanation is seen.
    if (schedule && !(await reminders.getPermission()).canNotify) {
      reset(getSampleFormValues(schedule, new Date()));
      return;
    }
    playSaveHaptic();
    showToast({ message: describeSchedule(schedule) });
    leaveScreen();
  }

  return (
    <FormScreen
      title={translate('reminders.sample.title')}
      subtitle={profile.name}
      onSubmit={handleSubmit(saveReminder)}
      fieldErrors={formState.errors}
    >
      {sampleSchedule && <ReminderStatusBanner />}
      <ReminderSwitch
        subtitle={translate('reminders.sample.toggleHint')}
        isOn={enabledField.value}
        onChange={enabledField.onChange}
      />
      {enabledField.value && <SampleScheduleCard control={control} />}
    </FormScreen>
  );
}
