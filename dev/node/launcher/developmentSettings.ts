import { networkInterfaces } from 'node:os';
import { findFreePort, LOOPBACK_HOST, WILDCARD_HOSTS } from '../support/loopback.ts';

const LOOPBACK_HOSTS = [LOOPBACK_HOST, 'localhost'];

export type DevelopmentSettings = {
  apiPort: number;
  metroPort: number;
  /** The address on which the API listens. */
  listenHost: string;
  /** The address at which the app reaches the API and Metro. */
  appHost: string;
  isLoopbackOnly: boolean;
  apiUrl: string;
};

async function readFreePort(variableName: string, defaultPort: number): Promise<number> {
  const text = process.env[variableName] || String(defaultPort);
  const port = Number(text);
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    throw new Error(`${variableName} must be an integer in [1, 65535], received "${text}"`);
  }
  return findFreePort(port).catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot listen on port ${port} (${error.code}). Set ${variableName} to another.`,
    );
  });
}

function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!lanInterface) throw new Error('HOST is set, but this machine has no LAN address');
  return lanInterface.address;
}

export async function readDevelopmentSettings(): Promise<DevelopmentSettings> {
  const host = process.env.HOST || LOOPBACK_HOST;
  const isLoopbackOnly = LOOPBACK_HOSTS.includes(host);
  const listenHost = isLoopbackOnly ? LOOPBACK_HOST : host;
  const appHost = WILDCARD_HOSTS.includes(host) ? findLanAddress() : listenHost;
  const apiPort = await readFreePort('PORT', 4000);
  const metroPort = await readFreePort('METRO_PORT', 8081);
  const apiUrl = `http://${appHost}:${apiPort}`;
  return { apiPort, metroPort, listenHost, appHost, isLoopbackOnly, apiUrl };
}
