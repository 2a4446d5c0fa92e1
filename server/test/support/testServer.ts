import { once } from 'node:events';
import supertest from 'supertest';
import { afterAll, inject } from 'vitest';
import { loadConfig } from '../../src/config/config.ts';
import { createDependencies } from '../../src/dependencies.ts';
import { createApp } from '../../src/http/createApp.ts';
import { createLogger } from '../../src/logging/logger.ts';
import { createTestDatabase } from './testDatabase.ts';

const UNLIMITED = '1000000';

/**
 * Starts the app on loopback with its own migrated database, until the test file ends.
 * Call it at the top level of the file. `environment` overrides configuration variables.
 */
export async function startTestServer(environment: Record<string, string> = {}) {
  const database = await createTestDatabase(inject('templateDatabaseName'));
  const config = loadConfig({
    NODE_ENV: 'test',
    DATABASE_URL: database.url,
    API_RATE_LIMIT_PER_MINUTE: UNLIMITED,
    AUTH_RATE_LIMIT_PER_MINUTE: UNLIMITED,
    INVITE_ATTEMPT_LIMIT_PER_HOUR: UNLIMITED,
    EXPORT_LIMIT_PER_HOUR: UNLIMITED,
    REPORT_LIMIT_PER_HOUR: UNLIMITED,
    ...environment,
  });
  const logLines: string[] = [];
  const logger = createLogger(config, { write: (line) => void logLines.push(line) });
  const dependencies = createDependencies(config, logger);
  const httpServer = createApp(dependencies).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');

  afterAll(async () => {
    httpServer.close().closeAllConnections();
    await dependencies.pool.end();
    await database.drop();
  });
  return { ...dependencies, httpServer, logLines, api: supertest(httpServer) };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
