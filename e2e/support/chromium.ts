import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromiumPath(): string {
  const searchDirectories: string[] = (process.env.PATH ?? '').split(path.delimiter);
  const chromiumPath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.flatMap((name) =>
      searchDirectories.map((directory) => path.join(directory, name)),
    ).find((candidatePath) => existsSync(candidatePath));
  if (!chromiumPath) {
    throw new Error(`CHROMIUM_PATH is unset, and PATH has none of ${EXECUTABLE_NAMES.join(', ')}`);
  }
  return chromiumPath;
}
