import { CsvError, parse, type Info } from 'csv-parse/sync';
import { toComparisonKey } from '../../../../../domain/text/toComparisonKey.ts';
import { OperatorError } from '../../../cli/OperatorError.ts';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_LINE_NUMBER = 20;

const REQUIRED_COLUMNS = ['name', 'type', 'lat', 'lng', 'source', 'date'];
const COLUMNS = [...REQUIRED_COLUMNS, 'address', 'city', 'postcode', 'website', 'note'];
const COLUMN_BY_ALIAS = new Map([
  ['latitude', 'lat'],
  ['longitude', 'lng'],
  ['lon', 'lng'],
  ['zip', 'postcode'],
  ['zipcode', 'postcode'],
  ['postalcode', 'postcode'],
  ['notes', 'note'],
]);

type CsvRow = {
  lineNumber: number;
  /** The non-empty cells, by column. */
  cells: Record<string, string>;
  /** True when a cell lies beyond the header, which shifts the meaning of the others. */
  hasExtraCells: boolean;
};

function toColumnName(headerCell: string): string {
  const key = toComparisonKey(headerCell).replaceAll('"', '');
  return COLUMN_BY_ALIAS.get(key) ?? key;
}

/** Returns the line and delimiter that name the most required columns. A title can precede it. */
function findHeader(text: string): { lineIndex: number; delimiter: string; columns: string[] } {
  const candidates = text.split('\n', MAX_HEADER_LINE_NUMBER).flatMap((line, lineIndex) =>
    DELIMITERS.map((delimiter) => {
      const columns = line.split(delimiter).map(toColumnName);
      const missingColumns = REQUIRED_COLUMNS.filter((column) => !columns.includes(column));
      return { lineIndex, delimiter, missingColumns, columns };
    }),
  );
  const header = candidates.reduce((best, next) =>
    next.missingColumns.length < best.missingColumns.length ? next : best,
  );
  if (header.missingColumns.length > 0) {
    throw new OperatorError(
      `the header row lacks the column(s) ${header.missingColumns.join(', ')}`,
    );
  }
  const { columns } = header;
  const repeatedColumn = COLUMNS.find(
    (name) => columns.indexOf(name) !== columns.lastIndexOf(name),
  );
  if (repeatedColumn)
    throw new OperatorError(`the header row repeats the column ${repeatedColumn}`);
  return header;
}

function parseRecords(text: string, delimiter: string): { record: string[]; info: Info }[] {
  try {
    const options = {
      delimiter,
      info: true,
      trim: true,
      relax_column_count: true,
      relax_quotes: true,
    };
    // The package's types do not reflect the `info` option.
    return parse(text, options) as unknown as { record: string[]; info: Info }[];
  } catch (error) {
    throw error instanceof CsvError ? new OperatorError(error.message) : error;
  }
}

/** Returns the non-empty rows below the header. */
export function readCsvTable(fileText: string): CsvRow[] {
  const text = fileText.replace(/\r\n?/g, '\n');
  const { lineIndex, delimiter } = findHeader(text);
  const [header, ...records] = parseRecords(text, delimiter).filter(
    ({ info }) => info.lines > lineIndex,
  );
  const columns = header?.record.map(toColumnName) ?? [];
  return records
    .map(({ record, info }) => {
      const values = record.map((cell) => cell.replace(/\s+/g, ' ').trim().normalize());
      const entries = columns.map((column, index) => [column, values[index]]);
      return {
        // `info.lines` is the record's last line.
        lineNumber: info.lines - record.join('').split('\n').length + 1,
        cells: Object.fromEntries(entries.filter(([, value]) => value)),
        hasExtraCells: values.slice(columns.length).some(Boolean),
      };
    })
    .filter(({ cells }) => Object.keys(cells).length > 0);
}
