import type { FoodGroup } from '../../../../../domain/foods/food.ts';
import { createWords, type WeightedWord } from './weightedWord.ts';
import {
  COOKING_WORDS,
  EVERYDAY_WORDS,
  NEGATIONS,
  NEUTRAL_WORDS,
  PART_WORDS,
  PREPOSITIONS,
  PRESERVATION_WORDS,
  STANDARD_WORDS,
  TRIMMING_PATTERN,
  UNCOMMON_WORDS,
  UNPREPARED_FORM_WORDS,
  VARIANT_WORDS,
} from './wordClasses.ts';

export const WORD_COSTS = {
  standard: -2,
  neutral: 1,
  variant: 3,
  cooking: 4,
  accompaniment: 7,
  uncooked: 9,
  qualifier: 13,
  preservation: 12,
  headModifier: 18,
  brand: 20,
  uncommon: 30,
  headNoun: 50,
};
const EVERYDAY_DISCOUNT = 5;
/** The penalty for matching "salt" in "without salt", refunded if the negation matches too. */
const NEGATION_PENALTY = 30;

const BRAND_WORD_PATTERN = /\S*[A-Z]{3}\S*/g;
const GROUPS_EATEN_COOKED: readonly FoodGroup[] = ['meat', 'grains', 'legumes'];
const GROUPS_SOLD_PRESERVED: readonly FoodGroup[] = ['nuts', 'legumes', 'other'];

type SegmentContext = {
  isHead: boolean;
  foodGroup: FoodGroup;
  categoryStem: string | undefined;
  isPrepared: boolean;
};

/** Returns undefined for a word that names a food or an unusual property of it. */
function getDescriptorCost(
  stem: string,
  { foodGroup, categoryStem }: SegmentContext,
): number | undefined {
  const isEatenCooked = GROUPS_EATEN_COOKED.includes(foodGroup);
  if (stem === 'raw') return isEatenCooked ? WORD_COSTS.uncooked : 0;
  if (COOKING_WORDS.has(stem)) return isEatenCooked ? WORD_COSTS.neutral : WORD_COSTS.cooking;
  if (STANDARD_WORDS.has(stem)) return WORD_COSTS.standard;
  if (stem === categoryStem || NEUTRAL_WORDS.has(stem) || /^\d/.test(stem)) return 0;
  if (PREPOSITIONS.has(stem)) return WORD_COSTS.neutral;
  if (VARIANT_WORDS.has(stem)) return WORD_COSTS.variant;
  if (!PRESERVATION_WORDS.has(stem)) return undefined;
  const isUsualForm = GROUPS_SOLD_PRESERVED.includes(foodGroup) && /^(canned|dried)$/.test(stem);
  return isUsualForm ? WORD_COSTS.variant : WORD_COSTS.preservation;
}

function findHeadNounIndex(mainWords: WeightedWord[], context: SegmentContext): number {
  const nounIndex = mainWords.findLastIndex(
    ({ text, stem }, index) =>
      (getDescriptorCost(stem, context) === undefined &&
        text !== 'free' &&
        mainWords[index + 1]?.text !== 'free') ||
      (PART_WORDS.has(stem) &&
        text !== 'green' &&
        stem !== context.categoryStem &&
        !/^\d/.test(mainWords[index - 1]?.text ?? '')),
  );
  return Math.max(nounIndex, 0);
}

/** Returns the change to the credit of a word that is, or is under, a negation. Otherwise 0. */
function getNegationAdjustment(words: WeightedWord[], index: number): number {
  const text = words[index]?.text ?? '';
  if (NEGATIONS.has(text) || text === 'free') return NEGATION_PENALTY;
  const followsNegation = words.some((word, other) => other < index && NEGATIONS.has(word.text));
  return followsNegation || words[index + 1]?.text === 'free' ? -NEGATION_PENALTY : 0;
}

/** Weighs the words between two commas of a name. The head segment is the one that names the food. */
export function weighSegmentWords(segment: string, context: SegmentContext): WeightedWord[] {
  if (!context.isHead && TRIMMING_PATTERN.test(segment))
    return createWords(segment, WORD_COSTS.uncommon);

  const words = createWords(segment, 0);
  const brandWords = createWords(segment.match(BRAND_WORD_PATTERN)?.join(' ') ?? null, 0);
  const prepositionIndex = words.findIndex(({ stem }) => PREPOSITIONS.has(stem));
  const mainWords = prepositionIndex === -1 ? words : words.slice(0, prepositionIndex);
  const headNounIndex = context.isHead ? findHeadNounIndex(mainWords, context) : -1;

  function getCost(stem: string, index: number): number {
    const isBrand = brandWords.some((word) => word.stem === stem);
    const discount = EVERYDAY_WORDS.has(stem) ? EVERYDAY_DISCOUNT : 0;
    if (index === headNounIndex)
      return WORD_COSTS.headNoun + (isBrand ? WORD_COSTS.brand : -discount);
    if (context.isPrepared && UNPREPARED_FORM_WORDS.has(stem)) return WORD_COSTS.variant;
    if (UNCOMMON_WORDS.has(stem)) return WORD_COSTS.uncommon;
    if (isBrand) return WORD_COSTS.brand;
    const descriptorCost = getDescriptorCost(stem, context);
    // "Sweet potato" is another food than "Potato", whereas "Corn, sweet" is a variant of corn.
    if (index < headNounIndex && (descriptorCost ?? Infinity) > WORD_COSTS.neutral) {
      return WORD_COSTS.headModifier - discount;
    }
    if (descriptorCost !== undefined) return descriptorCost;
    return index < mainWords.length ? WORD_COSTS.qualifier - discount : WORD_COSTS.accompaniment;
  }

  return words.map(({ text, stem }, index) => {
    const adjustment = getNegationAdjustment(words, index);
    // "Fat free" is a special product, whereas "without salt" is the plain food.
    const negatedCost =
      text === 'free' ? WORD_COSTS.qualifier : adjustment > 0 ? WORD_COSTS.neutral : 0;
    const cost = adjustment === 0 ? getCost(stem, index) : negatedCost;
    return {
      text,
      stem,
      cost,
      credit: Math.max(cost, 0) + adjustment,
      isHeadNoun: index === headNounIndex,
    };
  });
}
