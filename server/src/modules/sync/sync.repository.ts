import type { Queryable } from '../../db/pool.ts';
import { createNonMemberError, type MemberCaller } from '../../http/authorize.ts';
import { MEMBERS_SUBQUERY } from '../members/members.repository.ts';
import { PROFILE_COLUMNS, PROFILE_SOURCE } from '../profiles/profiles.repository.ts';
import type { Profile } from '../profiles/profiles.schemas.ts';
import { COLLECTION_NAMES } from '../records/collections.ts';
import { COLLECTION_TABLES, METADATA_COLUMNS } from '../records/collectionTables.ts';
import type { ChangesPage } from './sync.schemas.ts';

type SyncState = Profile &
  Pick<ChangesPage, 'members' | 'authors'> & { epoch: string; changeCounter: number };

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

// Only the branch of a row's own collection runs. A tombstone has no row there, and gives null.
const RECORD_BRANCHES = COLLECTION_NAMES.map((collection) => {
  const { table, selectList } = COLLECTION_TABLES[collection];
  return `WHEN '${collection}' THEN (
    SELECT row_to_json(record) FROM (
      SELECT ${selectList}, ${METADATA_COLUMNS} FROM ${table} AS fields
      WHERE fields.profile_id = $1 AND fields.id = record_versions.id
    ) AS record)`;
});

const LIST_CHANGES_STATEMENT = `
  SELECT version, row_to_json(change)::text AS json FROM (
    SELECT collection, id, version, CASE collection ${RECORD_BRANCHES.join(' ')} END AS record
    FROM record_versions
    WHERE profile_id = $1 AND version > $2 AND version <= $3 ORDER BY version LIMIT $4
  ) AS change ORDER BY version`;

/** Returns each `Change` as JSON text, which a response can hold without parsing it. */
export async function listSerializedChanges(
  database: Queryable,
  profileId: string,
  page: { afterVersion: number; lastVersion: number; limit: number },
): Promise<{ version: number; json: string }[]> {
  const { rows } = await database.query<{ version: number; json: string }>({
    name: 'listSerializedChanges',
    text: LIST_CHANGES_STATEMENT,
    values: [profileId, page.afterVersion, page.lastVersion, page.limit],
  });
  return rows;
}
