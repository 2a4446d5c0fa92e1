import { createRequire } from 'node:module';
import path from 'node:path';

const packageDirectory = path.dirname(createRequire(import.meta.url).resolve('#package.json'));

/** Resolves `relativePath` against the server package, from both `src/` and `dist/`. */
export function resolveServerPath(relativePath: string): string {
  return path.resolve(packageDirectory, relativePath);
}
