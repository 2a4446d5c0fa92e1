import type { LocalDatabase, Transaction } from './localDatabase';
import { enqueueChanges } from './outbox';
import type { StoredCollection } from './recordTypes';

// A copy with an unsent change waits: the change replaces it when sent, but can also be discarded.
const LOST_ROWS = `records WHERE profile_id = ? AND is_unconfirmed
  AND (collection, profile_id, id) NOT IN (SELECT collection, profile_id, id FROM outbox)`;

type LostRow = { collection: StoredCollection; id: string; body: string | null; version: number };

/** Each copy stays unconfirmed until a pull returns its version. */
export async function markRecordsUnconfirmed(
  transaction: Transaction,
  profileId: string,
): Promise<void> {
  await transaction.query(
    "UPDATE records SET is_unconfirmed = 1 WHERE profile_id = ? AND collection <> 'profiles'",
    [profileId],
  );
}

/**
 * After a complete pull, moves the copies that a restored server did not return into the outbox.
 * Returns whether there were any.
 */
export async function requeueLostRecords(
  database: LocalDatabase,
  profileId: string,
  createUuid: () => string,
): Promise<boolean> {
  const [firstRow] = await database.query(`SELECT 1 FROM ${LOST_ROWS} LIMIT 1`, [profileId]);
  if (!firstRow) return false;

  await database.write(async (transaction) => {
    const rows = await transaction.query<LostRow>(
      `SELECT collection, id, body, version FROM ${LOST_ROWS} ORDER BY version`,
      [profileId],
    );
    const changes = rows.map(({ collection, id, body, version }) => ({
      collection,
      id,
      fields: JSON.parse(body ?? 'null'),
      recoveredVersion: version,
    }));

    // The next pull starts again, and replaces these rows with whatever the server holds.
    await transaction.query(`DELETE FROM ${LOST_ROWS}`, [profileId]);
    await transaction.query('UPDATE profile_states SET cursor = NULL WHERE profile_id = ?', [
      profileId,
    ]);
    return [await enqueueChanges(transaction, profileId, changes, createUuid)];
  });
  return true;
}
