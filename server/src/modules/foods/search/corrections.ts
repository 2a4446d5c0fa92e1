import { calculateEditDistance, canBeWithinDistance, createLetterBits } from './editDistance.ts';
import type { Term, VocabularyEntry } from './vocabulary.ts';

const MIN_LENGTH_FOR_ONE_TYPO = 4;
const MIN_LENGTH_FOR_TWO_TYPOS = 6;

export function getMaxTypoCount(word: string): number {
  if (word.length < MIN_LENGTH_FOR_ONE_TYPO) return 0;
  return word.length < MIN_LENGTH_FOR_TWO_TYPOS ? 1 : 2;
}

/** Returns the terms that are the fewest edits, and at most `maxDistance`, away from `word`. */
export function findCorrections(
  entries: VocabularyEntry[],
  word: string,
  maxDistance: number,
): Term[] {
  if (maxDistance === 0) return [];
  const letterBits = createLetterBits(word);
  const candidates = entries
    .filter(
      (entry) =>
        canBeWithinDistance(letterBits, entry.letterBits, maxDistance) &&
        Math.abs(entry.word.length - word.length) <= maxDistance,
    )
    .map((entry) => ({
      term: entry.term,
      // People rarely mistype the first letter, so a change to it counts as two edits.
      distance: calculateEditDistance(word, entry.word) + (entry.word[0] === word[0] ? 0 : 1),
    }));
  const minDistance = Math.min(maxDistance, ...candidates.map(({ distance }) => distance));
  return candidates.filter(({ distance }) => distance === minDistance).map(({ term }) => term);
}
