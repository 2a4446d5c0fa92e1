import type { Pool } from 'pg';
import { v5 as createUuidV5 } from 'uuid';
import type {
  CollectionFields,
  CollectionName,
  SyncedRecord,
} from '../../../../domain/records/collections.ts';
import { getNaturalKey, RECORD_ID_NAMESPACE } from '../../../../domain/records/naturalKeys.ts';
import { withTransaction } from '../../db/transaction.ts';
import { createValidationError } from '../../http/HttpError.ts';
import { lockProfile } from '../profiles/profiles.repository.ts';
import {
  findRecordsByIds,
  findTombstone,
  type RecordKey,
  type Tombstone,
} from './recordReads.repository.ts';
import { replaceWithTombstone, upsertRecord, type RecordWrite } from './recordWrites.repository.ts';

type RecordState<Name extends CollectionName> = SyncedRecord<Name> | Tombstone;

/** Returns the id that derives from `fields`, or null if the collection's ids are random. */
export function getNaturalRecordId<Name extends CollectionName>(
  collection: Name,
  fields: CollectionFields[Name],
): string | null {
  const naturalKey = getNaturalKey(collection, fields);
  return naturalKey === null ? null : createUuidV5(naturalKey, RECORD_ID_NAMESPACE);
}

function readRecordState<Name extends CollectionName>(
  pool: Pool,
  key: RecordKey<Name>,
): Promise<RecordState<Name>> {
  return withTransaction(pool, async (client) => {
    // Without the lock, a record restored between the two reads would be missed by both.
    await lockProfile(client, key.profileId);
    const [record] = await findRecordsByIds(client, key.profileId, key.collection, [key.id]);
    const state = record ?? (await findTombstone(client, key));
    if (!state) throw createValidationError({ 'idempotency-key': 'was used for another record' });
    return state;
  });
}

/**
 * Creates, replaces or restores a record, and returns its current state. A record with a natural
 * key is stored under that key's id, whichever id the request names.
 */
export async function saveRecord<Name extends CollectionName>(
  pool: Pool,
  request: RecordWrite<Name>,
  fields: CollectionFields[Name],
): Promise<RecordState<Name>> {
  const write = { ...request, id: getNaturalRecordId(request.collection, fields) ?? request.id };
  return (await upsertRecord(pool, write, fields)) ?? readRecordState(pool, write);
}

/** Returns the record's current state. An id that never existed gets a tombstone too. */
export async function deleteRecord<Name extends CollectionName>(
  pool: Pool,
  write: RecordWrite<Name>,
): Promise<RecordState<Name>> {
  const tombstone = await withTransaction(pool, (client) => replaceWithTombstone(client, write));
  return tombstone ?? readRecordState(pool, write);
}
