import type { PoolClient } from 'pg';
import type { MemberRole } from '../../../../domain/profiles/profile.ts';
import { formatInstantSql } from '../../db/formatInstantSql.ts';
import type { Queryable } from '../../db/pool.ts';
import type { ProfileMember } from '../profiles/profileAccess.ts';
import type { Member } from './members.schemas.ts';

/** The members of the profile `$1` as a JSON array of `Member`, the owner first. */
export const MEMBERS_SUBQUERY = `(
  SELECT coalesce(json_agg(json_build_object(
    'userId', user_id, 'name', display_name, 'role', role,
    'addedAt', ${formatInstantSql('added_at')}
  ) ORDER BY role <> 'owner', added_at), '[]')
  FROM memberships JOIN users ON users.id = user_id WHERE profile_id = $1)`;

export async function listMembers(database: Queryable, profileId: string): Promise<Member[]> {
  const { rows } = await database.query<{ members: Member[] }>({
    name: 'listMembers',
    text: `SELECT ${MEMBERS_SUBQUERY} AS members`,
    values: [profileId],
  });
  return rows.flatMap(({ members }) => members);
}

export async function insertMembership(
  client: PoolClient,
  { profileId, userId }: ProfileMember,
  role: MemberRole,
): Promise<void> {
  await client.query(
    `WITH author AS (
       INSERT INTO profile_authors (profile_id, user_id) VALUES ($1, $2) ON CONFLICT DO NOTHING
     )
     INSERT INTO memberships (profile_id, user_id, role) VALUES ($1, $2, $3)`,
    [profileId, userId, role],
  );
}

export async function updateMemberRole(
  client: PoolClient,
  { profileId, userId }: ProfileMember,
  role: MemberRole,
): Promise<void> {
  await client.query('UPDATE memberships SET role = $3 WHERE profile_id = $1 AND user_id = $2', [
    profileId,
    userId,
    role,
  ]);
}

export async function deleteMembership(
  client: PoolClient,
  { profileId, userId }: ProfileMember,
): Promise<void> {
  await client.query('DELETE FROM memberships WHERE profile_id = $1 AND user_id = $2', [
    profileId,
    userId,
  ]);
}

export async function deleteMemberships(client: PoolClient, profileId: string): Promise<void> {
  await client.query('DELETE FROM memberships WHERE profile_id = $1', [profileId]);
}
