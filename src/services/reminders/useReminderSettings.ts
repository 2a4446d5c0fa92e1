import type { SampleSchedule } from '../../../domain/medications/reminderPlan.ts';
import { usePlatformServices } from '../../platform/PlatformServices';
import { useCurrentProfile } from '../data/useCurrentProfile';
import { useLocalSetting } from '../data/useLocalSetting';
import {
  DEFAULT_REMINDER_SETTINGS,
  getReminderSettingsKey,
  type ReminderSettings,
} from './reminderSettings';

type ReminderSettingsEditor = ReminderSettings & {
  setMedicationReminder(medicationId: string, isEnabled: boolean): Promise<void>;
  setSampleSchedule(sampleSchedule: SampleSchedule | null): Promise<void>;
};

/** Enabling a reminder asks for permission, and is saved whatever the answer. */
export function useReminderSettings(): ReminderSettingsEditor {
  const { reminders } = usePlatformServices();
  const key = getReminderSettingsKey(useCurrentProfile().id);
  const [settings, saveSettings] = useLocalSetting(key, DEFAULT_REMINDER_SETTINGS);

  return {
    ...settings,
    async setMedicationReminder(medicationId, isEnabled) {
      if (isEnabled) await reminders.requestPermission();
      const otherIds = settings.medicationIds.filter((id) => id !== medicationId);
      const medicationIds = isEnabled ? [...otherIds, medicationId] : otherIds;
      await saveSettings({ ...settings, medicationIds });
    },
    async setSampleSchedule(sampleSchedule) {
      if (sampleSchedule) await reminders.requestPermission();
      await saveSettings({ ...settings, sampleSchedule });
    },
  };
}
