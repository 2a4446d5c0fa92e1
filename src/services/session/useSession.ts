import { useStore } from 'zustand';

import { useDataClient } from './dataClientContext';
import type { Session } from './sessionTypes';

export function useSession(): Session {
  return useStore(useDataClient().sessionStore);
}
