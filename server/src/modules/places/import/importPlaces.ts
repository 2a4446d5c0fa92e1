import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { OperatorError } from '../../../cli/OperatorError.ts';
import { withTransaction } from '../../../db/transaction.ts';
import type { Dependencies } from '../../../dependencies.ts';
import { readConfirmedPlaces } from './confirmedPlacesReader.ts';
import { deleteOtherPlaces, upsertPlaces } from './import.repository.ts';
import { readOverpassPlaces } from './overpassReader.ts';
import type { SourcePlace } from './sourcePlace.ts';

const MAX_FILE_SIZE_BYTES = 256 * 1024 * 1024;
const PLACE_FILE_PATTERN = /\.(csv|tsv|json|json\.gz)$/i;

type ImportOptions = {
  /** Defaults to the place files in PLACE_DATA_DIRECTORY. */
  filePaths?: string[];
  /** Also deletes the stored places of the same kind that the files do not contain. */
  isReplacing?: boolean;
  writeLine: (line: string) => void;
};

async function listPlaceFiles(directory: string | undefined): Promise<string[]> {
  if (!directory) throw new OperatorError('Name the files to import, or set PLACE_DATA_DIRECTORY');
  const fileNames = await readdir(directory).catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(`Cannot read PLACE_DATA_DIRECTORY ${directory}: ${error.code}`);
  });
  const placeFileNames = fileNames.filter((fileName) => PLACE_FILE_PATTERN.test(fileName)).sort();
  if (placeFileNames.length === 0) {
    throw new OperatorError(
      `PLACE_DATA_DIRECTORY ${directory} has no .csv, .json or .json.gz file`,
    );
  }
  return placeFileNames.map((fileName) => path.join(directory, fileName));
}

async function readText(filePath: string): Promise<string> {
  try {
    const { size } = await stat(filePath);
    if (size > MAX_FILE_SIZE_BYTES) throw new Error(`larger than ${MAX_FILE_SIZE_BYTES} bytes`);
    const bytes = await readFile(filePath);
    return new TextDecoder('utf-8', { fatal: true }).decode(
      /\.gz$/i.test(filePath) ? gunzipSync(bytes, { maxOutputLength: MAX_FILE_SIZE_BYTES }) : bytes,
    );
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    const isMisencoded = code === 'ERR_ENCODING_INVALID_ENCODED_DATA';
    throw new OperatorError(isMisencoded ? 'not UTF-8 text; save it as "CSV UTF-8"' : message);
  }
}

async function readPlaces(
  filePath: string,
  { isReplacing, writeLine }: ImportOptions,
): Promise<SourcePlace[]> {
  const fileName = path.basename(filePath);
  try {
    const text = await readText(filePath);
    const isOverpassFile = /^\s*\{/.test(text);
    const { places, skipMessages } = isOverpassFile
      ? readOverpassPlaces(text)
      : readConfirmedPlaces(text);
    for (const message of skipMessages) writeLine(`${fileName}: skipped ${message}`);
    if (places.length === 0) throw new OperatorError('no valid place');
    if (isReplacing && !isOverpassFile && skipMessages.length > 0) {
      throw new OperatorError('--replace would delete the places of the skipped rows');
    }
    return places;
  } catch (error) {
    if (!(error instanceof OperatorError)) throw error;
    throw new OperatorError(`Nothing was imported. ${fileName}: ${error.message}`);
  }
}

/** Imports all files in one transaction. A bad file throws an `OperatorError`. */
export async function importPlaces(
  { config, pool }: Pick<Dependencies, 'config' | 'pool'>,
  options: ImportOptions,
): Promise<void> {
  const { isReplacing, writeLine } = options;
  const filePaths = options.filePaths?.length
    ? options.filePaths
    : await listPlaceFiles(config.PLACE_DATA_DIRECTORY);
  const placesById = new Map<string, SourcePlace>();
  for (const filePath of filePaths) {
    for (const place of await readPlaces(filePath, options)) placesById.set(place.id, place);
  }

  const places = [...placesById.values()];
  const deletedCount = await withTransaction(pool, async (transaction) => {
    await upsertPlaces(transaction, places);
    return isReplacing ? deleteOtherPlaces(transaction, places) : 0;
  });
  writeLine(`Places: imported ${places.length}, deleted ${deletedCount}`);
}
