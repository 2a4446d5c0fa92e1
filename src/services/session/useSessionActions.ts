import { useDataClient } from './dataClientContext';
import type { SessionActions } from './sessionTypes';

export function useSessionActions(): SessionActions {
  return useDataClient();
}
