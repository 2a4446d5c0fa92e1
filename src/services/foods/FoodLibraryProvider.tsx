import { useMemo, type ReactElement, type ReactNode } from 'react';
import { createFoodLibrary, RECENT_ENTRY_COUNT } from '../../../domain/foods/foodLibrary.ts';
import { createSavedFoods } from '../../../domain/foods/savedFoods.ts';
import { combineQueries, mapQuery } from '../data/localQuery';
import { useCurrentProfile } from '../data/useCurrentProfile';
import { useRecords } from '../data/useRecords';
import { FoodLibraryContext } from './useFoodLibrary';

/** Reads and indexes the active profile's foods once for all screens, and keeps them current. */
export function FoodLibraryProvider({ children }: { children: ReactNode }): ReactElement {
  const profile = useCurrentProfile();
  const recentEntries = useRecords('food-entries', { order: 'desc', limit: RECENT_ENTRY_COUNT });
  const preferences = useRecords('food-preferences');
  const customFoods = useRecords('custom-foods');
  const customRecipes = useRecords('custom-recipes');

  const savedFoods = useMemo(
    () => mapQuery(combineQueries({ preferences, customFoods, customRecipes }), createSavedFoods),
    [preferences, customFoods, customRecipes],
  );
  const libraryQuery = useMemo(
    () =>
      mapQuery(combineQueries({ recentEntries, savedFoods }), (data) =>
        createFoodLibrary(profile, data.recentEntries, data.savedFoods),
      ),
    [profile, recentEntries, savedFoods],
  );

  return <FoodLibraryContext value={libraryQuery}>{children}</FoodLibraryContext>;
}
