import type { LocalProfile } from '../../storage/recordTypes';
import { useAccountState } from '../session/useAccountState';

/** Returns null when no profile is selected, or the selected one is not on this phone. */
export function useActiveProfile(): LocalProfile | null {
  return useAccountState(
    ({ profiles, activeProfileId }) => profiles.find(({ id }) => id === activeProfileId) ?? null,
  );
}
