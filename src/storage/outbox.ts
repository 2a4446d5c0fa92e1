import type { LocalDatabase, StorageChange, Transaction } from './localDatabase';
import type { RecordKey, ServerCopy, StoredCollection } from './recordTypes';
import { isProfileEditLost, replaceServerCopy } from './serverCopies';
import { getSortKey } from './sortKeys';
import { omitMetadata } from './writableFields';

/** `fields` is null for a deletion. */
export type LocalChange = {
  collection: StoredCollection;
  id: string;
  fields: object | null;
  /** Set for a copy that a restore may have lost. The server keeps the later of two such copies. */
  recoveredVersion?: number | null;
};

export type OutboxItem = LocalChange & RecordKey & { sequence: number; idempotencyKey: string };

/** Why the server refused an item. `fields` maps the name of each invalid field to its error. */
export type SyncFailure = { code: string; status: number; fields: Record<string, string> };

export async function enqueueChanges(
  transaction: Transaction,
  profileId: string,
  changes: readonly LocalChange[],
  createUuid: () => string,
): Promise<StorageChange> {
  const rows = changes.map(({ collection, id, fields, recoveredVersion }) => {
    const { date, time } = getSortKey(collection, fields);
    const body = fields && JSON.stringify(omitMetadata(collection, fields));
    return [createUuid(), collection, id, date, time, body, recoveredVersion];
  });
  await transaction.query(
    `INSERT INTO outbox (profile_id, queued_at, idempotency_key, collection, id, sort_date,
       sort_time, body, recovered_version)
     SELECT ?, ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5,
       value ->> 6
     FROM json_each(?) ORDER BY key`,
    [profileId, new Date().toISOString(), JSON.stringify(rows)],
  );
  const collections = [...new Set(changes.map(({ collection }) => collection))];
  return { profileId, collections, hasQueuedItems: true };
}

/** Lists the profiles that have pending items, except those to which access is lost. */
export async function listPushableProfileIds(database: LocalDatabase): Promise<string[]> {
  const rows = await database.query<{ profile_id: string }>(
    `SELECT DISTINCT profile_id FROM outbox WHERE failure IS NULL
     EXCEPT SELECT profile_id FROM profile_states WHERE lost_profile_name IS NOT NULL`,
  );
  return rows.map((row) => row.profile_id);
}

/** Returns the item to send next. A profile's own `PUT` leads, because its records depend on it. */
export async function findNextOutboxItem(
  database: LocalDatabase,
  profileId: string,
  excluded: { collections: readonly StoredCollection[]; records: readonly RecordKey[] },
): Promise<OutboxItem | null> {
  const [row] = await database.query<Omit<OutboxItem, 'fields'> & { body: string | null }>(
    `SELECT sequence, idempotency_key AS idempotencyKey, profile_id AS profileId, collection, id,
       body, recovered_version AS recoveredVersion
     FROM outbox
     WHERE profile_id = ? AND failure IS NULL
       AND collection NOT IN (SELECT value FROM json_each(?))
       AND (collection, id) NOT IN (SELECT value ->> 'collection', value ->> 'id' FROM json_each(?))
     ORDER BY collection <> 'profiles', sequence LIMIT 1`,
    [profileId, JSON.stringify(excluded.collections), JSON.stringify(excluded.records)],
  );
  if (!row) return null;

  const { body, ...item } = row;
  return { ...item, fields: JSON.parse(body ?? 'null') };
}

/** Stores the server's response, and removes `item` with the failed items that it supersedes. */
export function acknowledgeOutboxItem(
  database: LocalDatabase,
  { profileId, collection, id, sequence }: OutboxItem,
  serverCopy: ServerCopy,
): Promise<void> {
  return database.write(async (transaction) => {
    if (!(await isProfileEditLost(transaction, serverCopy))) {
      await replaceServerCopy(transaction, profileId, serverCopy);
    }
    await transaction.query(
      'DELETE FROM outbox WHERE collection = ? AND profile_id = ? AND id = ? AND sequence <= ?',
      [collection, profileId, id, sequence],
    );
    return [{ profileId, collections: [serverCopy.collection] }];
  });
}

export function markOutboxItemFailed(
  database: LocalDatabase,
  { profileId, collection, sequence }: OutboxItem,
  failure: SyncFailure,
): Promise<void> {
  return database.write(async (transaction) => {
    await transaction.query('UPDATE outbox SET failure = ? WHERE sequence = ?', [
      JSON.stringify(failure),
      sequence,
    ]);
    return [{ profileId, collections: [collection] }];
  });
}
