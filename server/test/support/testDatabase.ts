import { randomUUID } from 'node:crypto';
import { loadConfig } from '../../src/config/config.ts';
import { replaceDatabaseName, withMaintenanceClient } from '../../src/db/createDatabase.ts';

export type TestDatabase = { name: string; url: string; drop: () => Promise<void> };

/** Creates a throwaway database in the cluster of `TEST_DATABASE_URL`, from a template. */
export async function createTestDatabase(templateName: string): Promise<TestDatabase> {
  const clusterUrl = loadConfig({ DATABASE_URL: process.env.TEST_DATABASE_URL }).DATABASE_URL;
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
