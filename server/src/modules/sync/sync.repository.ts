import { formatInstantSql } from '../../db/formatInstantSql.ts';
import type { Queryable } from '../../db/pool.ts';
import { createNonMemberError, type MemberCaller } from '../../http/authorize.ts';
import { MEMBERS_SUBQUERY } from '../members/members.repository.ts';
import { PROFILE_COLUMNS, PROFILE_SOURCE } from '../profiles/profiles.repository.ts';
import type { Profile } from '../profiles/profiles.schemas.ts';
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

// `format` is faster than the JSON functions. No value needs escaping: each is a UUID, a number, an
// instant, a collection name or stored JSON.
const RECORD_JSON = `format(
  '{"id":"%s","profileId":"%s","version":%s,"authorUserId":%s,"updatedByUserId":%s,'
  '"createdAt":"%s","updatedAt":"%s",%s',
  id, profile_id, version,
  coalesce('"' || author_user_id || '"', 'null'),
  coalesce('"' || updated_by_user_id || '"', 'null'),
  ${formatInstantSql('created_at')}, ${formatInstantSql('updated_at')},
  right(fields_json, -1))`;

const LIST_CHANGES_STATEMENT = `
  SELECT format(
    '{"collection":"%s","id":"%s","version":%s,"record":%s}',
    collection, id, version, CASE WHEN fields_json IS NULL THEN 'null' ELSE ${RECORD_JSON} END
  )
  FROM record_versions
  WHERE profile_id = $1 AND version > $2 AND version <= $3 ORDER BY version LIMIT $4`;

/** Returns each `Change` as JSON text, which a response can hold without parsing it. */
export async function listSerializedChanges(
  database: Queryable,
  profileId: string,
  page: { afterVersion: number; lastVersion: number; limit: number },
): Promise<string[]> {
  const { rows } = await database.query<[string]>({
    name: 'listSerializedChanges',
    rowMode: 'array',
    text: LIST_CHANGES_STATEMENT,
    values: [profileId, page.afterVersion, page.lastVersion, page.limit],
  });
  return rows.map(([json]) => json);
}
