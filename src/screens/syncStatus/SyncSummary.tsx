import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { formatTimestamp } from '../../i18n/formatDate';
import { joinDetails } from '../../i18n/joinDetails';
import { translate } from '../../i18n/translate';
import type { SyncStatus } from '../../services/sync/syncStatus';
import { describeUnsentCount } from './describeUnsentItem';

export function SyncSummary({ status }: { status: SyncStatus }): ReactElement {
  const { isOnline, isSyncing, lastSyncedAt, pendingCount, failedCount, error } = status;
  const onlineIcon =
    pendingCount + failedCount === 0 ? 'cloud-done-outline' : 'cloud-upload-outline';

  return (
    <>
      <EmptyState
        icon={isOnline ? onlineIcon : 'cloud-offline-outline'}
        tone="blue"
        title={describeUnsentCount(status)}
        message={joinDetails(
          !isOnline && translate('sync.status.offline'),
          isOnline && isSyncing && translate('sync.status.syncing'),
          lastSyncedAt &&
            translate('sync.status.lastSynced', { time: formatTimestamp(lastSyncedAt) }),
        )}
      />
      {isOnline && error && (
        <Banner tone="error" message={translate(`sync.banner.errors.${error}`)} />
      )}
    </>
  );
}
