import { useEffect } from 'react';
import type { Reminders } from '../../platform/reminders/Reminders';
import type { DataClient } from '../session/sessionTypes';
import { openReminderTarget } from './openReminderTarget';
import { startReminderScheduler } from './reminderScheduler';

/** Keeps the notifications current and handles presses on them. Call once, at the app's root. */
export function useReminderService(client: DataClient, reminders: Reminders): void {
  useEffect(() => startReminderScheduler(client, reminders), [client, reminders]);
  useEffect(
    () => reminders.subscribeToPresses((id) => void openReminderTarget(client, id)),
    [client, reminders],
  );
}
