import { existsSync } from 'node:fs';
import { loadConfig, type Config } from '../config/config.ts';
import { resolveServerPath } from '../config/serverPaths.ts';
import { assertDatabaseReachable } from '../db/connectionErrors.ts';
import { createDependencies, type Dependencies } from '../dependencies.ts';
import { OperatorError } from './OperatorError.ts';

/** Runs `command` with the configuration of the environment and `server/.env`. */
export async function runCommand(command: (config: Config) => Promise<void>): Promise<void> {
  try {
    const environmentFile = resolveServerPath('.env');
    if (existsSync(environmentFile)) process.loadEnvFile(environmentFile);
    await command(loadConfig(process.env));
  } catch (error) {
    console.error(error instanceof OperatorError ? error.message : error);
    process.exitCode = 1;
  }
}

/** Passes `task` dependencies whose database is reachable, and releases them afterwards. */
export async function withDependencies(
  config: Config,
  task: (dependencies: Dependencies) => Promise<void>,
): Promise<void> {
  const dependencies = createDependencies(config);
  try {
    await assertDatabaseReachable(dependencies.pool);
    await task(dependencies);
  } finally {
    await dependencies.pool.end();
  }
}
