import type { Member } from '../../storage/recordTypes';
import { useAccountState } from '../session/useAccountState';
import { useProfileId } from './useProfileId';

const NO_MEMBERS: Member[] = [];

/** Returns the active profile's members as of the last pull; before the first, none. */
export function useMembers(): Member[] {
  const profileId = useProfileId();
  return useAccountState((state) => state.profileStates[profileId]?.members ?? NO_MEMBERS);
}
