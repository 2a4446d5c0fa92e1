import { requestNavigation } from '../../state/navigationRequestStore';
import type { DataClient } from '../session/sessionTypes';
import { parseNotificationId } from './reminderNotifications';

/** Switches to the notification's profile, and opens its dose or its blood-sample reminder. */
export async function openReminderTarget(
  client: DataClient,
  notificationId: string,
): Promise<void> {
  const target = parseNotificationId(notificationId);
  const account = await client.getAccount();
  if (!target || !account) return;

  const { kind, profileId, date, time } = target;
  if (!account.state.getState().profiles.some(({ id }) => id === profileId)) return;

  requestNavigation(
    kind === 'dose'
      ? { profileId, name: 'Doses', params: { date, time } }
      : { profileId, name: 'BloodSampleReminder', params: undefined },
  );
  await account.profiles.selectProfile(profileId);
}
