import type { PoolClient } from 'pg';
import type {
  CollectionFields,
  CollectionName,
  RecordMetadata,
  SyncedRecord,
} from '../../../../domain/records/collections.ts';
import type { Queryable } from '../../db/pool.ts';
import { CLAIM_KEY_STATEMENT } from '../sync/idempotency.repository.ts';
import { mapCollections } from './collections.ts';
import { COLLECTION_TABLES, METADATA_COLUMNS } from './collectionTables.ts';
import type { RecordKey, Tombstone } from './recordReads.repository.ts';

/** `userId` is null for a write by a server job. */
export type RecordWrite<Name extends CollectionName = CollectionName> = RecordKey<Name> & {
  userId: string | null;
  idempotencyKey?: string;
  /** Set when a phone re-sends a copy that a restore from backup lost. */
  recoveredVersion?: number;
};

// Claims the idempotency key, takes the profile's next version and stores it for the record.
// `metadata` is empty for a repeated key, and for a recovered copy that is older than the stored
// one. The profile row stays locked until the commit, so that version order equals commit order.
const ASSIGN_VERSION_CLAUSE = `
  WITH claimed_key AS (${CLAIM_KEY_STATEMENT} RETURNING key),
  counter AS (
    UPDATE profiles SET change_counter = change_counter + 1
    WHERE id = $1 AND ($3::text IS NULL OR EXISTS (SELECT FROM claimed_key))
    RETURNING change_counter
  ),
  metadata AS (
    INSERT INTO record_versions (profile_id, collection, id, version, fields_json,
      recovered_version, author_user_id, updated_by_user_id)
    SELECT $1, $4, $5, change_counter, $6, $7, $2, $2 FROM counter
    ON CONFLICT (profile_id, collection, id) DO UPDATE
    SET version = excluded.version, fields_json = excluded.fields_json,
        recovered_version = excluded.recovered_version,
        updated_by_user_id = excluded.updated_by_user_id, updated_at = now()
    WHERE excluded.recovered_version IS NULL OR excluded.recovered_version
      > coalesce(record_versions.recovered_version, record_versions.version)
    RETURNING ${METADATA_COLUMNS}
  )`;

function listVersionParameters(write: RecordWrite, fieldsJson: string | null): unknown[] {
  const { profileId, userId, idempotencyKey, collection, id, recoveredVersion } = write;
  return [profileId, userId, idempotencyKey, collection, id, fieldsJson, recoveredVersion];
}

const UPSERT_STATEMENTS = mapCollections((collection) => {
  const { table, columns } = COLLECTION_TABLES[collection];
  const listColumns = (source: string) => columns.map(({ column }) => source + column).join(', ');
  return `${ASSIGN_VERSION_CLAUSE},
    stored_fields AS (
      INSERT INTO ${table} (profile_id, id, ${listColumns('')})
      SELECT $1, $5, ${listColumns('fields.')}
      FROM metadata, json_populate_record(NULL::${table}, $8) AS fields
      ON CONFLICT (profile_id, id) DO UPDATE
      SET (${listColumns('')}) = ROW(${listColumns('excluded.')})
    )
    SELECT * FROM metadata`;
});

/** One atomic statement. Returns undefined when the write is skipped. */
export async function upsertRecord<Name extends CollectionName>(
  database: Queryable,
  write: RecordWrite<Name>,
  fields: CollectionFields[Name],
): Promise<SyncedRecord<Name> | undefined> {
  const fieldValues: Record<string, unknown> = fields;
  const { columns } = COLLECTION_TABLES[write.collection];
  const serializeFields = (key: 'field' | 'column') =>
    JSON.stringify(
      Object.fromEntries(columns.map((names) => [names[key], fieldValues[names.field] ?? null])),
    );
  const { rows } = await database.query<RecordMetadata>({
    name: `upsertRecord:${write.collection}`,
    text: UPSERT_STATEMENTS[write.collection],
    values: [...listVersionParameters(write, serializeFields('field')), serializeFields('column')],
  });
  return rows[0] && { ...fields, ...rows[0] };
}

/** Needs an open transaction. Returns undefined when the write is skipped. */
export async function replaceWithTombstone(
  client: PoolClient,
  write: RecordWrite,
): Promise<Tombstone | undefined> {
  const { rows } = await client.query<Tombstone>({
    name: 'replaceWithTombstone',
    text: `${ASSIGN_VERSION_CLAUSE} SELECT id, version, true AS deleted FROM metadata`,
    values: listVersionParameters(write, null),
  });
  if (!rows[0]) return undefined;

  // A second statement, whose snapshot includes a row committed during the wait for the lock.
  await client.query({
    name: `deleteFields:${write.collection}`,
    text: `DELETE FROM ${COLLECTION_TABLES[write.collection].table} WHERE profile_id = $1 AND id = $2`,
    values: [write.profileId, write.id],
  });
  return rows[0];
}
