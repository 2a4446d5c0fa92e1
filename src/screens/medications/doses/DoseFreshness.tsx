import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { formatTimestamp } from '../../../i18n/formatDate';
import { translate } from '../../../i18n/translate';
import { useMembers } from '../../../services/data/useMembers';
import { useSyncStatus } from '../../../services/sync/useSyncStatus';

/** Says how recent the other members' doses are, since a missing one could be given twice. */
export function DoseFreshness(): ReactElement | null {
  const { isOnline, error, lastSyncedAt, hasCompletedFirstPull } = useSyncStatus();
  const isShared = useMembers().length > 1;
  const time = isShared && lastSyncedAt && formatTimestamp(lastSyncedAt);

  if (!hasCompletedFirstPull) {
    return (
      <AppText variant="secondaryStrong" color="blue">
        {translate('medications.doses.neverSyncedMessage')}
      </AppText>
    );
  }
  if (!time) return null;

  return isOnline && !error ? (
    <AppText variant="caption">{translate('medications.doses.updated', { time })}</AppText>
  ) : (
    <AppText variant="secondaryStrong" color="blue">
      {translate('medications.doses.staleMessage', { time })}
    </AppText>
  );
}
