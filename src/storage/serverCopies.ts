import type { Transaction } from './localDatabase';
import type { ServerCopy, ServerProfile, StoredCollection } from './recordTypes';
import { getSortKey } from './sortKeys';

// One statement per page: each call into the native module costs more than an inserted row.
// "WHERE true" resolves the parsing ambiguity between a join's ON and ON CONFLICT.
const UPSERT_RECORDS = `
  INSERT INTO records (profile_id, collection, id, version, sort_date, sort_time, body)
  SELECT ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5
  FROM json_each(?) WHERE true
  ON CONFLICT DO UPDATE SET version = excluded.version, sort_date = excluded.sort_date,
    sort_time = excluded.sort_time, body = excluded.body, is_unconfirmed = 0`;

function serializeCopies(copies: readonly ServerCopy[]): string {
  const rows = copies.map(({ collection, id, version, record }) => {
    const { date, time } = getSortKey(collection, record);
    return [collection, id, version, date, time, record];
  });
  return JSON.stringify(rows);
}

export function toProfileCopy(profile: ServerProfile): ServerCopy {
  return { collection: 'profiles', id: profile.id, version: profile.version, record: profile };
}

// An unconfirmed copy can be newer than a higher version that another phone re-sent, so it stays.
const MERGE_RECORDS = `${UPSERT_RECORDS}
  WHERE excluded.version = records.version
    OR (excluded.version > records.version AND NOT records.is_unconfirmed)`;

/** Stores each copy unless a higher version is stored. Returns the collections of `copies`. */
export async function mergeServerCopies(
  transaction: Transaction,
  profileId: string,
  copies: readonly ServerCopy[],
): Promise<StoredCollection[]> {
  await transaction.query(MERGE_RECORDS, [profileId, serializeCopies(copies)]);
  return [...new Set(copies.map(({ collection }) => collection))];
}

/** Stores `copy` whatever its version, which a restore of the server can have lowered. */
export async function replaceServerCopy(
  transaction: Transaction,
  profileId: string,
  copy: ServerCopy,
): Promise<void> {
  await transaction.query(UPSERT_RECORDS, [profileId, serializeCopies([copy])]);
}

/**
 * Returns whether `copy` is a profile that lacks an edit which the stored copy has. The stored copy
 * must then stay until the next profile list has re-sent that edit.
 */
export async function isProfileEditLost(
  transaction: Transaction,
  { collection, id, record }: ServerCopy,
): Promise<boolean> {
  if (collection !== 'profiles') return false;
  const rows = await transaction.query(
    `SELECT 1 FROM records WHERE collection = 'profiles' AND profile_id = ?
       AND (body ->> 'fieldsVersion') > (? ->> 'fieldsVersion')`,
    [id, JSON.stringify(record)],
  );
  return rows.length > 0;
}
