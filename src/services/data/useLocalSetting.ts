import { useCallback } from 'react';

import { useAccount } from '../session/useAccount';
import { useAccountState } from '../session/useAccountState';

/** A JSON value of this account on this phone. It is never synced, and sign-out erases it. */
export function useLocalSetting<Value>(
  key: string,
  defaultValue: Value,
): [Value, (value: Value) => Promise<void>] {
  const { saveSetting } = useAccount();
  const storedValue = useAccountState((state) => state.settings[key] as Value | undefined);
  const saveValue = useCallback((value: Value) => saveSetting(key, value), [saveSetting, key]);
  return [storedValue === undefined ? defaultValue : storedValue, saveValue];
}
