import { useAccount } from '../session/useAccount';
import type { SyncEngine } from './syncEngine';

export function useSyncNow(): SyncEngine['syncNow'] {
  return useAccount().sync.syncNow;
}
