import { getLocales } from 'expo-localization';
import type { Place, PlaceType } from '../../../../domain/places/place.ts';
import type { IconName } from '../../../components/Icon';
import type { Tone } from '../../../design/colors';
import { formatNumber } from '../../../i18n/formatNumber';
import { translate } from '../../../i18n/translate';

const KM_PER_MILE = 1.609344;
const MIN_DISPLAYED_DISTANCE = 0.1;
const RADIUS_STEP = 5;

export const PLACE_STYLES: Record<PlaceType, { icon: IconName; tone: Tone }> = {
  store: { icon: 'basket-outline', tone: 'accent' },
  restaurant: { icon: 'restaurant-outline', tone: 'violet' },
};

/** Uses miles in the regions whose road signs do. */
function convertToLocalUnit(distanceKm: number): { value: number; unit: 'miles' | 'kilometers' } {
  return ['US', 'GB'].includes(getLocales()[0]?.regionCode ?? '')
    ? { value: distanceKm / KM_PER_MILE, unit: 'miles' }
    : { value: distanceKm, unit: 'kilometers' };
}

export function formatDistance(distanceKm: number): string {
  const { value, unit } = convertToLocalUnit(distanceKm);
  const distance = formatNumber(Math.max(value, MIN_DISPLAYED_DISTANCE), value < 10 ? 1 : 0);
  return translate(`discover.nearby.${unit}`, { distance });
}

export function formatRadius(radiusKm: number): string {
  const { value, unit } = convertToLocalUnit(radiusKm);
  const distance = formatNumber(Math.round(value / RADIUS_STEP) * RADIUS_STEP);
  return translate(`discover.nearby.${unit}`, { distance });
}

/** States what the evidence says, and no more. */
export function describeEvidence({ evidence, type }: Place): string {
  if (evidence.kind === 'confirmed') return translate('discover.place.confirmed');

  const advice = translate(`discover.place.advice.${type}`);
  if (evidence.kind === 'category') {
    return `${translate(`discover.place.categories.${evidence.category}`)} ${advice}`;
  }
  const [diet, secondDiet] = evidence.diets;
  return `${translate(`discover.place.diets.${diet && !secondDiet ? diet : 'both'}`)} ${advice}`;
}
