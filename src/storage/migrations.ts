import type { LocalDatabase } from './localDatabase';

const INITIAL_SCHEMA = `
-- The server's copies. A null body is a tombstone.
CREATE TABLE records (
  profile_id TEXT NOT NULL,
  collection TEXT NOT NULL,
  id TEXT NOT NULL,
  version INTEGER NOT NULL,
  sort_date TEXT NOT NULL,
  sort_time TEXT NOT NULL,
  -- Set when a pull starts over, until the server returns this same version.
  is_unconfirmed INTEGER NOT NULL DEFAULT 0,
  body TEXT,
  PRIMARY KEY (collection, profile_id, id)
);
CREATE INDEX records_by_date ON records (collection, profile_id, sort_date, sort_time, id)
  WHERE body IS NOT NULL;
CREATE INDEX records_unconfirmed ON records (profile_id) WHERE is_unconfirmed;

-- One row per local change. A null body is a deletion.
CREATE TABLE outbox (
  sequence INTEGER PRIMARY KEY AUTOINCREMENT,
  idempotency_key TEXT NOT NULL,
  profile_id TEXT NOT NULL,
  collection TEXT NOT NULL,
  id TEXT NOT NULL,
  sort_date TEXT NOT NULL,
  sort_time TEXT NOT NULL,
  queued_at TEXT NOT NULL,
  -- The version of a copy that is re-sent because a restore of the server may have lost it.
  recovered_version INTEGER,
  failure TEXT,
  body TEXT
);
CREATE INDEX outbox_by_record ON outbox (collection, profile_id, id);
CREATE INDEX outbox_by_date ON outbox (collection, profile_id, sort_date, sort_time, id);
CREATE INDEX outbox_in_send_order ON outbox (profile_id, collection <> 'profiles', sequence)
  WHERE failure IS NULL;

CREATE TABLE profile_states (
  profile_id TEXT PRIMARY KEY,
  cursor TEXT,
  members TEXT NOT NULL DEFAULT '[]',
  authors TEXT NOT NULL DEFAULT '[]',
  last_synced_at TEXT,
  is_created_locally INTEGER NOT NULL DEFAULT 0,
  -- The profile's name, kept for the notice after access to it is lost.
  lost_profile_name TEXT
);

CREATE TABLE settings (key TEXT PRIMARY KEY, value TEXT NOT NULL);

-- Each record's latest unsent change, with the server's copy that it replaces.
CREATE VIEW unsent_changes AS
SELECT outbox.*, records.body AS server_body
FROM outbox LEFT JOIN records USING (collection, profile_id, id)
WHERE NOT EXISTS (
  SELECT 1 FROM outbox AS later
  WHERE (later.collection, later.profile_id, later.id)
      = (outbox.collection, outbox.profile_id, outbox.id)
    AND later.sequence > outbox.sequence
);

-- What screens read: the server's copies overlaid by the outbox. The casts give both branches the
-- same column affinities, without which SQLite sorts every row instead of merging two indexes.
CREATE VIEW visible_records AS
SELECT profile_id, collection, id, sort_date, sort_time, body AS server_body,
  CAST(NULL AS TEXT) AS unsent_body, CAST(NULL AS TEXT) AS queued_at, CAST(NULL AS TEXT) AS failure
FROM records
WHERE body IS NOT NULL AND NOT EXISTS (
  SELECT 1 FROM outbox
  WHERE (outbox.collection, outbox.profile_id, outbox.id)
      = (records.collection, records.profile_id, records.id)
)
UNION ALL
SELECT profile_id, collection, id, sort_date, sort_time, server_body, body, queued_at, failure
FROM unsent_changes
WHERE body IS NOT NULL;
`;

/** `PRAGMA user_version` holds the number of migrations that a database has applied. */
const MIGRATIONS = [INITIAL_SCHEMA];

export async function migrateDatabase(database: LocalDatabase): Promise<void> {
  const [row] = await database.query<{ user_version: number }>('PRAGMA user_version');
  const pendingMigrations = MIGRATIONS.slice(row?.user_version);
  if (pendingMigrations.length === 0) return;

  await database.write(async (transaction) => {
    for (const migration of pendingMigrations) await transaction.execute(migration);
    await transaction.execute(`PRAGMA user_version = ${MIGRATIONS.length}`);
    return [];
  });
}
