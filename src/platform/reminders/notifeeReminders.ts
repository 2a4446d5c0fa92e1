import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidVisibility,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import { observeNotifeePresses } from './notifeePresses';
import type {
  ReminderNotification,
  ReminderPermission,
  Reminders,
  ReminderSchedule,
} from './Reminders';

const CHANNEL_ID = 'reminders';

/** Expo generates this resource from `android.adaptiveIcon.monochromeImage`. */
const ANDROID_SMALL_ICON = 'ic_launcher_monochrome';

/** Notifee throws for a timestamp that is not in the future, and truncates it to seconds on iOS. */
const MINIMUM_LEAD_TIME_MS = 3000;

async function getPermission(): Promise<ReminderPermission> {
  const { authorizationStatus, android } = await notifee.getNotificationSettings();
  const isAuthorized = authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  return {
    canNotify: isAuthorized && !(await notifee.isChannelBlocked(CHANNEL_ID)),
    canUseExactAlarms: android.alarm !== AndroidNotificationSetting.DISABLED,
  };
}

async function createTrigger(
  { id, title, body, fireAt }: ReminderNotification,
  alarmType: AlarmType,
): Promise<void> {
  await notifee.createTriggerNotification(
    {
      id,
      title,
      body,
      android: {
        channelId: CHANNEL_ID,
        category: AndroidCategory.REMINDER,
        smallIcon: ANDROID_SMALL_ICON,
        visibility: AndroidVisibility.PRIVATE,
        showTimestamp: true,
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default', interruptionLevel: 'timeSensitive' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: Math.max(Date.parse(fireAt), Date.now() + MINIMUM_LEAD_TIME_MS),
      alarmManager: { type: alarmType },
    },
  );
}

async function cancelObsoleteNotifications(schedule: ReminderSchedule): Promise<void> {
  // An inexact Android alarm can still be pending after its time, so an overdue trigger is kept.
  const validIds = [...schedule.notifications.map(({ id }) => id), ...schedule.retainedIds];
  for (const id of await notifee.getTriggerNotificationIds()) {
    if (!validIds.includes(id)) await notifee.cancelTriggerNotification(id);
  }
  for (const { notification } of await notifee.getDisplayedNotifications()) {
    const { id } = notification;
    if (id && !schedule.retainedIds.includes(id)) await notifee.cancelDisplayedNotification(id);
  }
}

async function replaceSchedule(schedule: ReminderSchedule): Promise<void> {
  // Cancels first, so that the pending count never passes the limit of iOS.
  await cancelObsoleteNotifications(schedule);
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: schedule.channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });

  // Android does not set an exact alarm without the permission.
  const { canUseExactAlarms } = await getPermission();
  const alarmType = canUseExactAlarms
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  // A trigger replaces the pending one that has the same id.
  for (const notification of schedule.notifications) await createTrigger(notification, alarmType);
}

export function createNotifeeReminders(): Reminders {
  return {
    getPermission,
    requestPermission: async () => {
      await notifee.requestPermission({ alert: true, sound: true, badge: false });
    },
    // Notifee's own function does nothing on iOS.
    openNotificationSettings: () =>
      Platform.OS === 'ios' ? Linking.openSettings() : notifee.openNotificationSettings(),
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    replaceSchedule,
    subscribeToPresses: observeNotifeePresses(),
  };
}
