import type { SampleSchedule } from '../../../domain/medications/reminderPlan.ts';

/** One profile's reminders on this phone. They are not synced, so each member chooses their own. */
export type ReminderSettings = { medicationIds: string[]; sampleSchedule: SampleSchedule | null };

export const DEFAULT_REMINDER_SETTINGS: ReminderSettings = {
  medicationIds: [],
  sampleSchedule: null,
};

export function getReminderSettingsKey(profileId: string): string {
  return `reminders/${profileId}`;
}
