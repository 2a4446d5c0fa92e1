import { test as baseTest } from '@playwright/test';
import type { QueryResultRow } from 'pg';
import { createProfile, type ApiProfile } from '../../dev/node/api/profiles.ts';
import { registerUser, type ApiUser, type Registration } from '../../dev/node/api/users.ts';
import type { DemoAccounts } from '../../dev/node/seed/demoAccounts.ts';
import { startApiServer, type ApiServer } from '../../dev/node/support/apiServer.ts';
import type { Backend } from '../../dev/node/support/backend.ts';
import type { Environment } from '../../dev/node/support/childProcess.ts';
import { queryDatabase } from '../../dev/node/support/throwawayDatabase.ts';
import { startTestBackend } from './startTestBackend.ts';
import { loadDemoAccounts } from './loadDemoAccounts.ts';
import { readRunSettings } from './runSettings.ts';

const DEMO_SEED_TIMEOUT_MS = 600_000;

type BackendFixtures = {
  /** Set with `test.use` to give each test its own database, doubles and server settings. */
  isolatedEnvironment: Environment | null;
  backend: Backend;
  createUser: (overrides?: Partial<Registration>) => Promise<ApiUser>;
  /** A new adult account. */
  user: ApiUser;
  /** A child's PKU profile that `user` owns, with no records. */
  profile: ApiProfile;
  /** The demo data, which the whole run shares: tests must not change it. */
  demo: DemoAccounts;
  runSql: <Row extends QueryResultRow>(sql: string, parameters?: unknown[]) => Promise<Row[]>;
  /** Starts another server instance on the same database. It is killed after the test. */
  startServer: (overrides?: Environment) => Promise<ApiServer>;
};

export const backendTest = baseTest.extend<BackendFixtures>({
  isolatedEnvironment: [null, { option: true }],

  backend: async ({ isolatedEnvironment }, use) => {
    const isolatedBackend = isolatedEnvironment && (await startTestBackend(isolatedEnvironment));
    await use(isolatedBackend ?? readRunSettings().backend);
    await isolatedBackend?.stop();
  },

  createUser: ({ backend }, use) => use((overrides) => registerUser(backend.apiUrl, overrides)),

  user: async ({ createUser }, use) => use(await createUser()),

  profile: async ({ user }, use) => use(await createProfile(user)),

  demo: [
    async ({ backend }, use) => use(await loadDemoAccounts(backend)),
    { timeout: DEMO_SEED_TIMEOUT_MS },
  ],

  runSql: ({ backend }, use) =>
    use((sql, parameters) => queryDatabase(backend.databaseUrl, sql, parameters)),

  startServer: async ({ backend }, use) => {
    const servers: ApiServer[] = [];
    await use(async (overrides) => {
      const server = await startApiServer({ ...backend.environment, ...overrides });
      servers.push(server);
      return server;
    });
    await Promise.all(servers.map((server) => server.stop('SIGKILL')));
  },
});
