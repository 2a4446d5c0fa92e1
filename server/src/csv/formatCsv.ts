import { stringify, type Options } from 'csv-stringify/sync';

export type CsvValue = string | number | boolean | null | undefined;

const CSV_OPTIONS: Options = {
  escape_formulas: true,
  record_delimiter: 'windows',
  // With CRLF as the delimiter, a lone line feed in a note is otherwise left unquoted.
  quoted_match: /[\r\n]/,
  cast: { boolean: String },
};

export function formatCsvRows(rows: CsvValue[][]): string {
  return stringify(rows, CSV_OPTIONS);
}

/** Starts with a byte order mark, without which Excel misreads UTF-8. */
export function formatCsvFile(columns: string[], rows: CsvValue[][]): string {
  return stringify([columns, ...rows], { ...CSV_OPTIONS, bom: true });
}
