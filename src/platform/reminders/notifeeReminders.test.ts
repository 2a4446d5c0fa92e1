import notifee, { AlarmType, EventType } from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import { createNotifeeReminders } from './notifeeReminders';

// Notifee's own validators run, against a mock of its native module.
jest.mock('@notifee/react-native', () => {
  jest.requireActual('react-native').NativeModules.NotifeeApiModule = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createTriggerNotification: async () => undefined,
    cancelTriggerNotification: async () => undefined,
    cancelDisplayedNotification: async () => undefined,
    getTriggerNotificationIds: async () => [],
    getDisplayedNotifications: async () => [],
  };
  const library = jest.requireActual('@notifee/react-native');
  for (const [name, member] of Object.entries(library.default)) {
    if (typeof member === 'function') jest.spyOn(library.default, name);
  }
  return library;
});

const FIRE_AT = '2100-01-01T08:00:00.000Z';

function buildSchedule(overrides = {}) {
  const notifications = [{ id: 'next', title: 'Title', body: 'Body', fireAt: FIRE_AT }];
  return { notifications, retainedIds: [], channelName: 'Reminders', ...overrides };
}

function setSettings({ authorizationStatus = 1, alarm = 1, isChannelBlocked = false } = {}) {
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus, android: { alarm } });
  notifee.isChannelBlocked.mockResolvedValue(isChannelBlocked);
}

function emitEvent(registerHandler, type = EventType.PRESS) {
  return registerHandler.mock.lastCall[0]({ type, detail: { notification: { id: 'pressed' } } });
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  setSettings();
});

describe('getPermission', () => {
  it.each([
    [{}, { canNotify: true, canUseExactAlarms: true }],
    [{ authorizationStatus: -1 }, { canNotify: false }],
    [{ authorizationStatus: 0 }, { canNotify: false }],
    [{ isChannelBlocked: true }, { canNotify: false }],
    [{ alarm: 0 }, { canUseExactAlarms: false }],
    [{ alarm: -1 }, { canUseExactAlarms: true }],
  ])('maps the settings %j to %j', async (settings, expected) => {
    setSettings(settings);

    expect(await createNotifeeReminders().getPermission()).toMatchObject(expected);
  });
});

describe('replaceSchedule', () => {
  it('creates a pressable trigger on the channel that it creates', async () => {
    await createNotifeeReminders().replaceSchedule(buildSchedule());

    const [notification, trigger] = notifee.createTriggerNotification.mock.lastCall;
    expect(notification.android).toMatchObject({
      channelId: notifee.createChannel.mock.lastCall[0].id,
      pressAction: { id: 'default' },
    });
    expect(trigger.timestamp).toBe(Date.parse(FIRE_AT));
  });

  it.each([
    [1, AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE],
    [0, AlarmType.SET_AND_ALLOW_WHILE_IDLE],
  ])('selects the alarm type for the alarm setting %i', async (alarm, expectedType) => {
    setSettings({ alarm });

    await createNotifeeReminders().replaceSchedule(buildSchedule());

    expect(notifee.createTriggerNotification.mock.lastCall[1].alarmManager.type).toBe(expectedType);
  });

  it('moves a time that has just passed into the future', async () => {
    const startTime = Date.now();
    const fireAt = new Date(startTime - 5).toISOString();
    const notifications = [{ id: 'late', title: 'Title', body: 'Body', fireAt }];

    await createNotifeeReminders().replaceSchedule(buildSchedule({ notifications }));

    expect(notifee.createTriggerNotification.mock.lastCall[1].timestamp).toBeGreaterThan(startTime);
  });

  it('cancels only the pending notifications that left the schedule', async () => {
    notifee.getTriggerNotificationIds.mockResolvedValueOnce(['next', 'obsolete']);

    await createNotifeeReminders().replaceSchedule(buildSchedule());

    expect(notifee.cancelTriggerNotification.mock.calls).toEqual([['obsolete']]);
  });

  it('keeps an overdue trigger that the system has delayed', async () => {
    notifee.getTriggerNotificationIds.mockResolvedValueOnce(['overdue']);

    await createNotifeeReminders().replaceSchedule(buildSchedule({ retainedIds: ['overdue'] }));

    expect(notifee.cancelTriggerNotification).not.toHaveBeenCalled();
  });

  it('dismisses only the displayed notifications that are not retained', async () => {
    notifee.getDisplayedNotifications.mockResolvedValueOnce([
      { notification: { id: 'overdue' } },
      { notification: { id: 'given' } },
    ]);

    await createNotifeeReminders().replaceSchedule(buildSchedule({ retainedIds: ['overdue'] }));

    expect(notifee.cancelDisplayedNotification.mock.calls).toEqual([['given']]);
  });
});

describe('openNotificationSettings', () => {
  it("opens the app's settings on iOS", async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();

    await createNotifeeReminders().openNotificationSettings();

    expect(openSettings).toHaveBeenCalled();
  });

  it('opens the notification settings on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await createNotifeeReminders().openNotificationSettings();

    expect(notifee.openNotificationSettings).toHaveBeenCalled();
  });
});

describe('subscribeToPresses', () => {
  it.each(['onForegroundEvent', 'onBackgroundEvent'])('delivers a press from %s', async (name) => {
    const listener = jest.fn();
    createNotifeeReminders().subscribeToPresses(listener);

    await emitEvent(notifee[name]);

    expect(listener.mock.calls).toEqual([['pressed']]);
  });

  it('ignores a dismissal', () => {
    const listener = jest.fn();
    createNotifeeReminders().subscribeToPresses(listener);

    emitEvent(notifee.onForegroundEvent, EventType.DISMISSED);

    expect(listener).not.toHaveBeenCalled();
  });

  it('delivers a press that preceded the subscription, once', async () => {
    const listener = jest.fn();
    const reminders = createNotifeeReminders();
    await emitEvent(notifee.onBackgroundEvent);

    reminders.subscribeToPresses(listener)();
    reminders.subscribeToPresses(listener);

    expect(listener.mock.calls).toEqual([['pressed']]);
  });

  it('delivers the notification that launched the app on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    notifee.getInitialNotification.mockResolvedValueOnce({ notification: { id: 'initial' } });

    const notificationId = await new Promise(createNotifeeReminders().subscribeToPresses);

    expect(notificationId).toBe('initial');
  });
});
