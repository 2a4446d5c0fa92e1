import { splitSearchWords, stemSearchWord } from '../../../../../domain/foods/searchText.ts';
import { STOP_WORDS } from './wordClasses.ts';

const MAX_CACHED_STEM_COUNT = 20_000;

/**
 * A food's penalty is the sum of the `cost` of its words, less the `credit` of each word that the
 * query matches. The lowest penalty ranks first: the name that adds least to the query.
 */
export type WeightedWord = {
  text: string;
  stem: string;
  cost: number;
  credit: number;
  /** True for the word that says what the food is: "juice" in "Apple juice, canned". */
  isHeadNoun: boolean;
};

// A catalog repeats a few thousand words millions of times.
const stemsByWord = new Map<string, string>();

function getStem(word: string): string {
  const cachedStem = stemsByWord.get(word);
  if (cachedStem) return cachedStem;
  const stem = stemSearchWord(word);
  if (stemsByWord.size < MAX_CACHED_STEM_COUNT) stemsByWord.set(word, stem);
  return stem;
}

export function createWords(text: string | null, cost: number, credit = cost): WeightedWord[] {
  if (!text) return [];
  return splitSearchWords(text)
    .filter((word) => !STOP_WORDS.has(word))
    .map((word) => ({ text: word, stem: getStem(word), cost, credit, isHeadNoun: false }));
}
