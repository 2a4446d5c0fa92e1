import { v5 as createUuidV5 } from 'uuid';

import type { CollectionFields, CollectionName } from '../../domain/records/collections.ts';
import { getNaturalKey, RECORD_ID_NAMESPACE } from '../../domain/records/naturalKeys.ts';
import type { LocalDatabase } from './localDatabase';
import { enqueueChanges, type LocalChange } from './outbox';
import { createRecordReader, type RecordReader } from './recordReader';
import type { RecordWrite } from './recordTypes';

export type RecordStore = RecordReader & {
  /** Creates a record, or with `id` replaces or restores one. Returns the id. */
  saveRecord<Name extends CollectionName>(
    profileId: string,
    collection: Name,
    fields: CollectionFields[Name],
    id?: string,
  ): Promise<string>;
  /** Saves all of `writes` or none, and returns their ids. */
  saveRecords(profileId: string, writes: readonly RecordWrite[]): Promise<string[]>;
  deleteRecords(
    profileId: string,
    collection: CollectionName,
    ids: readonly string[],
  ): Promise<void>;
  subscribe: LocalDatabase['subscribe'];
};

/** Returns the id of a record that is unique by a natural key, and null for other records. */
export function getNaturalId<Name extends CollectionName>(
  collection: Name,
  fields: CollectionFields[Name],
): string | null {
  const naturalKey = getNaturalKey(collection, fields);
  return naturalKey === null ? null : createUuidV5(naturalKey, RECORD_ID_NAMESPACE);
}

export function createRecordStore(
  database: LocalDatabase,
  userId: string,
  createUuid: () => string,
): RecordStore {
  function planSave<Name extends CollectionName>(
    collection: Name,
    fields: CollectionFields[Name],
    previousId?: string,
  ): { id: string; changes: LocalChange[] } {
    const id = getNaturalId(collection, fields) ?? previousId ?? createUuid();
    const save = { collection, id, fields };
    if (previousId === undefined || previousId === id) return { id, changes: [save] };
    // An edit of a natural key changes the id, so the record under the previous id is deleted.
    return { id, changes: [{ collection, id: previousId, fields: null }, save] };
  }

  function saveChanges(profileId: string, changes: LocalChange[]): Promise<void> {
    return database.write(async (transaction) => [
      await enqueueChanges(transaction, profileId, changes, createUuid),
    ]);
  }

  return {
    ...createRecordReader(database, userId),

    async saveRecord(profileId, collection, fields, previousId) {
      const { id, changes } = planSave(collection, fields, previousId);
      await saveChanges(profileId, changes);
      return id;
    },

    async saveRecords(profileId, writes) {
      const saves = writes.map(({ collection, fields, id }) => planSave(collection, fields, id));
      await saveChanges(
        profileId,
        saves.flatMap(({ changes }) => changes),
      );
      return saves.map(({ id }) => id);
    },

    deleteRecords: (profileId, collection, ids) =>
      saveChanges(
        profileId,
        ids.map((id) => ({ collection, id, fields: null })),
      ),

    subscribe: database.subscribe,
  };
}
