/** In degrees. */
export type Coordinates = { lat: number; lng: number };

export const EARTH_RADIUS_KM = 6371;
export const MAX_LATITUDE = 90;
export const MAX_LONGITUDE = 180;

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the great-circle distance, by the haversine formula. */
export function calculateDistanceKm(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Rounds to three decimal places, about 100 m, so that a request does not identify a building. */
export function coarsenCoordinates({ lat, lng }: Coordinates): Coordinates {
  return { lat: Number(lat.toFixed(3)), lng: Number(lng.toFixed(3)) };
}
