import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useSyncNow } from '../../services/sync/useSyncNow';

/** For a screen that offers "Mark given": another member may have given it since the last pull. */
export function useSyncOnFocus(): void {
  const syncNow = useSyncNow();
  useFocusEffect(useCallback(() => void syncNow(), [syncNow]));
}
