import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useSyncStatus } from '../../services/sync/useSyncStatus';

/** For a screen that offers "Mark given": another member may have given it since the last pull. */
export function useSyncOnFocus(): void {
  const { syncNow } = useSyncStatus();
  useFocusEffect(useCallback(() => void syncNow(), [syncNow]));
}
