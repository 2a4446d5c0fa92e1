import path from 'node:path';
import { parseArgs } from 'node:util';
import { importPlaces } from '../modules/places/import/importPlaces.ts';
import { runCommand, withDependencies } from './runCommand.ts';

await runCommand(async (config) => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { replace: { type: 'boolean' } },
  });
  // npm runs a script in the package's directory, and sets INIT_CWD to the caller's.
  const filePaths = positionals.map((filePath) =>
    path.resolve(process.env.INIT_CWD ?? '', filePath),
  );
  await withDependencies(config, (dependencies) =>
    importPlaces(dependencies, { filePaths, isReplacing: values.replace, writeLine: console.log }),
  );
});
