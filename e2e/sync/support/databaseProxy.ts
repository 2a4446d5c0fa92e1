import { connect, createServer, type Socket } from 'node:net';
import { listenOnLoopback, LOOPBACK_HOST } from '../../../dev/node/support/loopback.ts';

const DEFAULT_POSTGRES_PORT = 5432;

/** A TCP proxy through which PostgreSQL appears to stop and start, while the cluster runs on. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let isAvailable = true;

  const server = createServer((client) => {
    if (!isAvailable) return client.destroy();
    const upstream = connect(Number(port || DEFAULT_POSTGRES_PORT), hostname);
    for (const [socket, peer] of [
      [client, upstream],
      [upstream, client],
    ]) {
      sockets.add(socket);
      socket.pipe(peer);
      socket.on('error', () => peer.destroy());
      socket.on('close', () => sockets.delete(socket));
    }
  });

  const url = new URL(databaseUrl);
  url.host = `${LOOPBACK_HOST}:${await listenOnLoopback(server)}`;
  server.unref();

  return {
    url: url.href,
    setAvailable(value: boolean) {
      isAvailable = value;
      if (!isAvailable) sockets.forEach((socket) => socket.destroy());
    },
  };
}
