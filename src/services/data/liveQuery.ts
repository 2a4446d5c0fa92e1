import { replaceEqualDeep } from '@tanstack/query-core';

import type { LocalDatabase, StorageChange } from '../../storage/localDatabase';
import { createCoalescedTask } from './coalescedTask';
import { LOADING_QUERY, type LocalQuery } from './localQuery';

/** A read that runs again after each change that affects it, while it has a subscriber. */
export type LiveQuery<Data> = {
  getResult(): LocalQuery<Data>;
  subscribe(listener: () => void): () => void;
  reload(): Promise<void>;
};

export function createLiveQuery<Data>(
  database: LocalDatabase,
  isAffectedBy: (change: StorageChange) => boolean,
  readData: () => Promise<Data>,
): LiveQuery<Data> {
  const listeners = new Set<() => void>();
  let result: LocalQuery<Data> = LOADING_QUERY;

  const reload = createCoalescedTask(async () => {
    try {
      result = replaceEqualDeep(result, { status: 'ready', data: await readData() });
    } catch {
      result = { status: 'error', data: undefined, retry: () => void reload() };
    }
    listeners.forEach((listener) => listener());
  });

  return {
    getResult: () => result,
    reload,

    subscribe(listener) {
      listeners.add(listener);
      const unsubscribeFromDatabase = database.subscribe((change) => {
        if (isAffectedBy(change)) void reload();
      });
      void reload();

      return () => {
        listeners.delete(listener);
        unsubscribeFromDatabase();
      };
    },
  };
}

export function isCollectionChange(
  change: StorageChange,
  profileId: string,
  collections: readonly string[],
): boolean {
  return (
    change.profileId === profileId && change.collections.some((name) => collections.includes(name))
  );
}
