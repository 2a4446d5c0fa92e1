import { stemSearchWord } from '../../../../../domain/foods/searchText.ts';
import { findCorrections, getMaxTypoCount } from './corrections.ts';
import { createLetterBits } from './editDistance.ts';

const PREFIX_PENALTY = 3;
/** For a completion of what is already a word: "pea" means peas before peaches. */
const COMPLETE_WORD_PREFIX_PENALTY = 60;
const TYPO_PENALTY = 8;
const RARE_TERM_PENALTY = 12;
const MAX_COMPLETION_COUNT = 20;

/** The foods in which a term has the same weight. */
type PostingList = {
  credit: number;
  isHeadNoun: boolean;
  isBranded: boolean;
  foodIndexes: number[];
};

/** A stem, and the foods that contain it. */
export type Term = { postingLists: PostingList[]; genericFoodCount: number };
type TermMatch = { term: Term; penalty: number };

export type VocabularyEntry = { word: string; letterBits: number; term: Term };

export type Vocabulary = {
  termsByStem: Map<string, Term>;
  /** Each list is sorted by word. */
  genericEntries: VocabularyEntry[];
  brandedEntries: VocabularyEntry[];
};

export function createVocabulary(
  termsByStem: Map<string, Term>,
  termsByWord: Map<string, Term>,
): Vocabulary {
  const entries = [...termsByWord]
    .map(([word, term]) => ({ word, term, letterBits: createLetterBits(word) }))
    .sort((first, second) => (first.word < second.word ? -1 : 1));
  return {
    termsByStem,
    genericEntries: entries.filter(({ term }) => term.genericFoodCount > 0),
    brandedEntries: entries.filter(({ term }) => term.genericFoodCount === 0),
  };
}

function findInsertionIndex(entries: VocabularyEntry[], word: string): number {
  let [low, high] = [0, entries.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((entries[middle]?.word ?? word) < word) low = middle + 1;
    else high = middle;
  }
  return low;
}

function findCompletions(entries: VocabularyEntry[], prefix: string): Term[] {
  return entries
    .slice(findInsertionIndex(entries, prefix), findInsertionIndex(entries, `${prefix}\uffff`))
    .map(({ term }) => term);
}

/** Keeps the most frequent `terms`. A rare term is the less probable meaning of an inexact word. */
function createInexactMatches(terms: Term[], penalty: number): TermMatch[] {
  return [...new Set(terms)]
    .sort((first, second) => second.genericFoodCount - first.genericFoodCount)
    .slice(0, MAX_COMPLETION_COUNT)
    .map((term) => ({
      term,
      penalty: penalty + Math.round(RARE_TERM_PENALTY / Math.sqrt(term.genericFoodCount + 1)),
    }));
}

/** Returns the terms that a typed `word` can mean, best first: exact, completed, then corrected. */
export function resolveWord(vocabulary: Vocabulary, word: string): TermMatch[] {
  const { termsByStem, genericEntries, brandedEntries } = vocabulary;
  const exactTerm = termsByStem.get(stemSearchWord(word));
  const genericCompletions = findCompletions(genericEntries, word);
  const completions =
    genericCompletions.length >= MAX_COMPLETION_COUNT
      ? genericCompletions
      : [...genericCompletions, ...findCompletions(brandedEntries, word)];
  const isGenericWord = Boolean(exactTerm?.genericFoodCount);
  const matches = [
    ...(exactTerm ? [{ term: exactTerm, penalty: 0 }] : []),
    ...createInexactMatches(
      completions.filter((term) => term !== exactTerm),
      isGenericWord ? COMPLETE_WORD_PREFIX_PENALTY : PREFIX_PENALTY,
    ),
  ];
  // Labels contain misspellings too, so a match among branded foods does not rule out one typo.
  if (isGenericWord || genericCompletions.length > 0) return matches;

  const maxTypoCount = getMaxTypoCount(word);
  if (matches.length > 0) {
    const corrections = findCorrections(genericEntries, word, Math.min(maxTypoCount, 1));
    return [...matches, ...createInexactMatches(corrections, COMPLETE_WORD_PREFIX_PENALTY)];
  }
  const corrections = findCorrections(genericEntries, word, maxTypoCount);
  const terms =
    corrections.length > 0 ? corrections : findCorrections(brandedEntries, word, maxTypoCount);
  return createInexactMatches(terms, TYPO_PENALTY);
}
