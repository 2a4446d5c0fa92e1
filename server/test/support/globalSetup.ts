import type { TestProject } from 'vitest/node';
import { withDependencies } from '../../src/cli/runCommand.ts';
import { loadConfig } from '../../src/config/config.ts';
import { migrateDatabase } from '../../src/db/migrateDatabase.ts';
import { createTestDatabase } from './testDatabase.ts';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseName: string;
  }
}

/** Migrates one database, which each test file then copies. */
export default async function createTemplateDatabase(project: TestProject) {
  const template = await createTestDatabase('template0');
  await withDependencies(loadConfig({ DATABASE_URL: template.url }), async ({ pool }) => {
    await migrateDatabase(pool);
  });
  project.provide('templateDatabaseName', template.name);
  return template.drop;
}
