import { splitSearchWords, stemSearchWord } from '../../../../../domain/foods/searchText.ts';
import type { Vocabulary } from './vocabulary.ts';
import { OPTIONAL_QUERY_WORDS, STOP_WORDS } from './wordClasses.ts';

const MAX_WORD_COUNT = 16;
const MIN_COMPOUND_PART_LENGTH = 3;
const RESPACING_PENALTY = 2;
const OMISSION_PENALTY = 25;

/** One reading of a query. A food must match all of its `words`. */
type QueryVariant = { words: string[]; penalty: number };

type WordTest = (word: string) => boolean;

/** "water melon" gives "watermelon". */
function listJoinedVariants(words: string[], isKnownWord: WordTest): string[][] {
  return words.slice(1).flatMap((word, index) => {
    const compound = `${words[index]}${word}`;
    return isKnownWord(compound) ? [words.toSpliced(index, 2, compound)] : [];
  });
}

/** "icecream" gives "ice cream". */
function listSplitVariants(words: string[], isKnownWord: WordTest): string[][] {
  return words.flatMap((word, index) =>
    [...word]
      .map((_, splitIndex) => [word.slice(0, splitIndex), word.slice(splitIndex)])
      .filter((parts) => parts.every((part) => part.length >= MIN_COMPOUND_PART_LENGTH))
      .filter((parts) => parts.every(isKnownWord))
      .map((parts) => words.toSpliced(index, 1, ...parts)),
  );
}

function omitWords(words: string[], omittedStems: ReadonlySet<string>): string[] {
  const remainingWords = words.filter((word) => !omittedStems.has(stemSearchWord(word)));
  return remainingWords.length > 0 ? remainingWords : words;
}

export function listQueryVariants(vocabulary: Vocabulary, query: string): QueryVariant[] {
  const isKnownWord = (word: string) =>
    Boolean(vocabulary.termsByStem.get(stemSearchWord(word))?.genericFoodCount);
  const typedWords = [...new Set(splitSearchWords(query))];
  const words = omitWords(typedWords, STOP_WORDS).slice(0, MAX_WORD_COUNT);
  const requiredWords = omitWords(words, OPTIONAL_QUERY_WORDS);
  const respacedVariants = [
    ...listJoinedVariants(words, isKnownWord),
    ...listSplitVariants(words, isKnownWord),
  ];
  return [
    { words, penalty: 0 },
    ...respacedVariants.map((variant) => ({ words: variant, penalty: RESPACING_PENALTY })),
    ...(requiredWords.length < words.length
      ? [{ words: requiredWords, penalty: OMISSION_PENALTY }]
      : []),
  ];
}
