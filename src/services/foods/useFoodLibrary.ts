import { createContext, useContext } from 'react';
import type { FoodLibrary } from '../../../domain/foods/foodLibrary.ts';
import type { LocalQuery } from '../data/localQuery';

export const FoodLibraryContext = createContext<LocalQuery<FoodLibrary> | null>(null);

/** Returns the active profile's recent, favorite and own foods. */
export function useFoodLibrary(): LocalQuery<FoodLibrary> {
  const libraryQuery = useContext(FoodLibraryContext);
  if (!libraryQuery) throw new Error('useFoodLibrary must be called inside FoodLibraryProvider');
  return libraryQuery;
}
