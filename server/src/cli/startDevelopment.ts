import { createDatabaseIfMissing } from '../db/createDatabase.ts';
import { migrateDatabase } from '../db/migrateDatabase.ts';
import { importCatalog } from '../modules/foods/import/importCatalog.ts';
import { importPlaces } from '../modules/places/import/importPlaces.ts';
import { serveUntilSignal } from '../server.ts';
import { runCommand, withDependencies } from './runCommand.ts';

await runCommand(async (config) => {
  await createDatabaseIfMissing(config.DATABASE_URL);
  await withDependencies(config, async (dependencies) => {
    await migrateDatabase(dependencies.pool);
    await importCatalog(dependencies, { writeLine: console.log });
    if (config.PLACE_DATA_DIRECTORY) await importPlaces(dependencies, { writeLine: console.log });
    await serveUntilSignal(dependencies);
  });
});
