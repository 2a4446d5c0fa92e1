import type { Environment } from '../support/childProcess.ts';
import { loadModules } from '../support/loadModules.ts';
import { prepareDemoAccounts } from './demoAccounts.ts';
import { createSeedContext, type SeedContext } from './seedContext.ts';

type SeederModule = { seedRecords: (context: SeedContext) => Promise<void> };

/** Calls `seedRecords` of every `*.seeder.ts` file in this directory, in name order. */
export async function seedDemoData(apiUrl: string, serverEnvironment: Environment): Promise<void> {
  const context = createSeedContext(await prepareDemoAccounts(apiUrl), serverEnvironment);
  for (const seeder of loadModules<SeederModule>(__dirname, '.seeder.ts')) {
    await seeder.exports.seedRecords(context);
  }
}
