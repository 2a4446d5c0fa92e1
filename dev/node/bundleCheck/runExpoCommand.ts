import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import type { Environment } from '../support/childProcess.ts';
import { EXPO_OFFLINE_ENVIRONMENT } from '../support/metroServer.ts';
import { EXPO_CLI_PATH, ROOT_DIRECTORY } from '../support/paths.ts';

/** Runs the Expo CLI offline and returns its standard output. */
export async function runExpoCommand(
  expoArguments: string[],
  environment: Environment = {},
): Promise<string> {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [EXPO_CLI_PATH, ...expoArguments],
    {
      cwd: ROOT_DIRECTORY,
      env: {
        ...process.env,
        ...EXPO_OFFLINE_ENVIRONMENT,
        ...environment,
      },
      maxBuffer: Infinity,
    },
  );
  return stdout;
}
