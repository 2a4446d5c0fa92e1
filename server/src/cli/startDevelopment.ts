import { createDatabaseIfMissing } from '../db/createDatabase.ts';
import { migrateDatabase } from '../db/migrateDatabase.ts';
import { serveUntilSignal } from '../server.ts';
import { runCommand, withDependencies } from './runCommand.ts';

await runCommand(async (config) => {
  await createDatabaseIfMissing(config.DATABASE_URL);
  await withDependencies(config, async (dependencies) => {
    await migrateDatabase(dependencies.pool);
    await serveUntilSignal(dependencies);
  });
});
