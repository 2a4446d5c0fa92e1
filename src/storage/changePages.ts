import type { LocalDatabase } from './localDatabase';
import { enqueueChanges } from './outbox';
import type { Author, Member, ServerCopy, ServerProfile, StoredCollection } from './recordTypes';
import { mergeServerCopies, replaceServerCopy, toProfileCopy } from './serverCopies';

export type ChangePage = {
  items: ServerCopy[];
  profile: ServerProfile;
  members: Member[];
  authors: Author[];
  cursor: string;
  hasMore: boolean;
  /** True when the server's epoch differs from the cursor's, so the feed starts again. */
  isReset: boolean;
};

export async function getCursor(
  database: LocalDatabase,
  profileId: string,
): Promise<string | undefined> {
  const [row] = await database.query<{ cursor: string | null }>(
    'SELECT cursor FROM profile_states WHERE profile_id = ?',
    [profileId],
  );
  return row?.cursor ?? undefined;
}

/**
 * Stores a page and its cursor in one transaction, so an interrupted pull resumes exactly.
 * Returns the page's collections, which the caller publishes.
 */
export async function storeChangePage(
  database: LocalDatabase,
  page: ChangePage,
): Promise<StoredCollection[]> {
  const profileId = page.profile.id;
  let collections: StoredCollection[] = [];

  await database.write(async (transaction) => {
    const profileCopy = toProfileCopy(page.profile);
    if (page.isReset) {
      await transaction.query('UPDATE records SET is_unconfirmed = 1 WHERE profile_id = ?', [
        profileId,
      ]);
      await replaceServerCopy(transaction, profileId, profileCopy);
    }
    const copies = [profileCopy, ...page.items];
    collections = await mergeServerCopies(transaction, profileId, copies);
    await transaction.query(
      `INSERT INTO profile_states (profile_id, cursor, members, authors, last_synced_at)
       VALUES (?, ?, ?, ?, ?)
       ON CONFLICT DO UPDATE SET cursor = excluded.cursor, members = excluded.members,
         authors = excluded.authors,
         last_synced_at = coalesce(excluded.last_synced_at, last_synced_at)`,
      [
        profileId,
        page.cursor,
        JSON.stringify(page.members),
        JSON.stringify(page.authors),
        page.hasMore ? null : new Date().toISOString(),
      ],
    );
    return [];
  });
  return collections;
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
  const unconfirmedRows = 'records WHERE profile_id = ? AND is_unconfirmed';
  const [firstRow] = await database.query(`SELECT 1 FROM ${unconfirmedRows} LIMIT 1`, [profileId]);
  if (!firstRow) return false;

  await database.write(async (transaction) => {
    // An unsent change is newer than the lost copy, and replaces it.
    const rows = await transaction.query<{
      collection: StoredCollection;
      id: string;
      body: string | null;
      recoveredVersion: number;
    }>(
      `SELECT collection, id, body, version AS recoveredVersion FROM ${unconfirmedRows}
         AND (collection, profile_id, id) NOT IN (SELECT collection, profile_id, id FROM outbox)
       ORDER BY version`,
      [profileId],
    );
    const changes = rows.map(({ body, ...change }) => ({
      ...change,
      fields: JSON.parse(body ?? 'null'),
    }));

    // The next pull starts again, and replaces these rows with whatever the server holds.
    await transaction.query(`DELETE FROM ${unconfirmedRows}`, [profileId]);
    await transaction.query('UPDATE profile_states SET cursor = NULL WHERE profile_id = ?', [
      profileId,
    ]);
    return [await enqueueChanges(transaction, profileId, changes, createUuid)];
  });
  return true;
}
