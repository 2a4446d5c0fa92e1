import { addDays, toLocalDate } from '../../../domain/dates/localDate.ts';
import {
  planReminders,
  type ProfileReminderSource,
} from '../../../domain/medications/reminderPlan.ts';
import type { User } from '../../api/apiTypes';
import type { ReminderSchedule } from '../../platform/reminders/Reminders';
import { isPatient } from '../data/isPatient';
import type { Account } from '../session/account';
import { buildReminderSchedule } from './reminderNotifications';
import { getReminderSettingsKey, type ReminderSettings } from './reminderSettings';

async function readSource(
  { state, records }: Account,
  profileId: string,
  now: Date,
): Promise<ProfileReminderSource[]> {
  const settings = state.getState().settings[getReminderSettingsKey(profileId)];
  if (!settings) return [];

  const { medicationIds, sampleSchedule } = settings as ReminderSettings;
  const [allMedications, doseEntries] = await Promise.all([
    records.listRecords(profileId, 'medications'),
    records.listRecords(profileId, 'dose-entries', { from: addDays(toLocalDate(now), -1) }),
  ]);
  const medications = allMedications.filter(({ id }) => medicationIds.includes(id));
  return [{ profileId, medications, doseEntries, sampleSchedule }];
}

/** Returns the notifications for all of the account's profiles, from this phone's database. */
export async function readReminderSchedule(
  account: Account,
  user: User,
  now: Date,
): Promise<ReminderSchedule> {
  const { profiles } = account.state.getState();
  const sources = await Promise.all(profiles.map(({ id }) => readSource(account, id, now)));
  return buildReminderSchedule(
    planReminders(sources.flat(), now),
    profiles.map((profile) => ({ ...profile, isOwn: isPatient(user, profile) })),
  );
}
