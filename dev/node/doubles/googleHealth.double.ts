import { listenOnLoopback, LOOPBACK_HOST } from '../support/loopback.ts';
import { createDoubleEnvironment, createGoogleHealthDouble } from './googleHealth/doubleServer.ts';
import type { DoubleContext, RunningDouble } from './startDoubles.ts';

export async function startDouble({ apiUrl }: DoubleContext): Promise<RunningDouble> {
  const { httpServer } = createGoogleHealthDouble();
  const doubleUrl = `http://${LOOPBACK_HOST}:${await listenOnLoopback(httpServer)}`;
  return {
    environment: createDoubleEnvironment(doubleUrl, apiUrl),
    stop: async () => httpServer.close().closeAllConnections(),
  };
}
