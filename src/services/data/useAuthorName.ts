import { useCallback } from 'react';

import { useAccount } from '../session/useAccount';
import { useAccountState } from '../session/useAccountState';
import { useProfileId } from './useProfileId';

/** Returns a lookup that gives null for the signed-in user and for a deleted account. */
export function useAuthorName(): (authorUserId: string | null) => string | null {
  const { userId } = useAccount();
  const profileId = useProfileId();
  const authors = useAccountState((state) => state.profileStates[profileId]?.authors);

  return useCallback(
    (authorUserId) => {
      if (authorUserId === userId) return null;
      return authors?.find((author) => author.userId === authorUserId)?.name ?? null;
    },
    [authors, userId],
  );
}
