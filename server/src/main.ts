import { runCommand, withDependencies } from './cli/runCommand.ts';
import { serveUntilSignal } from './server.ts';

await runCommand((config) => withDependencies(config, serveUntilSignal));
