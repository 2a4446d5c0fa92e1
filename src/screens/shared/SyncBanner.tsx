import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { translate } from '../../i18n/translate';
import { useActiveProfile } from '../../services/data/useActiveProfile';
import { useSyncStatus } from '../../services/sync/useSyncStatus';

/** Shows the most pressing reason why this phone may differ from the care team's, if any. */
export function SyncBanner(): ReactElement | null {
  const navigation = useNavigation();
  const profile = useActiveProfile();
  const status = useSyncStatus();
  const [lostProfile] = status.lostProfiles;
  const reviewAction = {
    label: translate('sync.banner.review'),
    onPress: () => navigation.navigate('SyncStatus'),
  };

  if (status.failedCount > 0) {
    const message = translate('sync.banner.failed', { count: status.failedCount });
    return <Banner tone="error" message={message} action={reviewAction} />;
  }
  if (lostProfile) {
    const message = translate('sync.banner.lostProfile', { name: lostProfile.name });
    return <Banner message={message} action={reviewAction} />;
  }
  if (profile && !status.hasCompletedFirstPull && !status.error) {
    return (
      <Banner
        icon="cloud-download-outline"
        title={status.isOnline ? undefined : translate('sync.banner.offline')}
        message={translate('sync.banner.firstPull', { name: profile.name })}
      />
    );
  }
  if (!status.isOnline) {
    const message =
      status.pendingCount > 0
        ? translate('sync.banner.offlinePending', { count: status.pendingCount })
        : translate('sync.banner.offlineIdle');
    return (
      <Banner
        icon="cloud-offline-outline"
        title={translate('sync.banner.offline')}
        message={message}
      />
    );
  }
  if (!status.error) return null;
  return (
    <Banner
      tone="error"
      message={translate(`sync.banner.errors.${status.error}`)}
      action={{ label: translate('common.retry'), onPress: status.syncNow }}
    />
  );
}
