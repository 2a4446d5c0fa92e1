import type { Queryable } from '../../../db/pool.ts';
import { toCityKey, toPostcodeKey } from '../localities/localityKeys.ts';
import { normalizeWebsite, type SourcePlace } from './sourcePlace.ts';

const BATCH_SIZE = 5000;
const COLUMNS = [
  'id',
  'is_confirmed',
  'name',
  'type',
  'lat',
  'lng',
  'note',
  'address',
  'website',
  'evidence',
  'city',
  'city_key',
  'postcode_key',
];

function listColumns(prefix = ''): string {
  return COLUMNS.map((column) => `${prefix}${column}`).join(', ');
}

function convertToRow({ street, city, postcode, website, ...place }: SourcePlace): object {
  return {
    ...place,
    is_confirmed: place.evidence.kind === 'confirmed',
    address: [street, city, postcode].filter(Boolean).join(', ') || null,
    website: normalizeWebsite(website),
    city,
    city_key: toCityKey(city ?? '') || null,
    postcode_key: toPostcodeKey(postcode ?? '') || null,
  };
}

/** The ids in `places` must be distinct. */
export async function upsertPlaces(transaction: Queryable, places: SourcePlace[]): Promise<void> {
  // Serializes imports, which could otherwise deadlock. Reads continue.
  await transaction.query('LOCK TABLE places IN EXCLUSIVE MODE');
  for (let offset = 0; offset < places.length; offset += BATCH_SIZE) {
    await transaction.query(
      `INSERT INTO places (${listColumns()})
       SELECT ${listColumns()} FROM json_populate_recordset(NULL::places, $1)
       ON CONFLICT (id) DO UPDATE SET (${listColumns()}) = (${listColumns('excluded.')})
       WHERE (${listColumns('places.')}) IS DISTINCT FROM (${listColumns('excluded.')})`,
      [JSON.stringify(places.slice(offset, offset + BATCH_SIZE).map(convertToRow))],
    );
  }
  await transaction.query('ANALYZE places');
}

/** Deletes the other places of each kind, confirmed or OpenStreetMap, that `places` contains. */
export async function deleteOtherPlaces(
  transaction: Queryable,
  places: SourcePlace[],
): Promise<number> {
  const confirmedFlags = new Set(places.map(({ evidence }) => evidence.kind === 'confirmed'));
  const { rowCount } = await transaction.query(
    `DELETE FROM places WHERE is_confirmed = ANY($1)
       AND NOT EXISTS (SELECT FROM unnest($2::text[]) AS kept (id) WHERE kept.id = places.id)`,
    [[...confirmedFlags], places.map(({ id }) => id)],
  );
  return rowCount ?? 0;
}
