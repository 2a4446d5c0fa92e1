import type {
  PlannedReminder,
  ReminderPlan,
  ReminderTarget,
} from '../../../domain/medications/reminderPlan.ts';
import { formatLocalTime } from '../../i18n/formatDate';
import { translate } from '../../i18n/translate';
import type { ReminderNotification, ReminderSchedule } from '../../platform/reminders/Reminders';

const SIGN_IN_NOTICE_ID = 'signInNotice';

type ReminderProfile = { id: string; name: string; isOwn: boolean };

/** The id holds the whole target, so that a press needs no other state, even after a restart. */
function toNotificationId({ kind, profileId, date, time }: ReminderTarget): string {
  return [kind, profileId, date, time].join('/');
}

export function parseNotificationId(notificationId: string): ReminderTarget | null {
  const [kind, profileId, date, time] = notificationId.split('/');
  const isKnownKind = kind === 'dose' || kind === 'bloodSample';
  return isKnownKind && profileId && date && time ? { kind, profileId, date, time } : null;
}

/** The text shows on the lock screen, so it names no medication. */
function buildNotification(
  reminder: PlannedReminder,
  profile: ReminderProfile,
): ReminderNotification {
  const { kind, time, fireAt, isLast } = reminder;
  const bodyKey = profile.isOwn ? 'ownBody' : 'body';
  const body = translate(`reminders.notification.${kind}.${bodyKey}`, {
    name: profile.name,
    time: formatLocalTime(time),
  });
  return {
    id: toNotificationId(reminder),
    title: translate(`reminders.notification.${kind}.title`),
    body: isLast ? `${body} ${translate('reminders.notification.last')}` : body,
    fireAt,
  };
}

export function buildReminderSchedule(
  plan: ReminderPlan,
  profiles: readonly ReminderProfile[],
): ReminderSchedule {
  return {
    notifications: plan.upcoming.flatMap((reminder) => {
      const profile = profiles.find(({ id }) => id === reminder.profileId);
      return profile ? buildNotification(reminder, profile) : [];
    }),
    retainedIds: plan.overdue.map(toNotificationId),
    channelName: translate('reminders.channelName'),
  };
}

/** Holds no reminder. The notice is retained, so that a later background run does not dismiss it. */
export function buildSignedOutSchedule(options: {
  shouldNotify: boolean;
  now: Date;
}): ReminderSchedule {
  const notice = {
    id: SIGN_IN_NOTICE_ID,
    title: translate('reminders.notification.signIn.title'),
    body: translate('reminders.notification.signIn.body'),
    fireAt: options.now.toISOString(),
  };
  return {
    notifications: options.shouldNotify ? [notice] : [],
    retainedIds: [SIGN_IN_NOTICE_ID],
    channelName: translate('reminders.channelName'),
  };
}
