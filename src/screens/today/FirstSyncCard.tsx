import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { OfflineState } from '../../components/OfflineState';
import { useColors } from '../../design/theme';
import { translate } from '../../i18n/translate';
import { useCurrentProfile } from '../../services/data/useCurrentProfile';
import { useSyncStatus } from '../../services/sync/useSyncStatus';

/** Replaces the totals while the phone may hold only part of the profile's entries. */
export function FirstSyncCard(): ReactElement {
  const colors = useColors();
  const { name } = useCurrentProfile();
  const { isOnline, error, syncNow } = useSyncStatus();

  if (isOnline && !error) {
    return (
      <EmptyState
        icon="cloud-download-outline"
        tone="blue"
        title={translate('today.firstSync.title', { name })}
        message={translate('today.firstSync.message')}
      >
        <ActivityIndicator color={colors.blue} aria-label={translate('common.loading')} />
      </EmptyState>
    );
  }
  return (
    <OfflineState
      title={translate('today.firstSync.interruptedTitle', { name })}
      message={translate(
        isOnline && error ? `sync.banner.errors.${error}` : 'today.firstSync.offlineMessage',
      )}
      onRetry={syncNow}
    />
  );
}
