import { formatCsvFile, type CsvValue } from '../../csv/formatCsv.ts';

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

/** Orders the columns as `fields` lists them. */
export function formatTable(fields: string[], items: object[]): string {
  const rows = items.map((item) => flattenObject(item));
  const keys = new Set<string>();
  for (const row of rows) for (const key of Object.keys(row)) keys.add(key);

  const columns = fields.flatMap((field) => {
    const nestedColumns = [...keys].filter((key) => key.startsWith(`${field}.`));
    return nestedColumns.length > 0 ? nestedColumns : [field];
  });
  return formatCsvFile(
    columns,
    rows.map((row) => columns.map((column) => row[column])),
  );
}

/**
 * Maps file names to CSV text. A field that holds a list of objects, such as a recipe's
 * ingredients, gets its own file with one row per element.
 */
export function tabulateRecords(
  name: string,
  fields: string[],
  records: Record<string, unknown>[],
): Record<string, string> {
  const listFields = fields.filter((field) =>
    records.some((record) => isObjectList(record[field])),
  );
  const plainFields = fields.filter((field) => !listFields.includes(field));
  const files = { [`${name}.csv`]: formatTable(plainFields, records) };

  for (const field of listFields) {
    const elements = records.flatMap(({ id, [field]: list }) =>
      isObjectList(list) ? list.map((element) => ({ recordId: id, ...element })) : [],
    );
    files[`${name}-${field}.csv`] = formatTable(Object.keys(elements[0] ?? {}), elements);
  }
  return files;
}
