import type { FoodSnapshot } from './food.ts';
import { listSearchWords, matchesSearchWords, type SearchWord } from './searchText.ts';

/** Stemming never changes the first two letters of a word. */
const PREFIX_LENGTH = 2;

type IndexedFood = { food: FoodSnapshot; words: SearchWord[] };

/** Finds foods by name or brand without reading the foods that cannot match. */
export type FoodIndex = {
  foods: readonly FoodSnapshot[];
  foodsById: ReadonlyMap<string, FoodSnapshot>;
  /** The keys are the first letter, and the first `PREFIX_LENGTH` letters, of each word. */
  foodsByPrefix: ReadonlyMap<string, readonly IndexedFood[]>;
};

/** Of several `candidates` with one id, the index keeps the first. */
export function createFoodIndex(candidates: readonly FoodSnapshot[]): FoodIndex {
  const foodsById = new Map<string, FoodSnapshot>();
  const foodsByPrefix = new Map<string, IndexedFood[]>();
  for (const food of candidates) {
    if (foodsById.has(food.foodId)) continue;
    foodsById.set(food.foodId, food);
    const words = listSearchWords(`${food.foodName} ${food.foodDetails.brand ?? ''}`);
    const prefixes = words.flatMap(({ text }) => [text.charAt(0), text.slice(0, PREFIX_LENGTH)]);
    for (const prefix of new Set(prefixes)) {
      const indexedFoods = foodsByPrefix.get(prefix) ?? [];
      indexedFoods.push({ food, words });
      foodsByPrefix.set(prefix, indexedFoods);
    }
  }
  return { foods: [...foodsById.values()], foodsById, foodsByPrefix };
}

/**
 * Returns the foods whose name starts with the first word of `query`, then the other matches, each
 * in the index's order. A query without words matches every food.
 */
export function searchFoodIndex(index: FoodIndex, query: string): readonly FoodSnapshot[] {
  const queryWords = listSearchWords(query);
  const [firstWord] = queryWords;
  if (!firstWord) return index.foods;
  const candidates = index.foodsByPrefix.get(firstWord.text.slice(0, PREFIX_LENGTH)) ?? [];
  const matches = candidates.filter(({ words }) => matchesSearchWords(words, queryWords));
  const startsWithQuery = ({ words }: IndexedFood) =>
    matchesSearchWords(words.slice(0, 1), [firstWord]);
  return [...new Set([...matches.filter(startsWithQuery), ...matches])].map(({ food }) => food);
}
