import type { CollectionName } from '../../../../domain/records/collections.ts';
import type { Queryable } from '../../db/pool.ts';
import { createNonMemberError, type MemberCaller } from '../../http/authorize.ts';
import { MEMBERS_SUBQUERY } from '../members/members.repository.ts';
import { PROFILE_COLUMNS, PROFILE_SOURCE } from '../profiles/profiles.repository.ts';
import type { Profile } from '../profiles/profiles.schemas.ts';
import type { ChangesPage } from './sync.schemas.ts';

type SyncState = Profile &
  Pick<ChangesPage, 'members' | 'authors'> & { epoch: string; changeCounter: number };

export type RecordVersion = {
  collection: CollectionName;
  id: string;
  version: number;
  isDeleted: boolean;
};

const SYNC_STATE_STATEMENT = `
  SELECT ${PROFILE_COLUMNS},
    change_counter AS "changeCounter",
    (SELECT id FROM sync_epoch) AS epoch,
    ${MEMBERS_SUBQUERY} AS members,
    (SELECT json_agg(json_build_object('userId', id, 'name', display_name))
     FROM profile_authors JOIN users ON users.id = user_id WHERE profile_id = $1) AS authors
  FROM ${PROFILE_SOURCE}
  WHERE profiles.id = $1 AND membership.user_id = $2`;

/** Reads all that a pull without changed records needs, in one query. */
export async function getSyncState(
  database: Queryable,
  { profileId, userId }: MemberCaller,
): Promise<SyncState> {
  const { rows } = await database.query<SyncState>({
    name: 'getSyncState',
    text: SYNC_STATE_STATEMENT,
    values: [profileId, userId],
  });
  if (!rows[0]) throw createNonMemberError();
  return rows[0];
}

export async function listRecordVersions(
  database: Queryable,
  profileId: string,
  page: { afterVersion: number; lastVersion: number; limit: number },
): Promise<RecordVersion[]> {
  const { rows } = await database.query<RecordVersion>({
    name: 'listRecordVersions',
    text: `SELECT collection, id, version, is_deleted AS "isDeleted" FROM record_versions
           WHERE profile_id = $1 AND version > $2 AND version <= $3 ORDER BY version LIMIT $4`,
    values: [profileId, page.afterVersion, page.lastVersion, page.limit],
  });
  return rows;
}
