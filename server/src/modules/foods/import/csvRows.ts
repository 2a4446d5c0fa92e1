import { createReadStream } from 'node:fs';
import path from 'node:path';
import { CsvError, parse, type Options } from 'csv-parse';
import { OperatorError } from '../../../cli/OperatorError.ts';

const AMOUNT_PATTERN = /^(\d+\.?\d*|\.\d+)(e[-+]?\d{1,2})?$/i;

const CSV_FORMAT = { delimiter: ',', record_delimiter: ['\r\n', '\n', '\r'], trim: true };

export async function* readDelimitedRecords(
  filePath: string,
  options: Options & { delimiter: string },
): AsyncGenerator<string[]> {
  const parser = parse({ bom: true, skip_empty_lines: true, ...options });
  const fileStream = createReadStream(filePath).on('error', (error) => parser.destroy(error));
  try {
    yield* fileStream.pipe(parser);
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new OperatorError(
      `${path.basename(filePath)} must be a table delimited by "${options.delimiter}": ${error.message}`,
    );
  } finally {
    fileStream.destroy();
  }
}

export function findColumnIndex(filePath: string, headers: string[], pattern: RegExp): number {
  const columnIndex = headers.findIndex((header) => pattern.test(header.trim()));
  if (columnIndex !== -1) return columnIndex;
  throw new OperatorError(
    `${path.basename(filePath)}: no header in row 1 matches ${pattern}; the first of its ${headers.length} cells is "${headers[0]}"`,
  );
}

/** Streams the named `columns` of a CSV file that has a header row. */
export async function* readCsvRows<Column extends string>(
  filePath: string,
  columns: readonly Column[],
): AsyncGenerator<Record<Column, string>> {
  let columnIndexes: [Column, number][] | undefined;
  for await (const record of readDelimitedRecords(filePath, CSV_FORMAT)) {
    if (record.some((cell) => cell.includes('\0'))) {
      throw new OperatorError(`${path.basename(filePath)}: a cell contains a NUL character`);
    }
    if (!columnIndexes) {
      columnIndexes = columns.map((column) => [
        column,
        findColumnIndex(filePath, record, new RegExp(`^${column}$`, 'i')),
      ]);
    } else if (record.some((cell) => cell.trim() !== '')) {
      const cells = columnIndexes.map(([column, index]) => [column, record[index]?.trim()]);
      yield Object.fromEntries(cells) as Record<Column, string>;
    }
  }
}

/** Returns null for an empty cell. `location` names the cell in the error for any other text. */
export function parseAmount(cell: string, location: string): number | null {
  if (cell === '') return null;
  if (AMOUNT_PATTERN.test(cell)) return Number(cell);
  throw new OperatorError(`${location} must be a number with a decimal point, received "${cell}"`);
}
