import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import type { HealthSource } from '../../platform/health/HealthSource';
import { createCoalescedTask } from '../data/coalescedTask';
import type { DataClient } from '../session/sessionTypes';
import { importHealthDataIfDue } from './scheduledImport';

/** Imports at launch and on each return to the foreground. Call once, at the app's root. */
export function useForegroundHealthImport(client: DataClient, healthSource: HealthSource): void {
  const isSignedIn = useStore(client.sessionStore, ({ status }) => status === 'signedIn');

  useEffect(() => {
    if (!isSignedIn) return;
    const runImport = createCoalescedTask(async () => {
      // iOS mounts the app for a background task too.
      if (AppState.currentState === 'background') return;
      // Only a storage failure rejects. The import stays due, and the sync banner reports storage.
      await importHealthDataIfDue(client, healthSource, { isBackground: false }).catch(
        () => undefined,
      );
    });
    void runImport();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void runImport();
    });
    return () => subscription.remove();
  }, [client, healthSource, isSignedIn]);
}
