import { createHash } from 'node:crypto';
import { z } from 'zod';
import { MAX_LATITUDE, MAX_LONGITUDE } from '../../../../../domain/places/coordinates.ts';
import { PLACE_TYPES } from '../../../../../domain/places/place.ts';
import { createTextSchema, pastDateSchema } from '../../../http/fieldSchemas.ts';
import { readCsvTable } from './csvTable.ts';
import { normalizeWebsite, type PlaceFile, type SourcePlace } from './sourcePlace.ts';
import { createDateReader } from './spreadsheetDate.ts';

const MAX_TEXT_LENGTH = 200;
const MAX_NOTE_LENGTH = 500;

const textSchema = createTextSchema(MAX_TEXT_LENGTH);

function createDegreesSchema(maxDegrees: number): z.ZodType<number> {
  const message = `must be decimal degrees in [-${maxDegrees}, ${maxDegrees}]`;
  return z
    .string()
    .transform((text) =>
      text.normalize('NFKC').replace(',', '.').replace('−', '-').replace(/°$/, ''),
    )
    .refine((text) => /^[-+]?\d*\.?\d+(e[-+]?\d+)?$/i.test(text), message)
    .transform(Number)
    .refine((degrees) => Math.abs(degrees) <= maxDegrees, message);
}

const dateSchema = z
  .array(z.string())
  .refine((readings) => readings.length > 0, 'must be a date such as 2026-03-25')
  .refine((readings) => readings.length < 2, 'has an ambiguous day and month; use YYYY-MM-DD')
  .transform(([date = '']) => date)
  .pipe(pastDateSchema);

const rowSchema = z.object({
  name: textSchema,
  type: z
    .string()
    .normalize('NFKC')
    .toLowerCase()
    .pipe(z.enum(PLACE_TYPES, 'must be store or restaurant')),
  lat: createDegreesSchema(MAX_LATITUDE),
  lng: createDegreesSchema(MAX_LONGITUDE),
  source: textSchema,
  date: dateSchema,
  address: textSchema.optional(),
  city: textSchema.optional(),
  postcode: textSchema.optional(),
  website: textSchema.refine(normalizeWebsite, 'must be an http or https address').optional(),
  note: createTextSchema(MAX_NOTE_LENGTH).default(''),
});

function convertRow({ source, date, address, ...fields }: z.output<typeof rowSchema>): SourcePlace {
  const identity = [fields.name.toLowerCase(), fields.lat.toFixed(3), fields.lng.toFixed(3)];
  const hash = createHash('sha256').update(identity.join()).digest('hex').slice(0, 16);
  return {
    ...fields,
    id: `confirmed-${hash}`,
    street: address,
    evidence: { kind: 'confirmed', source, date },
  };
}

function describeIssues({ issues }: z.ZodError, cells: Record<string, string>): string {
  const descriptions = issues.map(({ path, message }) => {
    const column = String(path[0]);
    const value = cells[column];
    return value ? `${column} ${JSON.stringify(value)}: ${message}` : `${column} is empty`;
  });
  return descriptions.join('; ');
}

/** Reads the operator's CSV. An invalid row, or a repeat of an earlier one, is skipped. */
export function readConfirmedPlaces(text: string): PlaceFile {
  const placesById = new Map<string, SourcePlace>();
  const skipMessages: string[] = [];
  const rows = readCsvTable(text);
  const readDates = createDateReader(rows.flatMap(({ cells }) => cells.date ?? []));
  for (const { lineNumber, cells, hasExtraCells } of rows) {
    const skipRow = (reason: string) => skipMessages.push(`line ${lineNumber}: ${reason}`);
    const result = rowSchema.safeParse({ ...cells, date: readDates(cells.date ?? '') });
    if (hasExtraCells) {
      skipRow('more cells than the header; quote any cell that contains the delimiter');
    } else if (!result.success) {
      skipRow(describeIssues(result.error, cells));
    } else {
      const place = convertRow(result.data);
      if (placesById.has(place.id)) skipRow('an earlier row has the same name and position');
      else placesById.set(place.id, place);
    }
  }
  return { places: [...placesById.values()], skipMessages };
}
