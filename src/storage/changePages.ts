import type { LocalDatabase, Transaction } from './localDatabase';
import { markRecordsUnconfirmed } from './lostRecords';
import type { Author, Member, ServerCopy, ServerProfile, StoredCollection } from './recordTypes';
import {
  isProfileEditLost,
  mergeServerCopies,
  replaceServerCopy,
  toProfileCopy,
} from './serverCopies';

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

async function isFirstPull(transaction: Transaction, profileId: string): Promise<boolean> {
  const rows = await transaction.query(
    `SELECT 1 FROM profile_states
     WHERE profile_id = ? AND (cursor IS NOT NULL OR last_synced_at IS NOT NULL)`,
    [profileId],
  );
  return rows.length === 0;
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
    // Without a cursor the server cannot report a restore, which may have lost records just sent.
    if (page.isReset || (await isFirstPull(transaction, profileId))) {
      await markRecordsUnconfirmed(transaction, profileId);
    }
    const profileCopy = toProfileCopy(page.profile);
    if (!(await isProfileEditLost(transaction, profileCopy))) {
      if (page.isReset) await replaceServerCopy(transaction, profileId, profileCopy);
      else await mergeServerCopies(transaction, profileId, [profileCopy]);
    }
    collections = ['profiles', ...(await mergeServerCopies(transaction, profileId, page.items))];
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
