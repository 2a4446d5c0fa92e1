import { AppState } from 'react-native';
import type { User } from '../../api/apiTypes';
import type { Reminders } from '../../platform/reminders/Reminders';
import { createCoalescedTask } from '../data/coalescedTask';
import type { Account } from '../session/account';
import type { DataClient } from '../session/sessionTypes';
import { readReminderSchedule } from './readReminderSchedule';
import { buildSignedOutSchedule } from './reminderNotifications';
import { useReminderStatusStore } from './reminderStatusStore';

/** The phone reports no time zone change to JavaScript, so an open app checks at this interval. */
const CHECK_INTERVAL_MS = 60_000;

/** Returns a function that makes the notifications match the session's data. It never rejects. */
export function createRescheduleTask(
  client: DataClient,
  reminders: Reminders,
): () => Promise<void> {
  let appliedFingerprint: string | null = null;
  let hasPendingReminders = false;

  async function applySchedule(account: Account, user: User): Promise<void> {
    const permission = await reminders.getPermission();
    useReminderStatusStore.setState({ permission });

    const schedule = await readReminderSchedule(account, user, new Date());
    const fingerprint = JSON.stringify([schedule, permission]);
    if (fingerprint !== appliedFingerprint) await reminders.replaceSchedule(schedule);
    appliedFingerprint = fingerprint;
    hasPendingReminders = schedule.notifications.length > 0;
  }

  // A background run can find the session expired, which would end the reminders unnoticed.
  async function clearSchedule(isSessionExpired: boolean): Promise<void> {
    const shouldNotify = isSessionExpired && hasPendingReminders;
    appliedFingerprint = null;
    await reminders.replaceSchedule(buildSignedOutSchedule({ shouldNotify, now: new Date() }));
    hasPendingReminders = false;
  }

  // Runs are serialized, so a sign-out's cancellation follows any scheduling that is in progress.
  return createCoalescedTask(async () => {
    const session = client.sessionStore.getState();
    try {
      if (session.status === 'signedIn') await applySchedule(session.account, session.user);
      if (session.status === 'signedOut') await clearSchedule(session.reason === 'expired');
      useReminderStatusStore.setState({ hasFailed: false });
    } catch {
      appliedFingerprint = null;
      useReminderStatusStore.setState({ hasFailed: true });
    }
  });
}

function subscribeToAccount({ records, state }: Account, onChange: () => void): () => void {
  const unsubscribeFromRecords = records.subscribe(({ collections }) => {
    if (collections.some((name) => name === 'medications' || name === 'dose-entries')) onChange();
  });
  const unsubscribeFromState = state.subscribe((current, previous) => {
    if (current.settings !== previous.settings || current.profiles !== previous.profiles)
      onChange();
  });
  return () => {
    unsubscribeFromRecords();
    unsubscribeFromState();
  };
}

/** Reschedules after every edit, pull, foreground and session change. Returns its stop function. */
export function startReminderScheduler(client: DataClient, reminders: Reminders): () => void {
  const reschedule = createRescheduleTask(client, reminders);
  let unsubscribeFromAccount: (() => void) | null = null;

  function handleSessionChange(): void {
    const session = client.sessionStore.getState();
    unsubscribeFromAccount?.();
    unsubscribeFromAccount =
      session.status === 'signedIn' ? subscribeToAccount(session.account, reschedule) : null;
    void reschedule();
  }

  const unsubscribeFromSession = client.sessionStore.subscribe(handleSessionChange);
  const appStateSubscription = AppState.addEventListener('change', reschedule);
  const timer = setInterval(reschedule, CHECK_INTERVAL_MS);
  handleSessionChange();

  return () => {
    unsubscribeFromSession();
    unsubscribeFromAccount?.();
    appStateSubscription.remove();
    clearInterval(timer);
  };
}
