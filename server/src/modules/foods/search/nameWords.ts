import type { FoodGroup } from '../../../../../domain/foods/food.ts';
import { splitSearchWords, stemSearchWord } from '../../../../../domain/foods/searchText.ts';
import {
  CATEGORY_PATTERN,
  COOKING_WORDS,
  NEUTRAL_WORDS,
  PREPOSITIONS,
  PRESERVATION_WORDS,
  RAW_STEM,
  STOP_WORDS,
  UNCOMMON_WORDS,
  VARIANT_WORDS,
} from './wordClasses.ts';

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

const COSTS = {
  neutral: 1,
  variant: 3,
  unusualPreparation: 4,
  category: 4,
  accompaniment: 6,
  qualifier: 10,
  preservation: 12,
  headModifier: 16,
  brand: 20,
  uncommon: 30,
  headNoun: 50,
};
/** The extra penalty for matching "salt" in "without salt", refunded if the negation matches too. */
const NEGATION_PENALTY = 30;

const NOTE_PATTERN = /\([^)]*\)/g;
const BRAND_WORD_PATTERN = /\S*[A-Z]{3}\S*/g;
const GROUPS_EATEN_COOKED: readonly FoodGroup[] = ['meat', 'grains', 'legumes'];

export function createWords(text: string, cost: number, credit = cost): WeightedWord[] {
  return splitSearchWords(text)
    .filter((word) => !STOP_WORDS.has(word))
    .map((word) => ({ text: word, stem: stemSearchWord(word), cost, credit, isHeadNoun: false }));
}

/** Returns undefined for a word that names a food or an unusual property of it. */
function getDescriptorCost(stem: string, foodGroup: FoodGroup): number | undefined {
  const isEatenCooked = GROUPS_EATEN_COOKED.includes(foodGroup);
  if (stem === RAW_STEM) return isEatenCooked ? COSTS.unusualPreparation : 0;
  if (COOKING_WORDS.has(stem)) return isEatenCooked ? COSTS.neutral : COSTS.unusualPreparation;
  if (NEUTRAL_WORDS.has(stem) || PREPOSITIONS.has(stem) || /^\d/.test(stem)) return COSTS.neutral;
  if (VARIANT_WORDS.has(stem)) return COSTS.variant;
  return PRESERVATION_WORDS.has(stem) ? COSTS.preservation : undefined;
}

function weighSegment(segment: string, isHead: boolean, foodGroup: FoodGroup): WeightedWord[] {
  const words = createWords(segment, 0);
  const brandWords = splitSearchWords(segment.match(BRAND_WORD_PATTERN)?.join(' ') ?? '');
  const prepositionIndex = words.findIndex(({ stem }) => PREPOSITIONS.has(stem));
  const mainWords = prepositionIndex === -1 ? words : words.slice(0, prepositionIndex);
  const headNoun = isHead
    ? (mainWords.findLast(({ stem }) => getDescriptorCost(stem, foodGroup) === undefined) ??
      mainWords[0])
    : undefined;

  function getCost(word: WeightedWord): number {
    if (word === headNoun) return COSTS.headNoun;
    if (UNCOMMON_WORDS.has(word.stem)) return COSTS.uncommon;
    if (brandWords.includes(word.text)) return COSTS.brand;
    const descriptorCost = getDescriptorCost(word.stem, foodGroup);
    // "Sweet potato" is another food than "Potato", where "Corn, sweet" is a variant of corn.
    const precedesHeadNoun = headNoun && words.indexOf(word) < words.indexOf(headNoun);
    if (precedesHeadNoun && descriptorCost !== COSTS.neutral) return COSTS.headModifier;
    return descriptorCost ?? (mainWords.includes(word) ? COSTS.qualifier : COSTS.accompaniment);
  }

  return words.map((word, index) => {
    const isNegation = ({ text } = word) => /^(without|no|not|free)$/.test(text);
    const isNegated =
      /^(without|no|not)$/.test(words[index - 1]?.text ?? '') || words[index + 1]?.text === 'free';
    const cost = isNegated || isNegation() ? COSTS.neutral : getCost(word);
    const adjustment = isNegation() ? NEGATION_PENALTY : isNegated ? -NEGATION_PENALTY : 0;
    return { ...word, cost, credit: cost + adjustment, isHeadNoun: word === headNoun };
  });
}

/** Weighs each word of a food's name by its position and its class. */
export function weighNameWords(name: string, foodGroup: FoodGroup): WeightedWord[] {
  const category = CATEGORY_PATTERN.exec(name)?.[0] ?? '';
  const notes = name.match(NOTE_PATTERN)?.filter((note) => !note.includes('USDA')) ?? [];
  const segments = name.slice(category.length).replace(NOTE_PATTERN, ' ').split(',');
  return [
    ...createWords(category, COSTS.category).map((word, index) => ({
      ...word,
      ...(index > 0 && { cost: 0, credit: 0 }),
      isHeadNoun: index === 0,
    })),
    ...segments.flatMap((segment, index) => weighSegment(segment, index === 0, foodGroup)),
    ...createWords(notes.join(' '), 0).map((word) => ({
      ...word,
      ...(UNCOMMON_WORDS.has(word.stem) && { cost: COSTS.uncommon, credit: COSTS.uncommon }),
    })),
  ];
}
