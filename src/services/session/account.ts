import { replaceEqualDeep } from '@tanstack/query-core';
import { createStore } from 'zustand/vanilla';

import type { ApiClient } from '../../api/apiTypes';
import {
  INITIAL_SYNC_PROGRESS,
  type AccountState,
  type AccountStateStore,
} from '../../state/accountState';
import { ACTIVE_PROFILE_KEY } from '../../state/storedSession';
import { openAccountDatabase, type StorageServices } from '../../storage/accountDatabase';
import { readAccountSnapshot } from '../../storage/accountSnapshot';
import type { LocalDatabase } from '../../storage/localDatabase';
import { createRecordStore, type RecordStore } from '../../storage/recordStore';
import { writeSetting } from '../../storage/settings';
import { createCoalescedTask } from '../data/coalescedTask';
import { createProfileActions, type ProfileActions } from '../data/profileActions';
import { createSyncEngine, type SyncEngine } from '../sync/syncEngine';

/** One signed-in account's data on this phone. It needs no React, and serves every profile. */
export type Account = {
  userId: string;
  api: ApiClient;
  database: LocalDatabase;
  state: AccountStateStore;
  records: RecordStore;
  profiles: ProfileActions;
  sync: SyncEngine;
  /** Stores a JSON value on this phone only. It is read from the state's `settings`. */
  saveSetting(key: string, value: unknown): Promise<void>;
};

export async function openAccount(
  services: StorageServices,
  userId: string,
  api: ApiClient,
): Promise<Account> {
  const { secureStore, createUuid } = services;
  const activeProfileId = await secureStore.getItem(ACTIVE_PROFILE_KEY);
  const database = await openAccountDatabase(services, userId);
  const initialSnapshot = await readAccountSnapshot(database, userId).catch(async (error) => {
    await database.close();
    throw error;
  });
  const state = createStore<AccountState>(() => ({
    ...initialSnapshot,
    ...INITIAL_SYNC_PROGRESS,
    activeProfileId,
  }));

  // It never rejects: a caller that took a failed reload for a failed write would write twice.
  const reloadSnapshot = createCoalescedTask(async () => {
    try {
      const snapshot = await readAccountSnapshot(database, userId);
      // Live queries of the same change publish first, so that stale rows never look up to date.
      await database.waitForQueuedTasks();
      // Unchanged values keep their identity, so their subscribers do not render again.
      state.setState((current) => replaceEqualDeep(current, { ...current, ...snapshot }));
    } catch {
      state.setState({ accountError: 'storage' });
    }
  });
  database.subscribe(reloadSnapshot);

  const context = { api, database, createUuid };
  const sync = createSyncEngine(context, state, reloadSnapshot);

  return {
    userId,
    api,
    database,
    state,
    sync,
    records: createRecordStore(database, userId, createUuid),
    profiles: createProfileActions({ context, state, sync, secureStore, reloadSnapshot }),

    async saveSetting(key, value) {
      await database.write(async (transaction) => {
        await writeSetting(transaction, key, value);
        return [];
      });
      await reloadSnapshot();
    },
  };
}
