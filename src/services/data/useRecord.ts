import { useMemo } from 'react';

import type { CollectionName } from '../../../domain/records/collections.ts';
import type { LocalRecord } from '../../storage/recordTypes';
import { useAccount } from '../session/useAccount';
import { createLiveQuery, isCollectionChange } from './liveQuery';
import type { LocalQuery } from './localQuery';
import { useLiveQuery } from './useLiveQuery';
import { useProfileId } from './useProfileId';

const NO_RECORD_QUERY = { status: 'ready', data: null } as const;

/** Reads a record of the active profile. The data is null without `id`, or if there is no record. */
export function useRecord<Name extends CollectionName>(
  collection: Name,
  id: string | undefined,
): LocalQuery<LocalRecord<Name> | null> {
  const { database, records } = useAccount();
  const profileId = useProfileId();

  const liveQuery = useMemo(
    () =>
      createLiveQuery(
        database,
        (change) => isCollectionChange(change, profileId, [collection]),
        async () => (id === undefined ? null : records.getRecord(profileId, collection, id)),
      ),
    [database, records, profileId, collection, id],
  );
  const query = useLiveQuery(liveQuery);
  return id === undefined ? NO_RECORD_QUERY : query;
}
