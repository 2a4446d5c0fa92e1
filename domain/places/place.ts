import type { LocalDate } from '../dates/dateTypes.ts';
import type { Coordinates } from './coordinates.ts';

export const PLACE_TYPES = ['store', 'restaurant'] as const;
export type PlaceType = (typeof PLACE_TYPES)[number];

export const DIETS = ['vegan', 'glutenFree'] as const;
export type Diet = (typeof DIETS)[number];

export const STORE_CATEGORIES = ['healthFood', 'greengrocer'] as const;
export type StoreCategory = (typeof STORE_CATEGORIES)[number];

// 40, 160 and 400 km are within 1% of 25, 100 and 250 miles, so each radius is round in both units.
export const DEFAULT_RADIUS_KM = 40;
export const MAX_RADIUS_KM = 400;
const RADIUS_GROWTH_FACTOR = 4;

/** Why a place is listed. Only `confirmed` states that it has low-protein options. */
export type PlaceEvidence = { source: string; date: LocalDate } & (
  | { kind: 'confirmed' }
  | { kind: 'dietTag'; diets: Diet[] }
  | { kind: 'category'; category: StoreCategory }
);

export type Place = Coordinates & {
  id: string;
  name: string;
  type: PlaceType;
  note: string;
  address: string | null;
  website: string | null;
  evidence: PlaceEvidence;
};

export type NearbyPlace = Place & { distanceKm: number };

/** A city or a postcode area. */
export type Locality = Coordinates & { label: string };

/** Returns null when `radiusKm` is already `MAX_RADIUS_KM`. */
export function getWiderRadiusKm(radiusKm: number): number | null {
  if (radiusKm >= MAX_RADIUS_KM) return null;
  return Math.min(radiusKm * RADIUS_GROWTH_FACTOR, MAX_RADIUS_KM);
}
