import { z } from 'zod';
import { getLatestCurrentDate, isFutureInstant } from '../../../domain/dates/futureDates.ts';

// PostgreSQL has no year 0, and four digits keep dates sortable as strings.
function isInSupportedYears(dateOrInstant: string): boolean {
  return dateOrInstant >= '1900' && dateOrInstant < '2200';
}
const UNSUPPORTED_YEAR = { error: 'year must be in [1900, 2199]', abort: true };

export const idSchema = z.guid().toLowerCase();

/** PostgreSQL stores neither a NUL character nor, in jsonb, half of a surrogate pair. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength)
    .refine((text) => !text.includes('\0'), 'must not contain a NUL character')
    .overwrite((text) => text.toWellFormed());
}

/** Trimmed and not empty. */
export function createNameSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).trim().min(1);
}

export const localDateSchema = z.iso.date().refine(isInSupportedYears, UNSUPPORTED_YEAR);

export const pastDateSchema = localDateSchema.refine(
  (date) => date <= getLatestCurrentDate(new Date()),
  'must not be in the future',
);

export const localTimeSchema = z.iso.time({ precision: -1 });

/** Accepts any UTC offset, and normalizes to UTC with milliseconds. */
export const instantSchema = z.iso
  .datetime({ offset: true })
  .refine(isInSupportedYears, UNSUPPORTED_YEAR)
  .overwrite((text) => new Date(text).toJSON() ?? text);

export const pastInstantSchema = instantSchema.refine(
  (instant) => !isFutureInstant(instant, new Date()),
  'must not be in the future',
);

/** An integer in a query string. Unlike `z.coerce`, it does not read an empty value as 0. */
export function createQueryIntegerSchema(min: number, max: number): z.ZodType<number> {
  return z.preprocess(
    (value) => (typeof value === 'string' && value.trim() !== '' ? Number(value) : value),
    z.int().min(min).max(max),
  );
}
