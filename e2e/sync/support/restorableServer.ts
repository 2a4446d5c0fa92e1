import {
  RAISED_RATE_LIMITS,
  runServerCommand,
  startApiServer,
} from '../../../dev/node/support/apiServer.ts';
import {
  createThrowawayDatabase,
  queryDatabase,
} from '../../../dev/node/support/throwawayDatabase.ts';

function createEnvironment(databaseUrl: string) {
  return { LOG_LEVEL: 'error', DATABASE_URL: databaseUrl, ...RAISED_RATE_LIMITS };
}

function getDatabaseName(databaseUrl: string) {
  return new URL(databaseUrl).pathname.slice(1);
}

/** Starts a server on a database of its own, which can be backed up and restored once. */
export async function startRestorableServer() {
  const original = await createThrowawayDatabase();
  const backup = await createThrowawayDatabase();
  await runServerCommand(['migrate'], createEnvironment(original.url));
  let server = await startApiServer(createEnvironment(original.url));

  async function restartServer(databaseUrl: string, whileStopped: () => Promise<unknown>) {
    await server.stop('SIGKILL');
    await whileStopped();
    server = await startApiServer({ ...createEnvironment(databaseUrl), PORT: `${server.port}` });
  }

  return {
    url: server.url,

    // Copying a database requires that no other session is connected to it.
    createBackup: () =>
      restartServer(original.url, async () => {
        await backup.drop();
        const [source, target] = [original.url, backup.url].map(getDatabaseName);
        await queryDatabase(original.url, `CREATE DATABASE ${target} TEMPLATE ${source}`);
      }),

    restoreBackup: () =>
      restartServer(backup.url, () =>
        runServerCommand(['rotateSyncEpoch'], createEnvironment(backup.url)),
      ),

    async stop() {
      await server.stop('SIGKILL');
      await Promise.all([original.drop(), backup.drop()]);
    },
  };
}
