import { useAccountState } from '../session/useAccountState';

export function useIsOnline(): boolean {
  return useAccountState((state) => state.isOnline);
}
