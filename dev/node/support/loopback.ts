import { once } from 'node:events';
import { createServer, type AddressInfo, type Server } from 'node:net';
import { promisify } from 'node:util';

export const LOOPBACK_HOST = '127.0.0.1';
export const WILDCARD_HOSTS = ['0.0.0.0', '::'];

/** Returns the bound port. A `port` of 0 lets the operating system choose one. */
export async function listenOnLoopback(server: Server, port = 0): Promise<number> {
  await once(server.listen(port, LOOPBACK_HOST), 'listening');
  return (server.address() as AddressInfo).port;
}

/** Returns a port that is free now. Rejects with EADDRINUSE if a given `port` is not. */
export async function findFreePort(port = 0): Promise<number> {
  const server = createServer();
  const freePort = await listenOnLoopback(server, port);
  await promisify(server.close.bind(server))();
  return freePort;
}
