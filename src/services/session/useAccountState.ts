import { useStore } from 'zustand';

import type { AccountState } from '../../state/accountState';
import { useAccount } from './useAccount';

/** `selector` must return the same value for the same state. */
export function useAccountState<Value>(selector: (state: AccountState) => Value): Value {
  return useStore(useAccount().state, selector);
}
