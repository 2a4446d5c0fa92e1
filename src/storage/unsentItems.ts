import type { Instant } from '../../domain/dates/dateTypes.ts';
import type { ProfileFields } from '../../domain/profiles/profile.ts';
import type { CollectionFields } from '../../domain/records/collections.ts';
import type { LocalDatabase } from './localDatabase';
import type { SyncFailure } from './outbox';
import type { RecordKey, StoredCollection } from './recordTypes';

type StoredFields = CollectionFields & { profiles: ProfileFields; 'research-consent': null };

/** A record's latest unsent change, discriminated by `collection`. */
export type UnsentItem = {
  [Name in StoredCollection]: {
    profileId: string;
    collection: Name;
    id: string;
    operation: 'save' | 'delete';
    /** The saved fields, or for a deletion the server's copy, if there is one. */
    fields: StoredFields[Name] | null;
    queuedAt: Instant;
    /** Null while the item is pending. */
    failure: SyncFailure | null;
  };
}[StoredCollection];

type UnsentRow = Pick<UnsentItem, keyof RecordKey | 'operation' | 'queuedAt'> & {
  body: string | null;
  failure: string | null;
};

const RECORD_FILTER = 'collection = ? AND profile_id = ? AND id = ?';

/** Lists the unsent items of all profiles, oldest first. */
export async function listUnsentItems(database: LocalDatabase): Promise<UnsentItem[]> {
  const rows = await database.query<UnsentRow>(
    `SELECT profile_id AS profileId, collection, id, queued_at AS queuedAt, failure,
       iif(body IS NULL, 'delete', 'save') AS operation, coalesce(body, server_body) AS body
     FROM unsent_changes ORDER BY sequence`,
  );
  return rows.map(({ body, failure, ...item }) => ({
    ...item,
    fields: JSON.parse(body ?? 'null'),
    failure: JSON.parse(failure ?? 'null'),
  }));
}

/** Removes all of a record's unsent changes, so the server's copy shows again. */
export function discardUnsentItem(
  database: LocalDatabase,
  { profileId, collection, id }: RecordKey,
): Promise<void> {
  return database.write(async (transaction) => {
    const recordKey = [collection, profileId, id];
    await transaction.query(`DELETE FROM outbox WHERE ${RECORD_FILTER}`, recordKey);
    return [{ profileId, collections: [collection] }];
  });
}

/** Makes a record's latest change pending again. Its idempotency key is unchanged. */
export function retryUnsentItem(
  database: LocalDatabase,
  { profileId, collection, id }: RecordKey,
): Promise<void> {
  return database.write(async (transaction) => {
    await transaction.query(
      `UPDATE outbox SET failure = NULL
       WHERE sequence = (SELECT max(sequence) FROM outbox WHERE ${RECORD_FILTER})`,
      [collection, profileId, id],
    );
    return [{ profileId, collections: [collection], hasQueuedItems: true }];
  });
}
