import {
  calculateDistanceKm,
  EARTH_RADIUS_KM,
  toRadians,
  type Coordinates,
} from './coordinates.ts';

const FRAMED_POINT_COUNT = 8;
const MIN_FRAME_RADIUS_KM = 0.2;
const MARGIN_FACTOR = 1.3;

/** The spans are in degrees, and cover the same distance on the ground. */
export type MapRegion = { center: Coordinates; latitudeSpan: number; longitudeSpan: number };

/** Returns a square around `center` that holds the nearest `FRAMED_POINT_COUNT` of `points`. */
export function calculateMapRegion(center: Coordinates, points: readonly Coordinates[]): MapRegion {
  const distancesKm = points
    .map((point) => calculateDistanceKm(center, point))
    .sort((first, second) => first - second)
    .slice(0, FRAMED_POINT_COUNT);
  const radiusKm = Math.max(MIN_FRAME_RADIUS_KM, ...distancesKm) * MARGIN_FACTOR;
  const latitudeSpan = (2 * radiusKm) / (EARTH_RADIUS_KM * toRadians(1));
  const longitudeSpan = Math.min(latitudeSpan / Math.cos(toRadians(center.lat)), 360);
  return { center, latitudeSpan, longitudeSpan };
}
