import {
  DIETS,
  type Diet,
  type PlaceEvidence,
  type PlaceType,
  type StoreCategory,
} from '../../../../../domain/places/place.ts';
import { pastDateSchema } from '../../../http/fieldSchemas.ts';

type Tags = Record<string, string>;

const SOURCE_NAME = 'OpenStreetMap';
const DIET_KEYS: Record<Diet, string> = { vegan: 'diet:vegan', glutenFree: 'diet:gluten_free' };

const RESTAURANT_AMENITIES = new Set(
  'restaurant fast_food cafe ice_cream pub bar food_court biergarten canteen'.split(' '),
);
const FOOD_SHOPS = new Set(
  `supermarket bakery pastry convenience health_food food deli confectionery greengrocer grocery
   farm chocolate ice_cream frozen_food coffee tea`.split(/\s+/),
);
const CATEGORY_BY_SHOP = new Map<string, StoreCategory>([
  ['health_food', 'healthFood'],
  ['greengrocer', 'greengrocer'],
]);
const NUMBER_FIRST_COUNTRIES = ['US', 'CA', 'GB', 'IE', 'FR', 'AU', 'NZ'];
const NUMBER_FIRST_STREET_PATTERN =
  /\b(Street|Road|Avenue|Boulevard|Drive|Lane|Way|Place|Square|Court|Highway|Broadway|Rue)\b/;

export function getPlaceType({ amenity = '', shop = '' }: Tags): PlaceType | null {
  if (RESTAURANT_AMENITIES.has(amenity)) return 'restaurant';
  return FOOD_SHOPS.has(shop) ? 'store' : null;
}

/** The date is that of the oldest survey of the diet tags, or else `exportDate`. */
export function getEvidence(tags: Tags, exportDate: string): PlaceEvidence | null {
  const diets = DIETS.filter((diet) => ['yes', 'only'].includes(tags[DIET_KEYS[diet]] ?? ''));
  if (diets.length > 0) {
    const [date = exportDate] = diets
      .flatMap((diet) => tags[`check_date:${DIET_KEYS[diet]}`] ?? [])
      .filter((surveyDate) => pastDateSchema.safeParse(surveyDate).success)
      .sort();
    return { kind: 'dietTag', diets, source: SOURCE_NAME, date };
  }
  const category = CATEGORY_BY_SHOP.get(tags.shop ?? '');
  return category ? { kind: 'category', category, source: SOURCE_NAME, date: exportDate } : null;
}

/** Returns "12 High Street" or "Hauptstraße 12". Most elements have no `addr:country`. */
export function formatStreet(tags: Tags): string | undefined {
  const { 'addr:street': street, 'addr:housenumber': houseNumber, 'addr:country': country } = tags;
  if (!street || !houseNumber) return street;
  const isNumberFirst = country
    ? NUMBER_FIRST_COUNTRIES.includes(country)
    : NUMBER_FIRST_STREET_PATTERN.test(street);
  return isNumberFirst ? `${houseNumber} ${street}` : `${street} ${houseNumber}`;
}
