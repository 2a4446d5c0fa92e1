import { useState, type ReactElement } from 'react';
import {
  DEFAULT_RADIUS_KM,
  PLACE_TYPES,
  type NearbyPlace,
} from '../../../../domain/places/place.ts';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { EmptyState } from '../../../components/EmptyState';
import { SkeletonCard } from '../../../components/SkeletonCard';
import { translate } from '../../../i18n/translate';
import { LocalityAlternatives } from './LocalityAlternatives';
import { PlaceListCard } from './PlaceListCard';
import { PlaceMap } from './PlaceMap';
import { PlaceSheet } from './PlaceSheet';
import type { PlaceList, PlaceSearch } from './usePlaceSearch';

type PlaceResultsProps = { search: PlaceSearch; list: PlaceList };

export function PlaceResults({ search, list }: PlaceResultsProps): ReactElement {
  const { criteria, position, query, updateCriteria } = search;
  const [selectedPlace, setSelectedPlace] = useState<NearbyPlace>();
  const phoneCoordinates =
    criteria.city === undefined && position.status === 'located' ? position.coordinates : undefined;
  const locality = list.localities[criteria.localityIndex];
  const center = phoneCoordinates ?? locality;

  if (!center) {
    return (
      <EmptyState
        icon="search-outline"
        title={translate('discover.nearby.unknownCity.title', { city: criteria.city ?? '' })}
        message={translate('discover.nearby.unknownCity.message')}
      />
    );
  }

  return (
    <>
      <LocalityAlternatives
        localities={list.localities}
        selectedIndex={criteria.localityIndex}
        onSelect={(localityIndex) => updateCriteria({ localityIndex, radiusKm: DEFAULT_RADIUS_KM })}
      />
      <PlaceMap
        center={center}
        showsUserPosition={phoneCoordinates !== undefined}
        places={list.items}
        onSelect={setSelectedPlace}
      />
      <ChipRow>
        {[undefined, ...PLACE_TYPES].map((type) => (
          <Chip
            key={type ?? 'all'}
            label={translate(type ? `discover.nearby.types.${type}` : 'discover.all')}
            selectionRole="radio"
            isSelected={type === criteria.type}
            onPress={() => updateCriteria({ type })}
          />
        ))}
      </ChipRow>
      {query.isPlaceholderData ? (
        <SkeletonCard />
      ) : (
        <PlaceListCard search={search} list={list} onSelect={setSelectedPlace} />
      )}
      <AppText variant="caption" align="center">
        {translate('discover.nearby.credit')}
      </AppText>
      {selectedPlace && (
        <PlaceSheet
          place={selectedPlace}
          localityLabel={locality?.label}
          onClose={() => setSelectedPlace(undefined)}
        />
      )}
    </>
  );
}
