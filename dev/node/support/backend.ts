import { startDoubles } from '../doubles/startDoubles.ts';
import { RAISED_RATE_LIMITS, runServerCommand, startApiServer } from './apiServer.ts';
import type { Environment } from './childProcess.ts';
import { findFreePort, LOOPBACK_HOST } from './loopback.ts';
import { createThrowawayDatabase } from './throwawayDatabase.ts';

export type Backend = {
  apiUrl: string;
  databaseUrl: string;
  /** The server's settings, those of the doubles included, without PORT. */
  environment: Environment;
  serverPid: number | undefined;
};

export type RunningBackend = Backend & { stop: () => Promise<void> };

type BackendOptions = {
  environment: Environment;
  foodImportArguments: string[];
  nodeArguments?: string[];
};

/** Starts the real server and the doubles on a throwaway database that holds imported foods. */
export async function startBackend(options: BackendOptions): Promise<RunningBackend> {
  const database = await createThrowawayDatabase();
  const port = await findFreePort();
  const apiUrl = `http://${LOOPBACK_HOST}:${port}`;
  const doubles = await startDoubles({ apiUrl, printLine: () => undefined });
  const environment = {
    LOG_LEVEL: 'error',
    DATABASE_URL: database.url,
    ...RAISED_RATE_LIMITS,
    ...doubles.environment,
    ...options.environment,
  };

  async function releaseResources(): Promise<void> {
    await doubles.stop();
    await database.drop();
  }

  try {
    await runServerCommand(['migrate'], environment);
    await runServerCommand(['importFoods', ...options.foodImportArguments], environment);
    const server = await startApiServer(
      { ...environment, PORT: String(port) },
      { nodeArguments: options.nodeArguments, inheritsOutput: true },
    );
    return {
      apiUrl,
      databaseUrl: database.url,
      environment,
      serverPid: server.pid,
      stop: () => server.stop('SIGKILL').then(releaseResources),
    };
  } catch (error) {
    await releaseResources();
    throw error;
  }
}
