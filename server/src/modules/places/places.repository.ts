import type { Coordinates } from '../../../../domain/places/coordinates.ts';
import type { Place, PlaceType } from '../../../../domain/places/place.ts';
import type { Queryable } from '../../db/pool.ts';

type NearestPlacesRequest = { center: Coordinates; types: readonly PlaceType[]; limit: number };

type PlaceCluster = Coordinates & { city: string | null; placeCount: number };

function buildNearestQuery(condition: string): string {
  return `SELECT id, name, lat, lng, type, note, address, website, evidence FROM places
          WHERE ${condition} AND type = ANY($3)
          ORDER BY position <-> to_unit_vector($1, $2) LIMIT $4`;
}

// One JSON value parses faster than the same rows as separate fields.
const NEAREST_PLACES_QUERY = `SELECT json_agg(place) AS places FROM (
  (${buildNearestQuery('is_confirmed')}) UNION ALL (${buildNearestQuery('NOT is_confirmed')})
) AS place`;

/**
 * Returns up to `limit` confirmed places and up to `limit` others, each group nearest first.
 * A condition on distance would make the planner sort the whole area, so callers filter instead.
 */
export async function findNearestPlaces(
  database: Queryable,
  { center, types, limit }: NearestPlacesRequest,
): Promise<Place[]> {
  const { rows } = await database.query<{ places: Place[] | null }>({
    name: 'findNearestPlaces',
    text: NEAREST_PLACES_QUERY,
    values: [center.lat, center.lng, types, limit],
  });
  return rows[0]?.places ?? [];
}

/** Groups the places whose `column` is in `keys` by one-degree cell, largest group first. */
export async function findPlaceClusters(
  database: Queryable,
  column: 'city_key' | 'postcode_key',
  keys: string[],
): Promise<PlaceCluster[]> {
  const { rows } = await database.query<PlaceCluster>({
    name: `findPlaceClusters:${column}`,
    text: `SELECT avg(lat) AS lat, avg(lng) AS lng, count(*) AS "placeCount",
             mode() WITHIN GROUP (ORDER BY city COLLATE "C") AS city
           FROM places WHERE ${column} = ANY($1)
           GROUP BY round(lat), round(lng) ORDER BY 3 DESC, 1`,
    values: [keys],
  });
  return rows;
}
