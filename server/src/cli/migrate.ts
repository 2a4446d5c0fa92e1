import { migrateDatabase } from '../db/migrateDatabase.ts';
import { runCommand, withDependencies } from './runCommand.ts';

await runCommand((config) =>
  withDependencies(config, async ({ pool }) => {
    const migrationCount = await migrateDatabase(pool);
    console.log(`Applied ${migrationCount} migrations.`);
  }),
);
