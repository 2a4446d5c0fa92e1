import { lookup as lookUpZipCode } from 'zipcodes';
import { calculateDistanceKm } from '../../../../../domain/places/coordinates.ts';
import type { Locality } from '../../../../../domain/places/place.ts';
import type { Queryable } from '../../../db/pool.ts';
import { findPlaceClusters } from '../places.repository.ts';
import { findCities, isInRegion, isKnownRegion } from './cityIndex.ts';
import {
  contractUmlauts,
  listSiblingPostcodeKeys,
  toCityKey,
  toPostcodeKey,
} from './localityKeys.ts';
import { formatRegion } from './regions.ts';

export const MAX_LOCALITY_COUNT = 12;
const MAX_POSTCODE_ATTEMPT_COUNT = 3;
const SAME_LOCALITY_DISTANCE_KM = 30;
/** Makes "Birmingham" mean Alabama in the US, while "Paris" still means France. */
const PREFERRED_COUNTRY_WEIGHT = 30;
/** Ranks a name that only the places know, such as "München" for GeoNames' "Munich". */
const ASSUMED_POPULATION_PER_PLACE = 3000;

function isNear(first: Locality, second: Locality): boolean {
  return calculateDistanceKm(first, second) < SAME_LOCALITY_DISTANCE_KM;
}

/** Returns the `candidates` that are near no element of `known` and no earlier candidate. */
function omitKnown<Candidate extends Locality>(
  candidates: Candidate[],
  known: Locality[],
): Candidate[] {
  return candidates.filter(
    (candidate, index) =>
      ![...known, ...candidates.slice(0, index)].some((other) => isNear(other, candidate)),
  );
}

async function resolveCity(
  database: Queryable,
  text: string,
  country: string,
): Promise<Locality[]> {
  const cities = findCities(text).map((city) => ({
    label: `${city.name.replace(/,.*/, '')}, ${formatRegion(city)}`,
    lat: city.loc.coordinates[1],
    lng: city.loc.coordinates[0],
    weight: city.population * (city.country === country ? PREFERRED_COUNTRY_WEIGHT : 1),
  }));
  const clusters = await findPlaceClusters(database, 'city_key', [toCityKey(text)]);
  const clusterCities = clusters.map(({ city, lat, lng, placeCount }) => ({
    label: city ?? text,
    lat,
    lng,
    weight: placeCount * ASSUMED_POPULATION_PER_PLACE,
  }));
  return [...cities, ...omitKnown(clusterCities, cities)]
    .sort((first, second) => second.weight - first.weight)
    .map(({ label, lat, lng }) => ({ label, lat, lng }));
}

/** A subdistrict that has no place resolves to the center of the places in its district. */
async function findPostcodeClusters(database: Queryable, key: string): Promise<Locality[]> {
  const ownClusters = await findPlaceClusters(database, 'postcode_key', [key]);
  const siblingKeys = ownClusters.length > 0 ? [] : listSiblingPostcodeKeys(key);
  const clusters =
    siblingKeys.length > 0
      ? await findPlaceClusters(database, 'postcode_key', siblingKeys)
      : ownClusters;
  return clusters.map(({ city, lat, lng }) => ({
    label: city ? `${key}, ${city}` : key,
    lat,
    lng,
  }));
}

async function resolvePostcode(
  database: Queryable,
  key: string,
  country: string,
): Promise<Locality[]> {
  const clusters = await findPostcodeClusters(database, key);
  const zipCode = lookUpZipCode(key);
  // Military ZIP codes have no position, and the package matches Canadian codes by prefix.
  if (!zipCode?.latitude || zipCode.zip !== key) return omitKnown(clusters, []);

  const isInUs = zipCode.country === 'US';
  const label = isInUs ? `${zipCode.city}, ${zipCode.state} ${key}` : `${key}, ${zipCode.state}`;
  const zipLocality = { label, lat: zipCode.latitude, lng: zipCode.longitude };
  const otherLocalities = omitKnown(clusters, [zipLocality]);
  return country === (isInUs ? 'US' : 'CA')
    ? [zipLocality, ...otherLocalities]
    : [...otherLocalities, zipLocality];
}

/** The whole of `text` can be a postcode, or one word of it, as in "Boston, MA 02115". */
async function findPostcodeAreas(
  database: Queryable,
  text: string,
  country: string,
): Promise<Locality[]> {
  const postcodeKeys = [text, ...text.split(/[\s,]+/)]
    .map(toPostcodeKey)
    .filter((key) => /\d/.test(key));
  for (const key of [...new Set(postcodeKeys)].slice(0, MAX_POSTCODE_ATTEMPT_COUNT)) {
    const areas = await resolvePostcode(database, key, country);
    if (areas.length > 0) return areas;
  }
  return [];
}

/** Ignores the words with a digit, and an unrecognized region after a comma ("Leeds, Yorkshire"). */
async function findNamedCities(
  database: Queryable,
  text: string,
  country: string,
): Promise<Locality[]> {
  const cityText = text.replace(/[^\s,]*\d[^\s,]*/g, '');
  const [cityName = '', ...regionTexts] = cityText.split(',');
  const knownRegion = regionTexts.findLast(isKnownRegion);
  for (const candidate of new Set([cityText, cityName, contractUmlauts(cityName)])) {
    const cities = candidate.trim() === '' ? [] : await resolveCity(database, candidate, country);
    // `resolveCity` has already matched the region that `cityText` includes.
    const matches =
      candidate === cityText || knownRegion === undefined
        ? cities
        : cities.filter((city) => isInRegion(city, knownRegion));
    if (matches.length > 0) return matches;
  }
  return [];
}

/** Returns the cities or postcode areas that `text` can mean, the likeliest in `country` first. */
export async function resolveLocalities(
  database: Queryable,
  text: string,
  country: string,
): Promise<Locality[]> {
  const areas = await findPostcodeAreas(database, text, country);
  const cities = await findNamedCities(database, text, country);
  // Countries share postcodes: "10115 Berlin" must not mean New York's ZIP code 10115.
  const areasInCities = areas.filter((area) => cities.some((city) => isNear(area, city)));
  const localities = areasInCities.length > 0 ? areasInCities : [...areas, ...cities];
  return localities.slice(0, MAX_LOCALITY_COUNT);
}
