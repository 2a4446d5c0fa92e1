import type { ActivityMetric } from '../../../../domain/activity/dailyActivity.ts';
import type { Queryable } from '../../db/pool.ts';

export type Connection = {
  profileId: string;
  /** The member who signed in to Google. */
  userId: string;
  deviceLinkId: string;
  /** The hash of Google's health user id. */
  accountHash: string;
  encryptedRefreshToken: string;
  grantedMetrics: ActivityMetric[];
};

const CONNECTION_COLUMNS = `
  profile_id AS "profileId", user_id AS "userId", device_link_id AS "deviceLinkId",
  account_hash AS "accountHash", encrypted_refresh_token AS "encryptedRefreshToken",
  granted_metrics AS "grantedMetrics"`;

export async function findConnection(
  database: Queryable,
  profileId: string,
): Promise<Connection | undefined> {
  const { rows } = await database.query<Connection>(
    `SELECT ${CONNECTION_COLUMNS} FROM google_health_connections WHERE profile_id = $1`,
    [profileId],
  );
  return rows[0];
}

export async function isAccountConnected(
  database: Queryable,
  accountHash: string,
): Promise<boolean> {
  const { rowCount } = await database.query(
    'SELECT FROM google_health_connections WHERE account_hash = $1',
    [accountHash],
  );
  return rowCount === 1;
}

export async function listConnectedProfileIds(database: Queryable): Promise<string[]> {
  const { rows } = await database.query<{ profileId: string }>(
    'SELECT profile_id AS "profileId" FROM google_health_connections',
  );
  return rows.map(({ profileId }) => profileId);
}

/** Returns false if another profile is connected to the same Google account. */
export async function insertConnection(
  database: Queryable,
  connection: Connection,
): Promise<boolean> {
  const { profileId, userId, deviceLinkId, accountHash, encryptedRefreshToken, grantedMetrics } =
    connection;
  const { rowCount } = await database.query(
    `INSERT INTO google_health_connections
       (profile_id, user_id, device_link_id, account_hash, encrypted_refresh_token, granted_metrics)
     VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT (account_hash) DO NOTHING`,
    [profileId, userId, deviceLinkId, accountHash, encryptedRefreshToken, grantedMetrics],
  );
  return rowCount === 1;
}

export async function deleteConnection(
  database: Queryable,
  profileId: string,
): Promise<Connection | undefined> {
  const { rows } = await database.query<Connection>({
    name: 'deleteConnection',
    text: `DELETE FROM google_health_connections WHERE profile_id = $1 RETURNING ${CONNECTION_COLUMNS}`,
    values: [profileId],
  });
  return rows[0];
}
