import { existsSync } from 'node:fs';
import path from 'node:path';
import {
  runNodeProcess,
  startNodeProcess,
  type ChildProcess,
  type Environment,
} from './childProcess.ts';
import { findFreePort, LOOPBACK_HOST, WILDCARD_HOSTS } from './loopback.ts';
import { SERVER_DIRECTORY } from './paths.ts';

const TYPESCRIPT_ARGUMENTS = ['--import', 'tsx'];

/** Tests, benchmarks and the demo seed send all their requests from one address. */
export const RAISED_RATE_LIMITS: Environment = {
  AUTH_RATE_LIMIT_PER_MINUTE: '1000000',
  API_RATE_LIMIT_PER_MINUTE: '100000000',
  INVITE_ATTEMPT_LIMIT_PER_HOUR: '1000000',
};

export type ApiServer = ChildProcess & { url: string; port: number };

type ApiServerOptions = { nodeArguments?: string[]; inheritsOutput?: boolean };

export function assertServerPackagesInstalled(): void {
  if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules'))) {
    throw new Error('server/node_modules is missing. Run `npm ci --prefix server`.');
  }
}

/** Runs `server/src/cli/<name>.ts` to completion and returns its output. */
export function runServerCommand(
  [name, ...commandArguments]: [string, ...string[]],
  environment: Environment,
): Promise<string> {
  return runNodeProcess([...TYPESCRIPT_ARGUMENTS, `src/cli/${name}.ts`, ...commandArguments], {
    directory: SERVER_DIRECTORY,
    environment,
  });
}

/** Resolves when the server is ready. It listens on a free port unless `environment` has PORT. */
export async function startApiServer(
  environment: Environment,
  {
    nodeArguments = [...TYPESCRIPT_ARGUMENTS, 'src/main.ts'],
    inheritsOutput,
  }: ApiServerOptions = {},
): Promise<ApiServer> {
  const port = Number(environment.PORT ?? (await findFreePort()));
  const host = environment.HOST ?? LOOPBACK_HOST;
  const url = `http://${WILDCARD_HOSTS.includes(host) ? LOOPBACK_HOST : host}:${port}`;
  const child = startNodeProcess(nodeArguments, {
    directory: SERVER_DIRECTORY,
    environment: { ...environment, HOST: host, PORT: String(port) },
    inheritsOutput,
  });
  await child.waitUntilReady(`${url}/health/ready`);
  return { ...child, url, port };
}
