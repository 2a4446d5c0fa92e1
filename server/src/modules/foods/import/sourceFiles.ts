import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { OperatorError } from '../../../cli/OperatorError.ts';

type SourceFiles = {
  getFilePath: (fileName: string) => string;
  /** Changes when a file is replaced. */
  fingerprint: string;
};

/** Finds `fileNames` at any depth, because the publishers' archives unpack into a subdirectory. */
export async function findSourceFiles(
  directory: string,
  fileNames: readonly string[],
): Promise<SourceFiles> {
  const relativePaths = await readdir(directory, { recursive: true }).catch(
    (error: NodeJS.ErrnoException) => {
      throw new OperatorError(`cannot read the directory ${directory}: ${error.code}`);
    },
  );

  function getFilePath(fileName: string): string {
    const matches = relativePaths.filter((filePath) => path.basename(filePath) === fileName);
    if (matches.length === 1) return path.join(directory, ...matches);
    throw new OperatorError(`expected 1 file named ${fileName}, found ${matches.length}`);
  }

  const fileStats = await Promise.all(fileNames.map(getFilePath).map((filePath) => stat(filePath)));
  const fingerprint = fileStats.map(({ size, mtimeMs }) => `${size}@${mtimeMs}`).join(' ');
  return { getFilePath, fingerprint };
}
