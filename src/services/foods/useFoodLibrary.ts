import { useMemo } from 'react';
import { RECENT_ENTRY_COUNT, type FoodLibrary } from '../../../domain/foods/foodLibrary.ts';
import { combineQueries, type LocalQuery } from '../data/localQuery';
import { useCurrentProfile } from '../data/useCurrentProfile';
import { useRecords } from '../data/useRecords';

/** Reads the active profile's recent, favorite and own foods from the phone. */
export function useFoodLibrary(): LocalQuery<FoodLibrary> {
  const profile = useCurrentProfile();
  const recentEntries = useRecords('food-entries', { order: 'desc', limit: RECENT_ENTRY_COUNT });
  const preferences = useRecords('food-preferences');
  const customFoods = useRecords('custom-foods');
  const customRecipes = useRecords('custom-recipes');

  return useMemo(
    () =>
      combineQueries({
        profile: { status: 'ready', data: profile },
        recentEntries,
        preferences,
        customFoods,
        customRecipes,
      }),
    [profile, recentEntries, preferences, customFoods, customRecipes],
  );
}
