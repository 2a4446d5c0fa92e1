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
  foodsByPrefix: ReadonlyMap<string, ReadonlySet<IndexedFood>>;
};

function listPrefixes(words: readonly SearchWord[]): string[] {
  return words.flatMap(({ text }) => [text.charAt(0), text.slice(0, PREFIX_LENGTH)]);
}

function groupByPrefix(indexedFoods: readonly IndexedFood[]): FoodIndex['foodsByPrefix'] {
  const foodsByPrefix = new Map<string, Set<IndexedFood>>();
  function addFood(indexedFood: IndexedFood, words: readonly SearchWord[]): void {
    for (const prefix of listPrefixes(words)) {
      foodsByPrefix.set(
        prefix,
        (foodsByPrefix.get(prefix) ?? new Set<IndexedFood>()).add(indexedFood),
      );
    }
  }
  // First words are added first, so that "potato" finds "Potatoes" before "Sweet potato".
  for (const indexedFood of indexedFoods) addFood(indexedFood, indexedFood.words.slice(0, 1));
  for (const indexedFood of indexedFoods) addFood(indexedFood, indexedFood.words.slice(1));
  return foodsByPrefix;
}

/** Of several `candidates` with one id, the index keeps the first. */
export function createFoodIndex(candidates: readonly FoodSnapshot[]): FoodIndex {
  const foodsById = new Map<string, FoodSnapshot>();
  for (const food of candidates) if (!foodsById.has(food.foodId)) foodsById.set(food.foodId, food);
  const foods = [...foodsById.values()];
  const indexedFoods = foods.map((food) => ({
    food,
    words: listSearchWords(`${food.foodName} ${food.foodDetails.brand ?? ''}`),
  }));
  return { foods, foodsById, foodsByPrefix: groupByPrefix(indexedFoods) };
}

/** A query without words matches every food. */
export function searchFoodIndex(index: FoodIndex, query: string): readonly FoodSnapshot[] {
  const queryWords = listSearchWords(query);
  const [firstWord] = queryWords;
  if (!firstWord) return index.foods;
  const candidates = index.foodsByPrefix.get(firstWord.text.slice(0, PREFIX_LENGTH)) ?? [];
  return [...candidates]
    .filter(({ words }) => matchesSearchWords(words, queryWords))
    .map(({ food }) => food);
}
