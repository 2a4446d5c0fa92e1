import type { Instant } from '../../domain/dates/dateTypes.ts';
import type { LocalDatabase } from './localDatabase';
import { listLocalProfiles } from './profileStore';
import type { Author, LocalProfile, Member } from './recordTypes';
import { readSettings } from './settings';

type ProfileState = {
  members: Member[];
  authors: Author[];
  lastSyncedAt: Instant | null;
  /** True when a pull has completed, or the profile was created on this phone. */
  isComplete: boolean;
};

type UnsentCounts = { pendingCount: number; failedCount: number; withdrawalCount: number };

/** A profile that the user can no longer reach. Its unsent items remain until they are discarded. */
export type LostProfile = { id: string; name: string; unsentCount: number };

/** The small part of the database that is kept in memory, so screens can read it synchronously. */
export type AccountSnapshot = {
  profiles: LocalProfile[];
  /** Keyed by profile id. */
  profileStates: Record<string, ProfileState>;
  /** Keyed by profile id. Several changes of one record count once. */
  unsentCounts: Record<string, UnsentCounts>;
  lostProfiles: LostProfile[];
  settings: Record<string, unknown>;
};

type ProfileStateRow = {
  profile_id: string;
  members: string;
  authors: string;
  last_synced_at: Instant | null;
  is_created_locally: number;
  lost_profile_name: string | null;
};

async function countUnsentItems(database: LocalDatabase): Promise<Record<string, UnsentCounts>> {
  const rows = await database.query<UnsentCounts & { profileId: string }>(
    `SELECT profile_id AS profileId, count(*) - count(failure) AS pendingCount,
       count(failure) AS failedCount, sum(collection = 'research-consent') AS withdrawalCount
     FROM (
       -- With max(), SQLite takes the other columns from each record's latest row.
       SELECT profile_id, collection, failure, max(sequence) FROM outbox
       GROUP BY collection, profile_id, id
     )
     GROUP BY profile_id`,
  );
  return Object.fromEntries(rows.map(({ profileId, ...counts }) => [profileId, counts]));
}

export async function readAccountSnapshot(
  database: LocalDatabase,
  userId: string,
): Promise<AccountSnapshot> {
  // The four reads enter the queue together, so no write runs between them.
  const [profiles, stateRows, unsentCounts, settings] = await Promise.all([
    listLocalProfiles(database, userId),
    database.query<ProfileStateRow>('SELECT * FROM profile_states'),
    countUnsentItems(database),
    readSettings(database),
  ]);

  const profileStates = Object.fromEntries(
    stateRows.map((row) => [
      row.profile_id,
      {
        members: JSON.parse(row.members),
        authors: JSON.parse(row.authors),
        lastSyncedAt: row.last_synced_at,
        isComplete: row.last_synced_at !== null || row.is_created_locally === 1,
      },
    ]),
  );
  const lostProfiles = stateRows.flatMap(({ profile_id: id, lost_profile_name: name }) => {
    const { pendingCount = 0, failedCount = 0 } = unsentCounts[id] ?? {};
    return name === null ? [] : [{ id, name, unsentCount: pendingCount + failedCount }];
  });
  return { profiles, profileStates, unsentCounts, lostProfiles, settings };
}
