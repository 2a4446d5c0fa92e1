import { useShallow } from 'zustand/react/shallow';

import type { AccountState } from '../../state/accountState';
import { HAS_PROFILE_LIST_KEY } from '../../storage/profileStore';
import type { LocalProfile } from '../../storage/recordTypes';
import { useAccountState } from '../session/useAccountState';

type ProfileList = {
  /** Sorted by name. */
  profiles: LocalProfile[];
  /** Always `ready` once the server's list has arrived on this phone. */
  status: 'loading' | 'error' | 'ready';
};

function getListStatus(state: AccountState): ProfileList['status'] {
  if (state.settings[HAS_PROFILE_LIST_KEY]) return 'ready';
  return state.hasSyncFailed && !state.isSyncing ? 'error' : 'loading';
}

export function useProfiles(): ProfileList {
  return useAccountState(
    useShallow((state) => ({ profiles: state.profiles, status: getListStatus(state) })),
  );
}
