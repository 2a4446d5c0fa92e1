import { useMemo } from 'react';

import {
  discardUnsentItem,
  listUnsentItems,
  retryUnsentItem,
  type UnsentItem,
} from '../../storage/unsentItems';
import { createLiveQuery } from '../data/liveQuery';
import type { LocalQuery } from '../data/localQuery';
import { useLiveQuery } from '../data/useLiveQuery';
import { useAccount } from '../session/useAccount';

type UnsentItemActions = {
  /** Discarding a profile that never reached the server discards its records too. */
  discardItem(item: UnsentItem): Promise<void>;
  retryItem(item: UnsentItem): Promise<void>;
  /** Removes a lost profile's notice, and discards its unsent items. */
  dismissLostProfile(profileId: string): Promise<void>;
};

/** Lists the pending and failed items of all profiles, oldest first. */
export function useUnsentItems(): LocalQuery<UnsentItem[]> & UnsentItemActions {
  const { database, profiles, state } = useAccount();
  const liveQuery = useMemo(
    () =>
      createLiveQuery(
        database,
        () => true,
        () => listUnsentItems(database),
      ),
    [database],
  );

  function isProfileCreation({ collection, id }: UnsentItem): boolean {
    const profile = state.getState().profiles.find((candidate) => candidate.id === id);
    return collection === 'profiles' && profile?.version === 0;
  }

  return {
    ...useLiveQuery(liveQuery),
    discardItem: (item) =>
      isProfileCreation(item) ? profiles.eraseProfile(item.id) : discardUnsentItem(database, item),
    retryItem: (item) => retryUnsentItem(database, item),
    dismissLostProfile: profiles.eraseProfile,
  };
}
