import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { run as startWorker } from 'graphile-worker';
import { OperatorError } from './cli/OperatorError.ts';
import type { Dependencies } from './dependencies.ts';
import { createApp } from './http/createApp.ts';
import type { Route } from './http/defineRoute.ts';
import { createWorkerOptions } from './jobs/workerOptions.ts';
import { createRoutes } from './routes.ts';

const SHUTDOWN_TIMEOUT_MS = 10_000;
// Longer than the 60 s idle timeout of common proxies, so that the proxy closes first.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

async function startHttpServer(dependencies: Dependencies, routes: Route[]): Promise<Server> {
  const { HOST, PORT } = dependencies.config;
  const server = createApp(dependencies, routes).listen(PORT, HOST);
  server.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  await once(server, 'listening').catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(`Cannot listen on HOST ${HOST}, PORT ${PORT}: ${error.code}`);
  });
  return server;
}

async function stopHttpServer(server: Server): Promise<void> {
  // A connection that is busy now becomes idle after its response, and would then stay open.
  const idleTimer = setInterval(() => server.closeIdleConnections(), 100);
  const forceTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(forceTimer);
}

/** A failure is only logged, because the route's first request fills the cache too. */
async function warmUpRoutes({ logger }: Dependencies, routes: Route[]): Promise<void> {
  await Promise.all(routes.map((route) => route.warmUp?.())).catch((error: unknown) =>
    logger.warn({ err: error }, 'Route warm-up failed'),
  );
}

function waitForTerminationSignal(): Promise<void> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

/** Serves requests and runs jobs until SIGINT or SIGTERM, then finishes those in progress. */
export async function serveUntilSignal(dependencies: Dependencies): Promise<void> {
  const terminationSignal = waitForTerminationSignal();
  const worker = await startWorker(createWorkerOptions(dependencies));
  try {
    const routes = createRoutes(dependencies);
    const server = await startHttpServer(dependencies, routes);
    const { port } = server.address() as AddressInfo;
    dependencies.logger.info({ port }, 'Server is listening');

    await Promise.all([warmUpRoutes(dependencies, routes), terminationSignal]);
    dependencies.logger.info('Server is shutting down');
    await stopHttpServer(server);
  } finally {
    await worker.stop();
  }
}
