import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { runner as migrateSchema } from 'node-pg-migrate';
import type { Pool } from 'pg';
import { resolveServerPath } from '../config/serverPaths.ts';

/** Applies the pending migrations and returns their count. A lock serializes concurrent calls. */
export async function migrateDatabase(pool: Pool): Promise<number> {
  await migrateJobQueue({ pgPool: pool });
  const client = await pool.connect();
  try {
    const migrations = await migrateSchema({
      dbClient: client,
      dir: resolveServerPath('migrations'),
      migrationsTable: 'migrations',
      direction: 'up',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: () => undefined,
    });
    return migrations.length;
  } finally {
    client.release();
  }
}
