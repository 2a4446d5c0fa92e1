import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { startSyncScheduler } from '../sync/syncScheduler';
import { DataClientContext } from './dataClientContext';
import type { DataClient } from './sessionTypes';

type DataProviderProps = { client: DataClient; children: ReactNode };

/** Restores the stored session, and keeps the signed-in account in sync while it is mounted. */
export function DataProvider({ client, children }: DataProviderProps): ReactElement {
  const account = useStore(client.sessionStore, (session) =>
    session.status === 'signedIn' ? session.account : null,
  );

  useEffect(() => {
    void client.restoreSession();
  }, [client]);

  useEffect(() => {
    if (!account) return;
    const scheduler = startSyncScheduler(account, client.connectivity);
    const subscription = AppState.addEventListener('change', (appState) =>
      scheduler.setForeground(appState === 'active'),
    );
    return () => {
      subscription.remove();
      scheduler.stop();
    };
  }, [account, client]);

  return <DataClientContext value={client}>{children}</DataClientContext>;
}
