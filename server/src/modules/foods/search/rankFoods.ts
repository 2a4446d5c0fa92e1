import {
  NUTRIENT_KEYS,
  type TrackedNutrientKey,
} from '../../../../../domain/nutrition/nutrients.ts';
import { listQueryVariants } from './queryVariants.ts';
import type { SearchIndex } from './searchIndex.ts';
import { resolveWord } from './vocabulary.ts';

/** In English the last word says what a food is: "chocolate milk" is not "milk chocolate". */
const HEAD_NOUN_CREDIT = 12;
const UNKNOWN_NUTRIENT_PENALTY = 8;
/** A shorter query matches much of the branded table, and identifies no product. */
const MIN_QUERY_LENGTH_FOR_BRANDED = 3;

export type SearchRequest = { query: string; nutrient?: TrackedNutrientKey; limit: number };

type RankedFood = { foodIndex: number; penalty: number };

/** Calls `visitMatch` once for each food that matches all `words`. */
function findMatches(
  index: SearchIndex,
  words: string[],
  visitMatch: (foodIndex: number, penalty: number) => void,
): void {
  const { vocabulary, basePenalties, matchCounts, penalties } = index;
  const includesBranded = words.join('').length >= MIN_QUERY_LENGTH_FOR_BRANDED;
  matchCounts.fill(0);

  for (const [wordIndex, word] of words.entries()) {
    let hasMatch = false;
    const isLastWord = wordIndex === words.length - 1;
    const previousPenalties = wordIndex === 0 ? basePenalties : penalties;
    for (const { term, penalty: matchPenalty } of resolveWord(vocabulary, word)) {
      for (const { credit, isHeadNoun, isBranded, foodIndexes } of term.postingLists) {
        if (isBranded && !includesBranded) continue;
        const change = matchPenalty - credit - (isLastWord && isHeadNoun ? HEAD_NOUN_CREDIT : 0);
        for (const foodIndex of foodIndexes) {
          // A lower count missed an earlier word. A higher one has a better match for this word.
          if (matchCounts[foodIndex] !== wordIndex) continue;
          const penalty = (previousPenalties[foodIndex] ?? 0) + change;
          matchCounts[foodIndex] = wordIndex + 1;
          hasMatch = true;
          if (isLastWord) visitMatch(foodIndex, penalty);
          else penalties[foodIndex] = penalty;
        }
      }
    }
    if (!hasMatch) return;
  }
}

/** Keeps `ranking` sorted, free of duplicates, and at most `limit` long. */
function insertRankedFood(ranking: RankedFood[], food: RankedFood, limit: number): void {
  const duplicate = ranking.find(({ foodIndex }) => foodIndex === food.foodIndex);
  if (duplicate && duplicate.penalty <= food.penalty) return;
  if (duplicate) ranking.splice(ranking.indexOf(duplicate), 1);
  ranking.splice(ranking.findLastIndex(({ penalty }) => penalty <= food.penalty) + 1, 0, food);
  if (ranking.length > limit) ranking.pop();
}

/** Returns the search keys of the best matches, best first. */
export function rankFoods(index: SearchIndex, { query, nutrient, limit }: SearchRequest): number[] {
  const nutrientIndex = NUTRIENT_KEYS.findIndex((key) => key === nutrient);
  const nutrientBit = nutrientIndex === -1 ? 0 : 1 << nutrientIndex;
  const ranking: RankedFood[] = [];
  let cutoffPenalty = Infinity;

  for (const variant of listQueryVariants(index.vocabulary, query)) {
    findMatches(index, variant.words, (foodIndex, matchPenalty) => {
      if (matchPenalty >= cutoffPenalty) return;
      const isKnown = ((index.knownNutrientBits[foodIndex] ?? 0) & nutrientBit) === nutrientBit;
      const penalty = matchPenalty + variant.penalty + (isKnown ? 0 : UNKNOWN_NUTRIENT_PENALTY);
      if (penalty >= cutoffPenalty) return;
      insertRankedFood(ranking, { foodIndex, penalty }, limit);
      cutoffPenalty = ranking[limit - 1]?.penalty ?? Infinity;
    });
  }
  return ranking.flatMap(({ foodIndex }) => index.searchKeys[foodIndex] ?? []);
}
