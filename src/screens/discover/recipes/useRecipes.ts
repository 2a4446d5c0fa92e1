import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Recipe } from '../../../../domain/recipes/recipe.ts';
import { unwrapResponse } from '../../../api/unwrapResponse';
import { useApiClient } from '../../../services/session/useApiClient';
import { useIsOnline } from '../../../services/sync/useIsOnline';

export type RecipeList = {
  items: Recipe[];
  partner: { name: string; fetchedAt: string | null } | null;
};

export function useRecipes(): UseQueryResult<RecipeList> {
  const api = useApiClient();
  const isOnline = useIsOnline();
  return useQuery({
    queryKey: ['recipes'],
    queryFn: ({ signal }): Promise<RecipeList> => unwrapResponse(api.GET('/recipes', { signal })),
    enabled: isOnline,
  });
}
