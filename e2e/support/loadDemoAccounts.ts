import { Client } from 'pg';
import { prepareDemoAccounts, type DemoAccounts } from '../../dev/node/seed/demoAccounts.ts';
import { seedDemoData } from '../../dev/node/seed/seedDemoData.ts';
import type { Backend } from '../../dev/node/support/backend.ts';

/** Seeds the demo data in the first worker that asks for it; the others wait for that one. */
export async function loadDemoAccounts(backend: Backend): Promise<DemoAccounts> {
  const client = new Client(backend.databaseUrl);
  await client.connect();
  try {
    await client.query("SELECT pg_advisory_lock(hashtext('e2e_demo_seed'))");
    const { rows } = await client.query("SELECT to_regnamespace('e2e_demo_seed') AS marker");
    if (rows[0].marker === null) {
      await seedDemoData(backend.apiUrl, backend.environment);
      await client.query('CREATE SCHEMA e2e_demo_seed');
    }
    return await prepareDemoAccounts(backend.apiUrl);
  } finally {
    await client.end();
  }
}
