import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getLocales } from 'expo-localization';
import { useState } from 'react';
import { DEFAULT_RADIUS_KM, type PlaceType } from '../../../../domain/places/place.ts';
import type { paths } from '../../../api/schema';
import { unwrapResponse } from '../../../api/unwrapResponse';
import { useApiClient } from '../../../services/session/useApiClient';
import { useIsOnline } from '../../../services/sync/useIsOnline';
import { useDevicePosition, type DevicePosition } from './useDevicePosition';

export type PlaceList = paths['/places']['get']['responses'][200]['content']['application/json'];

type Criteria = {
  /** Undefined searches around the phone. */
  city?: string;
  localityIndex: number;
  type?: PlaceType;
  radiusKm: number;
};

export type PlaceSearch = {
  criteria: Criteria;
  position: DevicePosition;
  /** False while there is neither a city nor a position to search around. */
  hasOrigin: boolean;
  query: UseQueryResult<PlaceList>;
  updateCriteria: (changes: Partial<Criteria>) => void;
  searchCity: (city: string) => void;
  searchAroundPhone: () => Promise<void>;
};

const DEFAULT_AREA = { city: undefined, localityIndex: 0, radiusKm: DEFAULT_RADIUS_KM };

export function usePlaceSearch(): PlaceSearch {
  const api = useApiClient();
  const isOnline = useIsOnline();
  const { position, requestPosition } = useDevicePosition();
  const [criteria, setCriteria] = useState<Criteria>(DEFAULT_AREA);

  const origin =
    criteria.city === undefined
      ? position.status === 'located' && position.coordinates
      : { country: getLocales()[0]?.regionCode?.match(/^[A-Z]{2}$/)?.[0] };
  const parameters = { ...criteria, ...origin };
  const query = useQuery({
    queryKey: ['places', criteria.city, parameters],
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/places', { params: { query: parameters }, signal })),
    enabled: isOnline && origin !== false,
    // Keeps the map and the filters mounted while the same area is searched again.
    placeholderData: (previousData, previousQuery) =>
      previousQuery?.queryKey[1] === criteria.city ? previousData : undefined,
  });

  function updateCriteria(changes: Partial<Criteria>): void {
    setCriteria((previousCriteria) => ({ ...previousCriteria, ...changes }));
  }

  return {
    criteria,
    position,
    hasOrigin: origin !== false,
    query,
    updateCriteria,
    searchCity: (city) => updateCriteria({ ...DEFAULT_AREA, city }),
    searchAroundPhone() {
      updateCriteria(DEFAULT_AREA);
      return requestPosition();
    },
  };
}
