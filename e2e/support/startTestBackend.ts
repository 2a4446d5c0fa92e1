import path from 'node:path';
import { startBackend, type RunningBackend } from '../../dev/node/support/backend.ts';
import type { Environment } from '../../dev/node/support/childProcess.ts';

const FOOD_DATA_DIRECTORY = path.join(__dirname, '../fixtures/foods');

/** Starts a backend whose catalog holds only the fixture foods. */
export function startTestBackend(overrides: Environment = {}): Promise<RunningBackend> {
  return startBackend({
    environment: { NODE_ENV: 'development', FOOD_DATA_DIRECTORY, ...overrides },
    foodImportArguments: ['--datasets', 'usdaSrLegacy,usdaBranded'],
  });
}
