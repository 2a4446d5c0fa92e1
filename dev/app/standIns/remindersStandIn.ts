import { showToast } from '../../../src/components/overlays/toastStore';
import type {
  ReminderNotification,
  ReminderPressListener,
  Reminders,
} from '../../../src/platform/reminders/Reminders';
import { defineDevAction, defineDevSwitch } from '../devPanel/devControls';

/** Keeps the schedule in memory. The dev panel delivers the next notification as a toast. */
export function createRemindersStandIn(): Reminders {
  const isDenied = defineDevSwitch('Notifications denied');
  const areExactAlarmsDenied = defineDevSwitch('Exact alarms denied');
  const isSchedulingFailing = defineDevSwitch('Reminder scheduling fails');
  let pendingNotifications: readonly ReminderNotification[] = [];
  let pressListener: ReminderPressListener | null = null;

  defineDevAction('Deliver next reminder', () => {
    const [notification] = pendingNotifications;
    if (!notification) return showToast({ message: 'No reminder is scheduled' });
    showToast({
      message: `${notification.title}: ${notification.body}`,
      action: { label: 'Open', onPress: () => pressListener?.(notification.id) },
    });
  });

  async function openSettings(): Promise<void> {
    showToast({ message: 'On a phone, this opens its settings' });
  }

  return {
    getPermission: async () => ({
      canNotify: !isDenied.getValue(),
      canUseExactAlarms: !areExactAlarmsDenied.getValue(),
    }),
    requestPermission: async () => undefined,
    openNotificationSettings: openSettings,
    openExactAlarmSettings: openSettings,
    replaceSchedule: async ({ notifications }) => {
      if (isSchedulingFailing.getValue()) throw new Error('Simulated scheduling failure');
      pendingNotifications = notifications;
    },
    subscribeToPresses: (listener) => {
      pressListener = listener;
      return () => {
        pressListener = null;
      };
    },
  };
}
