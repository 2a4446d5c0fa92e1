import type { PoolClient } from 'pg';
import { INVITE_VALIDITY_HOURS, type InviteRole } from '../../../../domain/invites/invite.ts';
import type { Queryable } from '../../db/pool.ts';
import type { ProfileMember } from '../profiles/profileAccess.ts';
import type { Invite } from './invites.schemas.ts';

const INVITE_COLUMNS = `
  code, profile_id AS "profileId", role, created_by AS "createdBy", expires_at AS "expiresAt",
  CASE WHEN status = 'open' AND expires_at <= now() THEN 'expired' ELSE status END AS status`;

/** Returns undefined when `code` is taken. */
export async function insertInvite(
  client: PoolClient,
  { profileId, userId }: ProfileMember,
  code: string,
  role: InviteRole,
): Promise<Invite | undefined> {
  const { rows } = await client.query<Invite>(
    `INSERT INTO invites (code, profile_id, role, created_by, expires_at)
     VALUES ($1, $2, $3, $4, now() + make_interval(hours => $5))
     ON CONFLICT DO NOTHING RETURNING ${INVITE_COLUMNS}`,
    [code, profileId, role, userId, INVITE_VALIDITY_HOURS],
  );
  return rows[0];
}

export async function findInvite(database: Queryable, code: string): Promise<Invite | undefined> {
  const { rows } = await database.query<Invite>(
    `SELECT ${INVITE_COLUMNS} FROM invites WHERE code = $1`,
    [code],
  );
  return rows[0];
}

export async function listOpenInvites(database: Queryable, profileId: string): Promise<Invite[]> {
  const { rows } = await database.query<Invite>(
    `SELECT ${INVITE_COLUMNS} FROM invites
     WHERE profile_id = $1 AND status = 'open' AND expires_at > now() ORDER BY created_at DESC`,
    [profileId],
  );
  return rows;
}

/** Returns false when the profile has no open invite with this code. */
export async function closeInvite(
  client: PoolClient,
  { profileId, code }: Pick<Invite, 'profileId' | 'code'>,
  status: 'used' | 'revoked',
): Promise<boolean> {
  const { rowCount } = await client.query(
    `UPDATE invites SET status = $3 WHERE profile_id = $1 AND code = $2 AND status = 'open'`,
    [profileId, code, status],
  );
  return rowCount === 1;
}

/** A former owner knows the codes that they created, and could rejoin with one. */
export async function revokeInvitesOfMember(
  client: PoolClient,
  { profileId, userId }: ProfileMember,
): Promise<void> {
  await client.query(
    `UPDATE invites SET status = 'revoked'
     WHERE profile_id = $1 AND created_by = $2 AND status = 'open'`,
    [profileId, userId],
  );
}

export async function deleteInvites(client: PoolClient, profileId: string): Promise<void> {
  await client.query('DELETE FROM invites WHERE profile_id = $1', [profileId]);
}
