import notifee, { EventType, type Event, type Notification } from '@notifee/react-native';
import { Platform } from 'react-native';

import type { ReminderPressListener, Reminders } from './Reminders';

/** Call at module scope: Notifee needs its background handler before React mounts. */
export function observeNotifeePresses(): Reminders['subscribeToPresses'] {
  let currentListener: ReminderPressListener | null = null;
  let undeliveredId: string | null = null;

  function deliverPress(notification: Pick<Notification, 'id'> | undefined): void {
    if (notification?.id === undefined) return;
    if (currentListener) currentListener(notification.id);
    else undeliveredId = notification.id;
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) deliverPress(detail.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async (event) => handleEvent(event));

  return (listener) => {
    currentListener = listener;
    if (undeliveredId !== null) listener(undeliveredId);
    undeliveredId = null;

    // iOS reports the press that launched the app as an ordinary event.
    if (Platform.OS === 'android') {
      void notifee.getInitialNotification().then((initial) => deliverPress(initial?.notification));
    }
    return () => {
      currentListener = null;
    };
  };
}
