import type { Instant } from '../../domain/dates/dateTypes.ts';
import type { CollectionName } from '../../domain/records/collections.ts';
import type { LocalProfile, LocalRecord, SyncState } from './recordTypes';

/** A row of the `visible_records` view. */
export type VisibleRow = {
  profile_id: string;
  id: string;
  sort_date: string;
  sort_time: string;
  server_body: string | null;
  unsent_body: string | null;
  queued_at: Instant | null;
  failure: string | null;
};

function getSyncState(row: VisibleRow): SyncState {
  if (row.unsent_body === null) return 'synced';
  return row.failure === null ? 'pending' : 'failed';
}

/** `userId` is the signed-in user, who is the author of every unsent change. */
export function toLocalRecord<Name extends CollectionName>(
  row: VisibleRow,
  userId: string,
): LocalRecord<Name> {
  const serverRecord = JSON.parse(row.server_body ?? '{}');
  const syncState = getSyncState(row);
  if (row.unsent_body === null) return Object.assign(serverRecord, { syncState });

  return {
    id: row.id,
    profileId: row.profile_id,
    version: 0,
    authorUserId: userId,
    createdAt: row.queued_at,
    ...serverRecord,
    ...JSON.parse(row.unsent_body),
    updatedByUserId: userId,
    updatedAt: row.queued_at,
    syncState,
  };
}

/** A profile that the server has not acknowledged is owned by `userId`, the signed-in user. */
export function toLocalProfile(row: VisibleRow, userId: string): LocalProfile {
  return {
    id: row.id,
    version: 0,
    fieldsVersion: 0,
    role: 'owner',
    ownerUserId: userId,
    researchOptIn: false,
    researchOptInAt: null,
    researchConsentedByUserId: null,
    ...JSON.parse(row.server_body ?? '{}'),
    ...JSON.parse(row.unsent_body ?? '{}'),
    syncState: getSyncState(row),
  };
}
