import type { Instant } from '../../../domain/dates/dateTypes';

export type ReminderPermission = {
  canNotify: boolean;
  /** False on Android until "Alarms & reminders" is allowed; notifications may then be late. */
  canUseExactAlarms: boolean;
};

export type ReminderNotification = {
  id: string;
  title: string;
  body: string;
  fireAt: Instant;
};

export type ReminderSchedule = {
  notifications: readonly ReminderNotification[];
  /** The overdue notifications that stay, displayed or delayed. Any other one is dismissed. */
  retainedIds: readonly string[];
  /** The name of the channel in Android's notification settings. */
  channelName: string;
};

export type ReminderPressListener = (notificationId: string) => void;

export type Reminders = {
  getPermission(): Promise<ReminderPermission>;
  /** Shows the system prompt, unless the user has already answered it. */
  requestPermission(): Promise<void>;
  openNotificationSettings(): Promise<void>;
  openExactAlarmSettings(): Promise<void>;
  /** Replaces every pending notification that is not in `retainedIds`. */
  replaceSchedule(schedule: ReminderSchedule): Promise<void>;
  /** Also delivers the press that launched the app. Returns the function that unsubscribes. */
  subscribeToPresses(listener: ReminderPressListener): () => void;
};
