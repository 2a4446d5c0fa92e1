import type { Reminders } from '../../platform/reminders/Reminders';
import type { DataClient } from '../session/sessionTypes';
import { createRescheduleTask } from './reminderScheduler';

/** For a background run: extends the schedule, and applies other members' doses and edits to it. */
export async function refreshReminders(client: DataClient, reminders: Reminders): Promise<void> {
  const account = await client.getAccount();
  const reschedule = createRescheduleTask(client, reminders);

  // The system may end the run during a slow sync, so the schedule is extended first.
  await reschedule();
  await account?.sync.syncNow();
  await reschedule();
}
