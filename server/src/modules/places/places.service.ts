import { calculateDistanceKm, type Coordinates } from '../../../../domain/places/coordinates.ts';
import { PLACE_TYPES, type NearbyPlace, type Place } from '../../../../domain/places/place.ts';
import type { Queryable } from '../../db/pool.ts';
import { createValidationError } from '../../http/HttpError.ts';
import { toCityKey } from './localities/localityKeys.ts';
import { resolveLocalities } from './localities/resolveLocalities.ts';
import { findNearestPlaces } from './places.repository.ts';
import type { PlaceList, PlaceQuery } from './places.schemas.ts';

/** Applies separately to confirmed places, so that a dense city center cannot crowd them out. */
const MAX_PLACE_COUNT = 30;
const SAME_PLACE_DISTANCE_KM = 0.1;

function isSamePlace(first: Place, second: Place): boolean {
  return (
    calculateDistanceKm(first, second) < SAME_PLACE_DISTANCE_KM &&
    toCityKey(first.name) === toCityKey(second.name)
  );
}

async function listPlacesAround(
  database: Queryable,
  center: Coordinates,
  { type, radiusKm }: PlaceQuery,
): Promise<Omit<PlaceList, 'localities'>> {
  const candidates = await findNearestPlaces(database, {
    center,
    types: type ? [type] : PLACE_TYPES,
    limit: MAX_PLACE_COUNT + 1,
  });
  const places: NearbyPlace[] = candidates
    .map((place) => ({
      ...place,
      distanceKm: Number(calculateDistanceKm(center, place).toFixed(3)),
    }))
    .filter(({ distanceKm }) => distanceKm <= radiusKm);
  const confirmedPlaces = places.filter(({ evidence }) => evidence.kind === 'confirmed');
  const otherPlaces = places.filter(({ evidence }) => evidence.kind !== 'confirmed');

  const items = [
    ...confirmedPlaces.slice(0, MAX_PLACE_COUNT),
    ...otherPlaces
      .slice(0, MAX_PLACE_COUNT)
      .filter((place) => !confirmedPlaces.some((confirmed) => isSamePlace(confirmed, place))),
  ];
  return {
    items: items.sort((first, second) => first.distanceKm - second.distanceKm),
    isTruncated: Math.max(confirmedPlaces.length, otherPlaces.length) > MAX_PLACE_COUNT,
  };
}

export async function searchPlaces(database: Queryable, query: PlaceQuery): Promise<PlaceList> {
  const { city, lat, lng } = query;
  if (city !== undefined) {
    const localities = await resolveLocalities(database, city, query.country);
    const center = localities[query.localityIndex];
    if (!center) return { items: [], isTruncated: false, localities };
    return { ...(await listPlacesAround(database, center, query)), localities };
  }
  if (lat === undefined || lng === undefined) {
    throw createValidationError({ city: 'is required unless both lat and lng are given' });
  }
  return { ...(await listPlacesAround(database, { lat, lng }, query)), localities: [] };
}
