import { getLocales } from 'expo-localization';
import type { Place, PlaceType } from '../../../../domain/places/place.ts';
import type { IconName } from '../../../components/Icon';
import type { Tone } from '../../../design/colors';
import { formatNumber } from '../../../i18n/formatNumber';
import { translate } from '../../../i18n/translate';

const KM_PER_MILE = 1.609344;
const MIN_DISPLAYED_DISTANCE = 0.1;

export const PLACE_STYLES: Record<PlaceType, { icon: IconName; tone: Tone }> = {
  store: { icon: 'basket-outline', tone: 'accent' },
  restaurant: { icon: 'restaurant-outline', tone: 'violet' },
};

/** Uses miles in the regions whose road signs do. */
export function formatDistance(distanceKm: number): string {
  const usesMiles = ['US', 'GB'].includes(getLocales()[0]?.regionCode ?? '');
  const distance = Math.max(
    usesMiles ? distanceKm / KM_PER_MILE : distanceKm,
    MIN_DISPLAYED_DISTANCE,
  );
  return translate(usesMiles ? 'discover.nearby.miles' : 'discover.nearby.kilometers', {
    distance: formatNumber(distance, distance < 10 ? 1 : 0),
  });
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
