import { startNodeProcess, type ChildProcess, type Environment } from './childProcess.ts';
import { LOOPBACK_HOST } from './loopback.ts';
import { EXPO_CLI_PATH, ROOT_DIRECTORY } from './paths.ts';

/** Keeps the Expo CLI from contacting its hosted services, which this project does not use. */
export const EXPO_OFFLINE_ENVIRONMENT: Environment = {
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_NO_TELEMETRY: '1',
};

export type MetroServer = ChildProcess & { url: string };

type MetroOptions = {
  port: number;
  expoArguments: string[];
  environment: Environment;
  inheritsOutput?: boolean;
};

/** Starts Metro, which serves the phone bundles and, at `/index.html`, the browser preview. */
export async function startMetroServer(options: MetroOptions): Promise<MetroServer> {
  const { port, expoArguments, environment, inheritsOutput } = options;
  const url = `http://${LOOPBACK_HOST}:${port}`;
  const child = startNodeProcess(
    [EXPO_CLI_PATH, 'start', '--dev-client', '--port', String(port), ...expoArguments],
    {
      directory: ROOT_DIRECTORY,
      environment: {
        ...EXPO_OFFLINE_ENVIRONMENT,
        EXPO_PUBLIC_FOLDER: 'dev/public',
        ...environment,
      },
      inheritsOutput,
    },
  );
  await child.waitUntilReady(`${url}/status`);
  return { ...child, url };
}
