import { createReadStream } from 'node:fs';
import path from 'node:path';
import { CsvError, parse, type Options } from 'csv-parse';
import { OperatorError } from '../../../cli/OperatorError.ts';

/** `ParsedRecord` is the shape that `options` gives each record. */
export async function* readDelimitedRecords<ParsedRecord = string[]>(
  filePath: string,
  options: Options,
): AsyncGenerator<ParsedRecord> {
  const parser = parse({ bom: true, skip_empty_lines: true, ...options });
  const fileStream = createReadStream(filePath).on('error', (error) => parser.destroy(error));
  try {
    yield* fileStream.pipe(parser);
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new OperatorError(`${path.basename(filePath)} is not a valid table: ${error.message}`);
  } finally {
    fileStream.destroy();
  }
}
