import type { DateRange } from '../../../../domain/dates/dateTypes.ts';
import type { CollectionName, SyncedRecord } from '../../../../domain/records/collections.ts';
import type { Queryable } from '../../db/pool.ts';
import { readCursor } from '../../db/readCursor.ts';
import { COLLECTION_TABLES, METADATA_COLUMNS } from './collectionTables.ts';

export type RecordKey<Name extends CollectionName = CollectionName> = {
  profileId: string;
  collection: Name;
  id: string;
};

export type Tombstone = { id: string; version: number; deleted: true };

/** The subquery's LIMIT makes it an index lookup, also when table statistics are stale. */
function buildSelectStatement(collection: CollectionName, condition = 'true'): string {
  const { table, selectList } = COLLECTION_TABLES[collection];
  return `
    SELECT ${selectList}, metadata.*
    FROM ${table} AS fields, LATERAL (
      SELECT ${METADATA_COLUMNS} FROM record_versions
      WHERE profile_id = fields.profile_id AND collection = '${collection}' AND id = fields.id
      LIMIT 1
    ) AS metadata
    WHERE fields.profile_id = $1 AND ${condition}`;
}

export async function findRecordsByIds<Name extends CollectionName>(
  database: Queryable,
  profileId: string,
  collection: Name,
  ids: string[],
): Promise<SyncedRecord<Name>[]> {
  const { rows } = await database.query<SyncedRecord<Name>>(
    buildSelectStatement(collection, 'fields.id = ANY($2)'),
    [profileId, ids],
  );
  return rows;
}

/** Returns up to `limit` records in id order, starting after `afterId`. */
export async function listRecordPage<Name extends CollectionName>(
  database: Queryable,
  profileId: string,
  collection: Name,
  { afterId, limit }: { afterId?: string; limit: number },
): Promise<SyncedRecord<Name>[]> {
  // Each case is a prepared statement of its own, so that its plan starts the index scan at `afterId`.
  const condition = afterId ? 'fields.id > $3' : 'true';
  const { rows } = await database.query<SyncedRecord<Name>>({
    name: `listRecordPage:${collection}:${condition}`,
    text: `${buildSelectStatement(collection, condition)} ORDER BY fields.id LIMIT $2`,
    values: afterId ? [profileId, limit, afterId] : [profileId, limit],
  });
  return rows;
}

function buildDateOrderClause(collection: CollectionName): string {
  const { dateColumn } = COLLECTION_TABLES[collection];
  return dateColumn ? `ORDER BY ${dateColumn}, "createdAt"` : 'ORDER BY "createdAt"';
}

/** Yields every record in batches, oldest first. Needs an open transaction. */
export function streamRecords<Name extends CollectionName>(
  transaction: Queryable,
  profileId: string,
  collection: Name,
): AsyncGenerator<SyncedRecord<Name>[]> {
  const query = `${buildSelectStatement(collection)} ${buildDateOrderClause(collection)}`;
  return readCursor(transaction, query, [profileId]);
}

/** Returns every record, oldest first. `range` applies if the collection has a `dateField`. */
export async function listRecords<Name extends CollectionName>(
  database: Queryable,
  profileId: string,
  collection: Name,
  range?: DateRange,
): Promise<SyncedRecord<Name>[]> {
  const { dateColumn } = COLLECTION_TABLES[collection];
  const dateBounds = dateColumn && range ? [range.from, range.to] : [];
  const condition = dateBounds.length > 0 ? `${dateColumn} BETWEEN $2 AND $3` : undefined;
  const { rows } = await database.query<SyncedRecord<Name>>({
    name: `listRecords:${collection}:${dateBounds.length}`,
    text: `${buildSelectStatement(collection, condition)} ${buildDateOrderClause(collection)}`,
    values: [profileId, ...dateBounds],
  });
  return rows;
}

export async function findTombstone(
  database: Queryable,
  { profileId, collection, id }: RecordKey,
): Promise<Tombstone | undefined> {
  const { rows } = await database.query<Tombstone>(
    `SELECT id, version, true AS deleted FROM record_versions
     WHERE profile_id = $1 AND collection = $2 AND id = $3 AND fields_json IS NULL`,
    [profileId, collection, id],
  );
  return rows[0];
}
