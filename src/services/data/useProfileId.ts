import { useAccountState } from '../session/useAccountState';
import { useRetainedValue } from '../session/useRetainedValue';

/** Returns `profileId` if it is given, and otherwise the id of the active profile. */
export function useProfileId(profileId?: string): string {
  const id = useAccountState((state) => profileId ?? state.activeProfileId);
  return useRetainedValue(id, 'activeProfileId');
}
