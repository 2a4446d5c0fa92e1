import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { formatTimestamp } from '../../../i18n/formatDate';
import { translate } from '../../../i18n/translate';
import { useMembers } from '../../../services/data/useMembers';
import { useSyncStatus } from '../../../services/sync/useSyncStatus';

/** Says how recent the other members' doses are, since a missing one could be given twice. */
export function DoseFreshness(): ReactElement | null {
  const { isOnline, error, lastSyncedAt, hasCompletedFirstPull } = useSyncStatus();
  const isShared = useMembers().length > 1;

  if (!hasCompletedFirstPull) {
    return <Banner message={translate('medications.doses.neverSyncedMessage')} />;
  }
  if (!isShared || lastSyncedAt === null) return null;

  const time = formatTimestamp(lastSyncedAt);
  if (isOnline && !error) {
    return (
      <AppText variant="caption" align="center">
        {translate('medications.doses.updated', { time })}
      </AppText>
    );
  }
  return (
    <Banner
      icon="time-outline"
      title={translate('medications.doses.staleTitle')}
      message={translate('medications.doses.staleMessage', { time })}
    />
  );
}
