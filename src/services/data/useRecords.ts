import { useMemo } from 'react';

import type { CollectionName } from '../../../domain/records/collections.ts';
import type { LocalRecord, RecordQuery } from '../../storage/recordTypes';
import { useAccount } from '../session/useAccount';
import { createLiveQuery, isCollectionChange } from './liveQuery';
import type { LocalQuery } from './localQuery';
import { useLiveQuery } from './useLiveQuery';
import { useProfileId } from './useProfileId';

/** Lists records of the active profile, or of `query.profileId`. */
export function useRecords<Name extends CollectionName>(
  collection: Name,
  query: RecordQuery & { profileId?: string } = {},
): LocalQuery<LocalRecord<Name>[]> {
  const { database, records } = useAccount();
  const profileId = useProfileId(query.profileId);
  const { from, to, order, limit } = query;

  const liveQuery = useMemo(
    () =>
      createLiveQuery(
        database,
        (change) => isCollectionChange(change, profileId, [collection]),
        () => records.listRecords(profileId, collection, { from, to, order, limit }),
      ),
    [database, records, profileId, collection, from, to, order, limit],
  );
  return useLiveQuery(liveQuery);
}
