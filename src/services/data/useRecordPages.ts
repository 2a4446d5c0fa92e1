import { useMemo } from 'react';

import type { CollectionName } from '../../../domain/records/collections.ts';
import { useAccount } from '../session/useAccount';
import type { LocalQuery } from './localQuery';
import { createPagedQuery, type LoadedPages } from './pagedQuery';
import { useLiveQuery } from './useLiveQuery';
import { useProfileId } from './useProfileId';

/** Lists the active profile's records of several collections together, newest first. */
export function useRecordPages<Name extends CollectionName>(
  collections: readonly Name[],
): LocalQuery<LoadedPages<Name>> & { loadMore(): void } {
  const account = useAccount();
  const profileId = useProfileId();
  // Compared by value, so that callers need not memoize the array.
  const collectionsJson = JSON.stringify(collections);

  const pagedQuery = useMemo(
    () => createPagedQuery<Name>(account, profileId, JSON.parse(collectionsJson)),
    [account, profileId, collectionsJson],
  );
  return { ...useLiveQuery(pagedQuery), loadMore: pagedQuery.loadMore };
}
