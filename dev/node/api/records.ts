import { randomUUID } from 'node:crypto';
import type {
  CollectionFields,
  CollectionName,
  SyncedRecord,
} from '../../../domain/records/collections.ts';
import { getNaturalId } from '../../../src/storage/recordStore.ts';
import { sendRequest, type ApiCaller } from './sendRequest.ts';

type PutOptions = { id?: string; idempotencyKey?: string };

/** A collection with a natural key derives the record's id from `fields` and ignores `id`. */
export function putRecord<Name extends CollectionName>(
  member: ApiCaller,
  profileId: string,
  collection: Name,
  fields: CollectionFields[Name],
  { id = randomUUID(), idempotencyKey = randomUUID() }: PutOptions = {},
): Promise<SyncedRecord<Name>> {
  const recordId = getNaturalId(collection, fields) ?? id;
  return sendRequest(member, 'PUT', `/profiles/${profileId}/${collection}/${recordId}`, fields, {
    'Idempotency-Key': idempotencyKey,
  });
}

/** Returns the first page of the collection. */
export async function listRecords<Name extends CollectionName>(
  member: ApiCaller,
  profileId: string,
  collection: Name,
): Promise<SyncedRecord<Name>[]> {
  const path = `/profiles/${profileId}/${collection}`;
  return (await sendRequest<{ items: SyncedRecord<Name>[] }>(member, 'GET', path)).items;
}

/** Reads the changes feed from `cursor` to its end, and returns the last cursor. */
export async function pullToEnd(
  member: ApiCaller,
  profileId: string,
  cursor = '',
): Promise<string> {
  const path = `/profiles/${profileId}/changes?cursor=${cursor}`;
  const page = await sendRequest<{ cursor: string; hasMore: boolean }>(member, 'GET', path);
  return page.hasMore ? pullToEnd(member, profileId, page.cursor) : page.cursor;
}
