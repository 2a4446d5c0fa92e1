import { useQuery } from '@tanstack/react-query';
import type { FoodSnapshot } from '../../../domain/foods/food.ts';
import { createCatalogSnapshot } from '../../../domain/foods/snapshots.ts';
import { getPrimaryNutrient } from '../../../domain/profiles/profile.ts';
import { unwrapResponse } from '../../api/unwrapResponse';
import { useDebouncedValue } from '../../components/useDebouncedValue';
import { useCurrentProfile } from '../data/useCurrentProfile';
import { useApiClient } from '../session/useApiClient';
import { useIsOnline } from '../sync/useIsOnline';

const DEBOUNCE_MS = 150;
const RESULT_LIMIT = 50;

export type CatalogSearch = {
  status: 'idle' | 'loading' | 'ready' | 'offline' | 'error';
  /** The results of the current query only. */
  foods: FoodSnapshot[];
  retry: () => Promise<unknown>;
};

export function useCatalogSearch(query: string): CatalogSearch {
  const api = useApiClient();
  const isOnline = useIsOnline();
  const nutrient = getPrimaryNutrient(useCurrentProfile());
  const q = query.trim().toLowerCase();
  const isSettled = useDebouncedValue(q, DEBOUNCE_MS) === q;

  const { data, isError, refetch } = useQuery({
    queryKey: ['foods', q, nutrient],
    queryFn: ({ signal }) =>
      unwrapResponse(
        api.GET('/foods', { params: { query: { q, nutrient, limit: RESULT_LIMIT } }, signal }),
      ),
    enabled: q !== '' && isSettled && isOnline,
  });

  function getStatus(): CatalogSearch['status'] {
    if (data) return 'ready';
    if (!isOnline) return 'offline';
    if (q === '') return 'idle';
    return isError ? 'error' : 'loading';
  }

  return {
    status: getStatus(),
    foods: data?.items.map(createCatalogSnapshot) ?? [],
    retry: refetch,
  };
}
