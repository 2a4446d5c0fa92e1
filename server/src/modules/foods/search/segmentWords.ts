import { createWords, type WeightedWord } from './weightedWord.ts';
import {
  EVERYDAY_WORDS,
  NEGATIONS,
  OUTER_PART_WORDS,
  PART_WORDS,
  PREPARATION_WORDS,
  PREPOSITIONS,
  TRIMMING_PATTERN,
  UNCOMMON_WORDS,
} from './wordClasses.ts';
import { getDescriptorCost, WORD_COSTS, type NameContext } from './wordCosts.ts';

const EVERYDAY_DISCOUNT = 5;
/** The penalty for matching "salt" in "without salt", refunded if the negation matches too. */
const NEGATION_PENALTY = 30;

const BRAND_WORD_PATTERN = /\S*[A-Z]{3}\S*/g;

/** The head segment is the one that names the food. */
type SegmentContext = NameContext & { isHead: boolean };

/** "Free" and "without" negate; the words that they refer to are negated. */
function getPolarity(words: WeightedWord[], index: number): 'negating' | 'negated' | 'positive' {
  const text = words[index]?.text ?? '';
  if (NEGATIONS.has(text) || text === 'free') return 'negating';
  const followsNegation = words.some((word, other) => other < index && NEGATIONS.has(word.text));
  return followsNegation || words[index + 1]?.text === 'free' ? 'negated' : 'positive';
}

function findHeadNounIndex(words: WeightedWord[], context: NameContext): number {
  const nounIndex = words.findLastIndex(({ text, stem }, index) => {
    if (getPolarity(words, index) !== 'positive' || stem === context.categoryStem) return false;
    // "Fat" in "Milk 3.5 % fat" is a measure, not a part.
    const followsNumber = /^\d/.test(words[index - 1]?.text ?? '');
    return (
      getDescriptorCost(stem, context) === undefined || (PART_WORDS.has(text) && !followsNumber)
    );
  });
  return Math.max(nounIndex, 0);
}

/** Weighs the words between two commas of a name. */
export function weighSegmentWords(segment: string, context: SegmentContext): WeightedWord[] {
  if (!context.isHead && TRIMMING_PATTERN.test(segment)) {
    return createWords(segment, WORD_COSTS.uncommon);
  }

  const words = createWords(segment, 0);
  const brandWords = createWords(segment.match(BRAND_WORD_PATTERN)?.join(' ') ?? null, 0);
  const prepositionIndex = words.findIndex(({ stem }) => PREPOSITIONS.has(stem));
  const mainWords = prepositionIndex === -1 ? words : words.slice(0, prepositionIndex);
  const headNounIndex = context.isHead ? findHeadNounIndex(mainWords, context) : -1;

  function getCost(stem: string, index: number): number {
    const isBrand = brandWords.some((word) => word.stem === stem);
    const discount = EVERYDAY_WORDS.has(stem) ? EVERYDAY_DISCOUNT : 0;
    if (index === headNounIndex) {
      return WORD_COSTS.headNoun + (isBrand ? WORD_COSTS.brand : -discount);
    }
    if (context.isPrepared && PREPARATION_WORDS.has(stem)) return WORD_COSTS.variant;
    if (UNCOMMON_WORDS.has(stem)) return WORD_COSTS.uncommon;
    if (isBrand) return WORD_COSTS.brand;
    const descriptorCost = getDescriptorCost(stem, context);
    // "Sweet potato" is another food than "Potato", whereas "Corn, sweet" is a variant of corn.
    if (index < headNounIndex && (descriptorCost ?? Infinity) > WORD_COSTS.neutral) {
      return WORD_COSTS.headModifier - discount;
    }
    if (descriptorCost !== undefined) return descriptorCost;
    return (index < mainWords.length ? WORD_COSTS.qualifier : WORD_COSTS.accompaniment) - discount;
  }

  function getWeights({ text, stem }: WeightedWord, index: number): [cost: number, credit: number] {
    const polarity = getPolarity(words, index);
    if (polarity === 'negated') {
      // A food without its skin is a variant, whereas one without salt is the plain food.
      const cost = OUTER_PART_WORDS.has(stem) ? WORD_COSTS.removedPart : 0;
      return [cost, cost - NEGATION_PENALTY];
    }
    if (polarity === 'negating') {
      // "Fat free" is a special product, whereas "without salt" is the plain food.
      const cost = text === 'free' ? WORD_COSTS.qualifier : WORD_COSTS.neutral;
      return [cost, cost + NEGATION_PENALTY];
    }
    const cost = getCost(stem, index);
    // A match earns nothing in an accompaniment: "pasta sauce" is not "Pasta with tomato sauce".
    const isAccompaniment = index > mainWords.length && cost < WORD_COSTS.qualifier;
    return [cost, isAccompaniment ? 0 : Math.max(cost, 0)];
  }

  return words.map((word, index) => {
    const [cost, credit] = getWeights(word, index);
    return { text: word.text, stem: word.stem, cost, credit, isHeadNoun: index === headNounIndex };
  });
}
