import type { ReactElement } from 'react';
import { translate } from '../i18n/translate';
import { Badge } from './Badge';

type SyncBadgeProps = { syncState: 'synced' | 'pending' | 'failed' };

export function SyncBadge({ syncState }: SyncBadgeProps): ReactElement | null {
  if (syncState === 'synced') return null;
  return syncState === 'pending' ? (
    <Badge label={translate('common.pending')} tone="blue" icon="sync-outline" />
  ) : (
    <Badge label={translate('common.syncFailed')} tone="error" icon="alert-circle-outline" />
  );
}
