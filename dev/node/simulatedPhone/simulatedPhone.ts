import { randomUUID } from 'node:crypto';

import type { NetworkServices } from '../../../src/api/apiClient';
import type { Account } from '../../../src/services/session/account';
import { createDataClient } from '../../../src/services/session/dataClient';
import type { DataClient, DataServices } from '../../../src/services/session/sessionTypes';
import { createSqlJsDriver, type SqlJsDriver } from './sqlJsDriver';

/** The app's real data layer in Node, on in-memory storage. It syncs only when told to. */
export type SimulatedPhone = {
  services: DataServices;
  client: DataClient;
  /** The signed-in account. Throws when there is none. */
  readonly account: Account;
  databaseDriver: SqlJsDriver;
  secureItems: Map<string, string>;
  setOnline(isOnline: boolean): void;
  /** Kills the app wherever it is, and launches it again on the same storage. */
  restart(): Promise<void>;
};

export function createSimulatedPhone({ apiUrl, fetch }: NetworkServices): SimulatedPhone {
  const databaseDriver = createSqlJsDriver();
  const secureItems = new Map<string, string>();
  const connectivityListeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;

  function launchProcess(): Pick<SimulatedPhone, 'services' | 'client'> {
    function checkProcess(): void {
      if (phone.services !== services) throw new Error('the simulated process has ended');
    }

    const services: DataServices = {
      apiUrl,
      databaseDriver,
      createUuid: randomUUID,
      async fetch(url, init) {
        checkProcess();
        if (!isOnline) throw new TypeError('Network request failed');
        return fetch(url, init);
      },
      secureStore: {
        getItem: async (key) => secureItems.get(key) ?? null,
        async setItem(key, value) {
          checkProcess();
          secureItems.set(key, value);
        },
        async deleteItem(key) {
          checkProcess();
          secureItems.delete(key);
        },
      },
      connectivity: {
        subscribe(listener) {
          connectivityListeners.add(listener);
          listener(isOnline);
          return () => connectivityListeners.delete(listener);
        },
      },
    };
    return { services, client: createDataClient(services) };
  }

  const { services, client } = launchProcess();
  const phone: SimulatedPhone = {
    services,
    client,
    databaseDriver,
    secureItems,

    get account() {
      const session = phone.client.sessionStore.getState();
      if (session.status === 'signedIn') return session.account;
      throw new Error(`session status must be signedIn, received ${session.status}`);
    },

    setOnline(value) {
      isOnline = value;
      connectivityListeners.forEach((listener) => listener(value));
    },

    async restart() {
      databaseDriver.dropConnections();
      Object.assign(phone, launchProcess());
      await phone.client.restoreSession();
    },
  };
  return phone;
}
