import path from 'node:path';
import type { Info } from 'csv-parse';
import { OperatorError } from '../../../cli/OperatorError.ts';
import { readDelimitedRecords } from './delimitedRecords.ts';

const DELIMITERS = [',', ';', '\t', '|'];
const LINE_ENDS = ['\r\n', '\n', '\r'];
const MAX_HEADER_LINE_NUMBER = 20;
/** Data frame libraries write the id 167512 as "167512.0". */
const WHOLE_NUMBER_PATTERN = /^(\d+)[.,]0$/;

type CsvHeader = { lineNumber: number; delimiter: string; cells: string[] };

/**
 * Returns the first row that names one of `columns`, since a title can precede it. csv-parse's
 * `delimiter_auto` option throws on quoted cells and on non-ASCII text.
 */
async function findHeader(filePath: string, columns: readonly string[]): Promise<CsvHeader> {
  const records = readDelimitedRecords<{ record: string[]; raw: string; info: Info }>(filePath, {
    delimiter: DELIMITERS,
    record_delimiter: LINE_ENDS,
    to_line: MAX_HEADER_LINE_NUMBER,
    relax_column_count: true,
    relax_quotes: true,
    trim: true,
    raw: true,
    info: true,
  });
  for await (const { record, raw, info } of records) {
    const cells = record.map((cell) => cell.toLowerCase());
    const delimiter = DELIMITERS.find((candidate) => raw.includes(candidate));
    if (delimiter && columns.some((column) => cells.includes(column))) {
      return { lineNumber: info.lines, delimiter, cells };
    }
  }
  throw new OperatorError(
    `${path.basename(filePath)}: no row up to line ${MAX_HEADER_LINE_NUMBER} has the headers ${columns.join(', ')}, delimited by commas, semicolons or tabs`,
  );
}

/** Streams the named `columns`, given in lowercase, of a CSV file that has a header row. */
export async function* readCsvRows<Column extends string>(
  filePath: string,
  columns: readonly Column[],
): AsyncGenerator<Record<Column, string>> {
  const fileName = path.basename(filePath);
  const header = await findHeader(filePath, columns);
  const missingColumns = columns.filter((column) => !header.cells.includes(column));
  if (missingColumns.length > 0) {
    throw new OperatorError(`${fileName}: the header row lacks ${missingColumns.join(', ')}`);
  }

  const columnIndexes = columns.map((column) => [column, header.cells.indexOf(column)] as const);
  const records = readDelimitedRecords(filePath, {
    delimiter: header.delimiter,
    record_delimiter: LINE_ENDS,
    from_line: header.lineNumber,
    from: 2,
    relax_quotes: true,
    trim: true,
  });
  for await (const record of records) {
    if (record.some((cell) => cell.includes('\0'))) {
      throw new OperatorError(`${fileName}: a cell contains a NUL character`);
    }
    if (record.every((cell) => cell.trim() === '')) continue;
    const cells = columnIndexes.map(([column, index]) => [
      column,
      record[index]?.trim().replace(WHOLE_NUMBER_PATTERN, '$1'),
    ]);
    yield Object.fromEntries(cells) as Record<Column, string>;
  }
}
