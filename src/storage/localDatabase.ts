import type { Database } from '../platform/database/Database';
import type { StoredCollection } from './recordTypes';
import { createSerialQueue } from './serialQueue';

export type StorageChange = {
  profileId: string;
  /** The collections whose visible records may have changed. */
  collections: readonly StoredCollection[];
  /** True when the outbox has a new item to send. */
  hasQueuedItems?: boolean;
};

export type Transaction = Pick<Database, 'query' | 'execute'>;

/** Serializes all use of one connection, so that no read sees an uncommitted write. */
export type LocalDatabase = Pick<Database, 'query' | 'close'> & {
  /** Runs `work` in one transaction, then publishes the changes that it returns. */
  write(work: (transaction: Transaction) => Promise<StorageChange[]>): Promise<void>;
  /** Publishes a change that an earlier `write` committed and did not return. */
  publishChange(change: StorageChange): void;
  subscribe(listener: (change: StorageChange) => void): () => void;
  /** Resolves after the reads and writes that are queued now. */
  waitForQueuedTasks(): Promise<void>;
};

async function runTransaction<Result>(
  connection: Database,
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  await connection.execute('BEGIN IMMEDIATE');
  try {
    const result = await work(connection);
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // After a disk error SQLite has rolled back already, and ROLLBACK itself fails.
    await connection.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

export function createLocalDatabase(connection: Database): LocalDatabase {
  const enqueueTask = createSerialQueue();
  const listeners = new Set<(change: StorageChange) => void>();

  function publishChange(change: StorageChange): void {
    listeners.forEach((listener) => listener(change));
  }

  return {
    publishChange,
    query: (sql, parameters) => enqueueTask(() => connection.query(sql, parameters)),

    async write(work) {
      const changes = await enqueueTask(() => runTransaction(connection, work));
      changes.forEach(publishChange);
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    waitForQueuedTasks: () => enqueueTask(async () => undefined),

    close: () => enqueueTask(() => connection.close()),
  };
}
