import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const requireModule = createRequire(__filename);

/** Loads each `<name><suffix>` file of `directory`, in name order. */
export function loadModules<Exports>(
  directory: string,
  suffix: string,
): { name: string; exports: Exports }[] {
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith(suffix))
    .sort()
    .map((fileName) => ({
      name: path.basename(fileName, suffix),
      exports: requireModule(path.join(directory, fileName)),
    }));
}
