import { splitSearchWords, stemSearchWord } from '../../../../../domain/foods/searchText.ts';
import type { WeightedWord } from './nameWords.ts';
import { EQUIVALENT_PHRASES, ONE_WAY_PHRASES } from './synonymPhrases.ts';

/** Ranks a name that has the typed word above one that has its synonym. */
const SYNONYM_PENALTY = 2;

type SynonymRule = { stems: string[]; synonyms: string[][] };

function createRule(phrase: string, synonyms: string): SynonymRule {
  return {
    stems: splitSearchWords(phrase).map(stemSearchWord),
    synonyms: synonyms.split(',').map(splitSearchWords),
  };
}

const RULES = [
  ...EQUIVALENT_PHRASES.flatMap((group) =>
    group.split(',').map((phrase) => createRule(phrase, group)),
  ),
  ...Object.entries(ONE_WAY_PHRASES).map(([phrase, synonyms]) => createRule(phrase, synonyms)),
];

const RULES_BY_FIRST_STEM = new Map<string | undefined, SynonymRule[]>();
for (const rule of RULES) {
  const [firstStem] = rule.stems;
  RULES_BY_FIRST_STEM.set(firstStem, [...(RULES_BY_FIRST_STEM.get(firstStem) ?? []), rule]);
}

/** Shares the credit of the `phrase` words that `synonym` replaces among the words that it adds. */
function weighSynonym(phrase: WeightedWord[], synonym: string[]): WeightedWord[] {
  const words = synonym.map((text) => ({ text, stem: stemSearchWord(text) }));
  const addedWords = words.filter(({ stem }) => !phrase.some((word) => word.stem === stem));
  const replacedWords = phrase.filter(({ stem }) => !words.some((word) => word.stem === stem));
  const totalCredit = replacedWords.reduce((sum, word) => sum + word.credit, 0) - SYNONYM_PENALTY;
  return addedWords.map((word) => ({
    ...word,
    cost: 0,
    credit: Math.floor(totalCredit / addedWords.length),
    isHeadNoun: word === words.at(-1) && replacedWords.some(({ isHeadNoun }) => isHeadNoun),
  }));
}

/** Returns the words of the other names that the phrases in `nameWords` have. */
export function listSynonymWords(nameWords: WeightedWord[]): WeightedWord[] {
  return nameWords.flatMap(({ stem }, startIndex) =>
    (RULES_BY_FIRST_STEM.get(stem) ?? []).flatMap(({ stems, synonyms }) => {
      const phrase = nameWords.slice(startIndex, startIndex + stems.length);
      const isMatch = stems.every((ruleStem, index) => phrase[index]?.stem === ruleStem);
      return isMatch ? synonyms.flatMap((synonym) => weighSynonym(phrase, synonym)) : [];
    }),
  );
}
