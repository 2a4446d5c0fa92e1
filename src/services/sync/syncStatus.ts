import type { Instant } from '../../../domain/dates/dateTypes.ts';
import type { AccountState, SyncError } from '../../state/accountState';
import type { LostProfile } from '../../storage/accountSnapshot';

export type SyncStatus = {
  isOnline: boolean;
  isSyncing: boolean;
  /** The unsent items of all profiles that the server has not refused. */
  pendingCount: number;
  /** The unsent items of all profiles that the server refused. */
  failedCount: number;
  lostProfiles: LostProfile[];
  /** The fields from here on describe one profile. */
  error: SyncError | null;
  lastSyncedAt: Instant | null;
  /** While false, the phone may hold only some of the profile's records. */
  hasCompletedFirstPull: boolean;
  isConsentWithdrawalPending: boolean;
};

export function getSyncStatus(state: AccountState, profileId: string | null): SyncStatus {
  const { isOnline, isSyncing, lostProfiles } = state;
  const counts = Object.values(state.unsentCounts);
  const profileKey = profileId ?? '';
  const profileState = state.profileStates[profileKey];

  return {
    isOnline,
    isSyncing,
    pendingCount: counts.reduce((sum, { pendingCount }) => sum + pendingCount, 0),
    failedCount: counts.reduce((sum, { failedCount }) => sum + failedCount, 0),
    lostProfiles,
    error: state.profileErrors[profileKey] ?? state.accountError,
    lastSyncedAt: profileState?.lastSyncedAt ?? null,
    hasCompletedFirstPull: profileState?.isComplete ?? false,
    isConsentWithdrawalPending: Boolean(state.unsentCounts[profileKey]?.withdrawalCount),
  };
}
