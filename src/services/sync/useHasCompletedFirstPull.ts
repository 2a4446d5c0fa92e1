import { useAccountState } from '../session/useAccountState';
import { getSyncStatus } from './syncStatus';

/** While false, the phone may hold only some of the active profile's records. */
export function useHasCompletedFirstPull(): boolean {
  return useAccountState(
    (state) => getSyncStatus(state, state.activeProfileId).hasCompletedFirstPull,
  );
}
