import { useMemo } from 'react';

import type { CollectionFields, CollectionName } from '../../../domain/records/collections.ts';
import type { RecordWrite } from '../../storage/recordTypes';
import { useAccount } from '../session/useAccount';
import { useProfileId } from './useProfileId';

/** Each method resolves once the change is stored on the phone, and rejects if it is not. */
type RecordWriter = {
  /** Creates a record, or with `id` replaces or restores one. Returns the id. */
  saveRecord<Name extends CollectionName>(
    collection: Name,
    fields: CollectionFields[Name],
    id?: string,
  ): Promise<string>;
  /** Saves all of `writes` or none. */
  saveRecords(writes: readonly RecordWrite[]): Promise<string[]>;
  deleteRecord(collection: CollectionName, id: string): Promise<void>;
  deleteRecords(collection: CollectionName, ids: readonly string[]): Promise<void>;
};

/** Writes to the active profile, or to `targetProfileId`. */
export function useRecordWriter(targetProfileId?: string): RecordWriter {
  const { records } = useAccount();
  const profileId = useProfileId(targetProfileId);

  return useMemo(
    () => ({
      saveRecord: (collection, fields, id) => records.saveRecord(profileId, collection, fields, id),
      saveRecords: (writes) => records.saveRecords(profileId, writes),
      deleteRecord: (collection, id) => records.deleteRecords(profileId, collection, [id]),
      deleteRecords: (collection, ids) => records.deleteRecords(profileId, collection, ids),
    }),
    [records, profileId],
  );
}
