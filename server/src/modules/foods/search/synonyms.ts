import { createWords, type WeightedWord } from './weightedWord.ts';
import { EQUIVALENT_PHRASES, EVERYDAY_NAMES } from './synonymPhrases.ts';

/** Ranks a name that has the typed word above one that has its synonym. */
const SYNONYM_PENALTY = 2;

type SynonymRule = { stems: string[]; isContiguous: boolean; synonyms: WeightedWord[][] };

function createRule(phrase: string, synonyms: string, isContiguous: boolean): SynonymRule {
  return {
    stems: createWords(phrase, 0).map(({ stem }) => stem),
    isContiguous,
    synonyms: synonyms.split(',').map((synonym) => createWords(synonym, 0)),
  };
}

const RULES = [
  ...EQUIVALENT_PHRASES.flatMap((group) =>
    group.split(',').map((phrase) => createRule(phrase, group, true)),
  ),
  ...Object.entries(EVERYDAY_NAMES).map(([words, synonyms]) => createRule(words, synonyms, false)),
];

const RULES_BY_FIRST_STEM = new Map<string | undefined, SynonymRule[]>();
for (const rule of RULES) {
  const [firstStem] = rule.stems;
  RULES_BY_FIRST_STEM.set(firstStem, [...(RULES_BY_FIRST_STEM.get(firstStem) ?? []), rule]);
}

/** Shares the credit of the `phrase` words that `synonym` replaces among the words that it adds. */
function weighSynonym(phrase: WeightedWord[], synonym: WeightedWord[]): WeightedWord[] {
  const addedWords = synonym.filter(({ stem }) => !phrase.some((word) => word.stem === stem));
  const replacedWords = phrase.filter(({ stem }) => !synonym.some((word) => word.stem === stem));
  const totalCredit = replacedWords.reduce((sum, word) => sum + word.credit, 0) - SYNONYM_PENALTY;
  return addedWords.map((word) => ({
    ...word,
    credit: Math.floor(totalCredit / addedWords.length),
    isHeadNoun: word === synonym.at(-1) && replacedWords.some(({ isHeadNoun }) => isHeadNoun),
  }));
}

function findPhrase(
  nameWords: WeightedWord[],
  rule: SynonymRule,
  startIndex: number,
): WeightedWord[] {
  return rule.stems.flatMap((stem, offset) => {
    const word = rule.isContiguous
      ? nameWords[startIndex + offset]
      : nameWords.find((other) => other.stem === stem);
    return word?.stem === stem ? [word] : [];
  });
}

/** Returns the words of the other names that the phrases in `nameWords` have. */
export function listSynonymWords(nameWords: WeightedWord[]): WeightedWord[] {
  const synonymWords: WeightedWord[] = [];
  nameWords.forEach(({ stem }, startIndex) => {
    for (const rule of RULES_BY_FIRST_STEM.get(stem) ?? []) {
      const phrase = findPhrase(nameWords, rule, startIndex);
      if (phrase.length < rule.stems.length) continue;
      synonymWords.push(...rule.synonyms.flatMap((synonym) => weighSynonym(phrase, synonym)));
    }
  });
  return synonymWords.sort((first, second) => second.credit - first.credit);
}
