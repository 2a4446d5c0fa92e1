import { PassThrough } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { Zip, ZipDeflate } from 'fflate';
import type { z } from 'zod';
import { formatCsvFile, formatCsvRows } from '../../csv/formatCsv.ts';
import { listColumnPaths, readCellValue } from './tableColumns.ts';

type AppendItems = (items: readonly object[]) => void;

export type CsvArchive = {
  /** Adds a file with one column per field. A nested field gets a dotted name. */
  addTable(name: string, fields: z.ZodRawShape): AppendItems;
  finishArchive(): Promise<Buffer>;
};

/** Compresses rows as they are appended, so that memory holds only the compressed archive. */
export function createCsvArchive(): CsvArchive {
  const output = new PassThrough();
  const files: ZipDeflate[] = [];
  const zip = new Zip((error, chunk, isFinal) => {
    if (error) output.destroy(error);
    else if (isFinal) output.end(chunk);
    else output.write(chunk);
  });

  return {
    addTable(name, fields) {
      const paths = listColumnPaths(fields);
      const columns = paths.map((path) => path.join('.'));
      const file = new ZipDeflate(`${name}.csv`, { level: 1 });
      files.push(file);
      zip.add(file);
      file.push(Buffer.from(formatCsvFile(columns, [])));

      return (items) => {
        const rows = items.map((item) => paths.map((path) => readCellValue(item, path)));
        file.push(Buffer.from(formatCsvRows(rows)));
      };
    },
    finishArchive() {
      for (const file of files) file.push(new Uint8Array(), true);
      zip.end();
      return buffer(output);
    },
  };
}
