import type { FoodSnapshot } from './food.ts';
import { searchFoodIndex, type FoodIndex } from './foodIndex.ts';
import type { FoodLibrary } from './foodLibrary.ts';
import { mentionsPreparation } from './foodName.ts';
import { matchesSearchQuery, splitSearchWords } from './searchText.ts';
import { isOwnFood } from './snapshots.ts';

export const FOOD_FILTERS = ['all', 'recent', 'favorites', 'own'] as const;
export type FoodFilter = (typeof FOOD_FILTERS)[number];

type FoodPredicate = (food: FoodSnapshot, library: FoodLibrary) => boolean;

const FILTER_PREDICATES: Record<FoodFilter, FoodPredicate> = {
  all: () => true,
  recent: ({ foodId }, { recentEntriesByFoodId }) => recentEntriesByFoodId.has(foodId),
  favorites: ({ foodId }, { savedFoods }) =>
    savedFoods.preferencesByFoodId.get(foodId)?.isFavorite ?? false,
  own: isOwnFood,
};

type SearchInput = {
  query: string;
  filter: FoodFilter;
  library: FoodLibrary;
  catalogFoods: readonly FoodSnapshot[];
};

/** The catalog also returns boiled potatoes for "potato raw", and those must not rank first. */
function omitOtherPreparations(foods: readonly FoodSnapshot[], query: string): FoodSnapshot[] {
  const preparation = splitSearchWords(query).filter(mentionsPreparation).join(' ');
  return foods.filter(({ foodName }) => matchesSearchQuery(foodName, preparation));
}

/**
 * Lists the matching recent foods, then favorites and own foods, then the other catalog results,
 * each once. A library food that the catalog returned matches too, which covers typos and
 * synonyms, and takes the catalog's values.
 */
export function listSearchResults(input: SearchInput): FoodSnapshot[] {
  const { query, filter, library, catalogFoods } = input;
  const { recentFoodIndex, savedFoods } = library;
  const catalogMatches = omitOtherPreparations(catalogFoods, query);
  const listMatches = (index: FoodIndex) => [
    ...searchFoodIndex(index, query),
    ...catalogMatches.filter(({ foodId }) => index.foodsById.has(foodId)),
  ];
  const matches = [
    ...listMatches(recentFoodIndex),
    ...listMatches(savedFoods.index),
    ...catalogFoods,
  ];
  const catalogFoodsById = new Map(catalogFoods.map((food) => [food.foodId, food]));
  const results = new Map<string, FoodSnapshot>();
  for (const food of matches) {
    const { foodId } = food;
    if (!results.has(foodId)) results.set(foodId, catalogFoodsById.get(foodId) ?? food);
  }
  return [...results.values()].filter((food) => FILTER_PREDICATES[filter](food, library));
}
