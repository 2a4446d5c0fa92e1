import { z } from 'zod';
import { MAX_LATITUDE, MAX_LONGITUDE } from '../../../../domain/places/coordinates.ts';
import {
  DEFAULT_RADIUS_KM,
  DIETS,
  MAX_RADIUS_KM,
  PLACE_TYPES,
  STORE_CATEGORIES,
  type NearbyPlace,
} from '../../../../domain/places/place.ts';
import { createNameSchema, createQueryIntegerSchema } from '../../http/fieldSchemas.ts';
import { MAX_LOCALITY_COUNT } from './localities/resolveLocalities.ts';

const MAX_CITY_LENGTH = 100;

function createQueryDegreesSchema(maxDegrees: number): z.ZodType<number> {
  return z.preprocess(
    (value) => (typeof value === 'string' && value.trim() !== '' ? Number(value) : value),
    z.number().min(-maxDegrees).max(maxDegrees),
  );
}

export const placeQuerySchema = z.object({
  lat: createQueryDegreesSchema(MAX_LATITUDE).optional(),
  lng: createQueryDegreesSchema(MAX_LONGITUDE).optional(),
  city: createNameSchema(MAX_CITY_LENGTH)
    .optional()
    .describe('A city or postcode. Takes precedence over lat and lng.'),
  country: z
    .string()
    .length(2)
    .toUpperCase()
    .default('US')
    .describe('The ISO 3166 code of the country to prefer when city is ambiguous.'),
  localityIndex: createQueryIntegerSchema(0, MAX_LOCALITY_COUNT - 1)
    .default(0)
    .describe('The element of localities to search around.'),
  type: z.enum(PLACE_TYPES).optional(),
  radiusKm: createQueryIntegerSchema(1, MAX_RADIUS_KM).default(DEFAULT_RADIUS_KM),
});

export type PlaceQuery = z.output<typeof placeQuerySchema>;

const evidenceFields = { source: z.string(), date: z.iso.date() };

const placeSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    lat: z.number(),
    lng: z.number(),
    type: z.enum(PLACE_TYPES),
    note: z.string(),
    address: z.string().nullable(),
    website: z.string().nullable(),
    evidence: z.discriminatedUnion('kind', [
      z.object({ kind: z.literal('confirmed'), ...evidenceFields }),
      z.object({ kind: z.literal('dietTag'), diets: z.array(z.enum(DIETS)), ...evidenceFields }),
      z.object({
        kind: z.literal('category'),
        category: z.enum(STORE_CATEGORIES),
        ...evidenceFields,
      }),
    ]),
    distanceKm: z.number(),
  })
  .meta({ id: 'Place' }) satisfies z.ZodType<NearbyPlace>;

export const placeListSchema = z.object({
  items: z.array(placeSchema).describe('Nearest first.'),
  isTruncated: z.boolean().describe('True when the radius holds more places than items.'),
  localities: z
    .array(z.object({ label: z.string(), lat: z.number(), lng: z.number() }))
    .describe('What city can mean, most likely first. Empty when it is unknown or absent.'),
});

export type PlaceList = z.output<typeof placeListSchema>;
