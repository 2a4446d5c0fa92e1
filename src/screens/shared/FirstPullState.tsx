import type { ReactElement } from 'react';
import { OfflineState } from '../../components/OfflineState';
import { SkeletonCard } from '../../components/SkeletonCard';
import { translate } from '../../i18n/translate';
import { useCurrentProfile } from '../../services/data/useCurrentProfile';
import { useIsOnline } from '../../services/sync/useIsOnline';
import { SyncBanner } from './SyncBanner';

/** Replaces content that needs the profile's first pull. Offline, nothing is loading. */
export function FirstPullState(): ReactElement {
  const { name } = useCurrentProfile();
  if (!useIsOnline()) return <OfflineState message={translate('sync.needsFirstPull', { name })} />;
  return (
    <>
      <SyncBanner />
      <SkeletonCard />
    </>
  );
}
