import type { ReactElement } from 'react';
import { getWiderRadiusKm, type NearbyPlace } from '../../../../domain/places/place.ts';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Row } from '../../../components/layout/Row';
import { ListCard } from '../../../components/ListCard';
import { translate } from '../../../i18n/translate';
import { formatRadius } from './formatPlace';
import { PlaceRow } from './PlaceRow';
import type { PlaceList, PlaceSearch } from './usePlaceSearch';

type PlaceListCardProps = {
  search: PlaceSearch;
  list: PlaceList;
  onSelect: (place: NearbyPlace) => void;
};

export function PlaceListCard({ search, list, onSelect }: PlaceListCardProps): ReactElement {
  const { type = 'all', radiusKm } = search.criteria;
  const radius = formatRadius(radiusKm);
  const widerRadiusKm = list.isTruncated ? null : getWiderRadiusKm(radiusKm);
  const widenAction =
    widerRadiusKm === null
      ? undefined
      : {
          label: translate('discover.nearby.widen', { radius: formatRadius(widerRadiusKm) }),
          onPress: () => search.updateCriteria({ radiusKm: widerRadiusKm }),
        };

  if (list.items.length === 0) {
    return (
      <EmptyState
        icon="map-outline"
        title={translate(`discover.nearby.empty.${type}`, { radius })}
        message={translate('discover.nearby.empty.message')}
        action={widenAction}
      />
    );
  }

  return (
    <>
      <ListCard>
        {list.items.map((place) => (
          <PlaceRow key={place.id} place={place} onPress={() => onSelect(place)} />
        ))}
      </ListCard>
      <Row justify={widenAction ? 'space-between' : 'center'} wrap>
        <AppText variant="secondary">
          {translate(list.isTruncated ? 'discover.nearby.nearestOnly' : 'discover.nearby.within', {
            radius,
          })}
        </AppText>
        {widenAction && <Button variant="link" {...widenAction} />}
      </Row>
    </>
  );
}
