import { parse } from 'csv-parse/sync';

export function parseCsv(content: string | Uint8Array = '') {
  return parse<Record<string, string>>(Buffer.from(content), { bom: true, columns: true });
}
