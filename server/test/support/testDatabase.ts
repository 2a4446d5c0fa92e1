import { randomUUID } from 'node:crypto';
import { loadConfig } from '../../src/config/config.ts';
import { replaceDatabaseName, withMaintenanceClient } from '../../src/db/createDatabase.ts';

type TestDatabase = { name: string; url: string; drop: () => Promise<void> };

/** Copies a template in the cluster of `TEST_DATABASE_URL`, or else of `DATABASE_URL`. */
export async function createTestDatabase(templateName: string): Promise<TestDatabase> {
  const { TEST_DATABASE_URL, DATABASE_URL } = process.env;
  const clusterUrl = loadConfig({ DATABASE_URL: TEST_DATABASE_URL || DATABASE_URL }).DATABASE_URL;
  const runStatement = (sql: string) =>
    withMaintenanceClient(clusterUrl, (client) => client.query(sql));
  const name = `plumtally_test_${randomUUID().replaceAll('-', '')}`;

  await runStatement(`CREATE DATABASE ${name} ENCODING 'UTF8' TEMPLATE ${templateName}`);
  return {
    name,
    url: replaceDatabaseName(clusterUrl, name),
    drop: () => runStatement(`DROP DATABASE ${name} WITH (FORCE)`),
  };
}
