import type { FoodSnapshot } from './food.ts';
import { createProfileFood, type FoodLibrary, type ProfileFood } from './foodLibrary.ts';
import { matchesSearchQuery } from './searchText.ts';
import { isOwnFood } from './snapshots.ts';

export const FOOD_FILTERS = ['all', 'recent', 'favorites', 'own'] as const;
export type FoodFilter = (typeof FOOD_FILTERS)[number];

const FILTER_PREDICATES: Record<FoodFilter, (profileFood: ProfileFood) => boolean> = {
  all: () => true,
  recent: ({ recentEntries }) => recentEntries.length > 0,
  favorites: ({ isFavorite }) => isFavorite,
  own: ({ food }) => isOwnFood(food),
};

type SearchInput = {
  query: string;
  filter: FoodFilter;
  library: FoodLibrary;
  /** The result of `listLibraryFoods(library)`. */
  libraryFoods: readonly ProfileFood[];
  catalogFoods: readonly FoodSnapshot[];
};

/**
 * Lists the matching library foods, then the other catalog results. A library food that the
 * catalog returned matches too, which covers typos and synonyms, and takes the catalog's values.
 */
export function listSearchResults(input: SearchInput): ProfileFood[] {
  const { query, filter, library, libraryFoods, catalogFoods } = input;
  const catalogResults = new Map(
    catalogFoods.map((food) => [food.foodId, createProfileFood(food, library)]),
  );
  const libraryResults = libraryFoods.flatMap((profileFood) => {
    const { foodId, foodName, foodDetails } = profileFood.food;
    const isMatch = matchesSearchQuery(`${foodName} ${foodDetails.brand ?? ''}`, query);
    return catalogResults.get(foodId) ?? (isMatch ? profileFood : []);
  });
  const uniqueResults = new Set([...libraryResults, ...catalogResults.values()]);
  return [...uniqueResults].filter(FILTER_PREDICATES[filter]);
}
