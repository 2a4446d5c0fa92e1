import type { ReactElement } from 'react';
import { Banner } from '../../../components/Banner';
import { translate } from '../../../i18n/translate';
import { usePlatformServices } from '../../../platform/PlatformServices';
import { useReminderStatusStore } from '../../../services/reminders/reminderStatusStore';

/** Explains why reminders may not arrive. Mount it only where a reminder is enabled. */
export function ReminderStatusBanner(): ReactElement | null {
  const { reminders } = usePlatformServices();
  const { permission, hasFailed } = useReminderStatusStore();
  const label = translate('common.openSettings');

  if (permission?.canNotify === false) {
    return (
      <Banner
        icon="notifications-off-outline"
        title={translate('reminders.deniedTitle')}
        message={translate('reminders.deniedMessage')}
        action={{ label, onPress: reminders.openNotificationSettings }}
      />
    );
  }
  if (hasFailed) {
    return (
      <Banner
        tone="error"
        title={translate('reminders.failedTitle')}
        message={translate('reminders.failedMessage')}
      />
    );
  }
  if (permission?.canUseExactAlarms === false) {
    return (
      <Banner
        icon="alarm-outline"
        title={translate('reminders.inexactTitle')}
        message={translate('reminders.inexactMessage')}
        action={{ label, onPress: reminders.openExactAlarmSettings }}
      />
    );
  }
  return null;
}
