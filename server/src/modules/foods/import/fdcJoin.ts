import { OperatorError } from '../../../cli/OperatorError.ts';
import { readCursor } from '../../../db/readCursor.ts';
import { checkDecimalMarks } from './amountCells.ts';
import { splitIntoBatches } from './batches.ts';
import { readCsvRows } from './csvRows.ts';
import type { ReaderContext } from './sourceFood.ts';

type FdcFile = {
  columns: readonly string[];
  /** Those of `columns` that hold decimal numbers. */
  amountColumns?: readonly string[];
  /** Without it, every row is kept. */
  isRowNeeded?: (row: Record<string, string>) => boolean;
  /** True when the file has a row for each food, so that a missing row shows a damaged file. */
  coversEveryFood?: boolean;
};

export type FdcRow<File extends FdcFile> = Record<File['columns'][number] | 'fdc_id', string>;

/** The rows that each file has for one FDC id, in file order. */
type FdcGroup<Files extends Record<string, FdcFile>> = {
  [Name in keyof Files]: Files[Name] extends { coversEveryFood: true }
    ? [FdcRow<Files[Name]>, ...FdcRow<Files[Name]>[]]
    : FdcRow<Files[Name]>[];
};

type StagedGroup = { fdc_id: string; rows: [fileName: string, row: object][] };

async function stageFile(context: ReaderContext, fileName: string, file: FdcFile): Promise<void> {
  const csvRows = readCsvRows(context.getFilePath(fileName), ['fdc_id', ...file.columns]);
  const rows = checkDecimalMarks(csvRows, file.amountColumns ?? [], fileName);
  let rowCount = 0;
  for await (const batch of splitIntoBatches(rows)) {
    await context.database.query(
      `INSERT INTO staged_fdc_rows (fdc_id, file_name, cells)
       SELECT cells ->> 'fdc_id', $1, cells FROM json_array_elements($2) AS cells`,
      [fileName, JSON.stringify(file.isRowNeeded ? batch.filter(file.isRowNeeded) : batch)],
    );
    rowCount += batch.length;
    context.reportProgress(fileName, rowCount);
  }
}

function splitGroupByFile(files: Record<string, FdcFile>, group: StagedGroup): object {
  const entries = Object.entries(files).map(([fileName, { coversEveryFood }]) => {
    const rows = group.rows.filter(([name]) => name === fileName).map(([, row]) => row);
    if (coversEveryFood && rows.length === 0) {
      throw new OperatorError(`${fileName}: no row has the fdc_id "${group.fdc_id}"`);
    }
    return [fileName, rows];
  });
  return Object.fromEntries(entries);
}

/**
 * Joins FoodData Central CSV files on `fdc_id`. PostgreSQL does the grouping, so that memory use
 * does not depend on the size of the files.
 */
export async function* joinFdcFiles<Files extends Record<string, FdcFile>>(
  context: ReaderContext,
  files: Files,
): AsyncGenerator<FdcGroup<Files>> {
  await context.database.query(
    `CREATE TEMPORARY TABLE staged_fdc_rows (
       row_index bigint GENERATED ALWAYS AS IDENTITY, fdc_id text COLLATE "C", file_name text, cells json
     ) ON COMMIT DROP`,
  );
  for (const [fileName, file] of Object.entries(files)) await stageFile(context, fileName, file);

  const batches = readCursor<StagedGroup>(
    context.database,
    `SELECT fdc_id, json_agg(json_build_array(file_name, cells) ORDER BY row_index) AS rows
     FROM staged_fdc_rows GROUP BY fdc_id ORDER BY length(fdc_id), fdc_id`,
  );
  // A nutrient file can also have rows for the foods of other FoodData Central datasets.
  const isFood = ({ rows }: StagedGroup) => rows.some(([name]) => files[name]?.coversEveryFood);
  for await (const groups of batches) {
    yield* groups.filter(isFood).map((group) => splitGroupByFile(files, group) as FdcGroup<Files>);
  }
}
