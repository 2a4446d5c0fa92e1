import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { formatCsvFile, formatCsvRows, type CsvValue } from '../../csv/formatCsv.ts';

const BATCH_SIZE = 250;

type Row = Record<string, CsvValue>;

function isObject(value: unknown): value is object {
  return typeof value === 'object' && value !== null;
}

function isObjectList(value: unknown): value is object[] {
  return Array.isArray(value) && value.some(isObject);
}

/** A nested field becomes a column with a dotted name, such as `nutrients.phe_mg`. */
function flattenObject(source: object, prefix = '', row: Row = {}): Row {
  for (const [key, value] of Object.entries(source)) {
    if (isObjectList(value)) row[prefix + key] = JSON.stringify(value);
    else if (Array.isArray(value)) row[prefix + key] = value.join(' ');
    else if (isObject(value)) flattenObject(value, `${prefix}${key}.`, row);
    else row[prefix + key] = value;
  }
  return row;
}

/** Lets other requests run between batches, since ten years of entries take seconds. */
async function* flattenInBatches(items: object[]): AsyncGenerator<Row[]> {
  for (let index = 0; index < items.length; index += BATCH_SIZE) {
    await yieldToEventLoop();
    yield items.slice(index, index + BATCH_SIZE).map((item) => flattenObject(item));
  }
}

async function listColumns(fields: string[], items: object[]): Promise<string[]> {
  const keys = new Set<string>();
  for await (const rows of flattenInBatches(items)) {
    for (const row of rows) for (const key of Object.keys(row)) keys.add(key);
  }
  return fields.flatMap((field) => {
    const nestedColumns = [...keys].filter((key) => key.startsWith(`${field}.`));
    return nestedColumns.length > 0 ? nestedColumns : [field];
  });
}

/** Orders the columns as `fields` lists them. */
export async function formatTable(fields: string[], items: object[]): Promise<Buffer> {
  const columns = await listColumns(fields, items);
  const chunks = [Buffer.from(formatCsvFile(columns, []))];
  for await (const rows of flattenInBatches(items)) {
    const cells = rows.map((row) => columns.map((column) => row[column]));
    chunks.push(Buffer.from(formatCsvRows(cells)));
  }
  return Buffer.concat(chunks);
}

/**
 * Maps file names to CSV content. A field that holds a list of objects, such as a recipe's
 * ingredients, gets its own file with one row per element.
 */
export async function tabulateRecords(
  name: string,
  fields: string[],
  records: Record<string, unknown>[],
): Promise<Record<string, Buffer>> {
  const listFields = fields.filter((field) =>
    records.some((record) => isObjectList(record[field])),
  );
  const plainFields = fields.filter((field) => !listFields.includes(field));
  const files = { [`${name}.csv`]: await formatTable(plainFields, records) };

  for (const field of listFields) {
    const elements = records.flatMap(({ id, [field]: list }) =>
      isObjectList(list) ? list.map((element) => ({ recordId: id, ...element })) : [],
    );
    files[`${name}-${field}.csv`] = await formatTable(Object.keys(elements[0] ?? {}), elements);
  }
  return files;
}
