import type { FoodGroup } from '../../../../../domain/foods/food.ts';
import { weighSegmentWords } from './segmentWords.ts';
import { createWords, type WeightedWord } from './weightedWord.ts';
import {
  COMPOUND_CATEGORY_PATTERN,
  DEFINING_CATEGORY_PATTERN,
  IMPLIED_CATEGORY_PATTERN,
  MANUFACTURER_PATTERN,
  NOTE_PATTERN,
  UNCOMMON_WORDS,
} from './wordClasses.ts';
import { WORD_COSTS } from './wordCosts.ts';

const IMPLIED_CATEGORY_COST = 3;
const DEFINING_CATEGORY_COST = 16;
/** Offsets most of the unmatched head noun, so that "fish" finds "Fish, cod". */
const CATEGORY_MATCH_CREDIT = 40;

function weighCategoryWords(category: string, cost: number): WeightedWord[] {
  const isCompound = COMPOUND_CATEGORY_PATTERN.test(category);
  return createWords(category, isCompound ? WORD_COSTS.accompaniment : 0).map((word, index) =>
    index === (isCompound ? 1 : 0)
      ? { ...word, cost, credit: cost + CATEGORY_MATCH_CREDIT, isHeadNoun: true }
      : word,
  );
}

/** A manufacturer has the same cost however many words its name has. */
function weighManufacturerWords(manufacturer: string): WeightedWord[] {
  const cost = WORD_COSTS.manufacturer;
  return createWords(manufacturer, 0).map((word, index) =>
    index === 0 ? { ...word, cost, credit: cost } : word,
  );
}

/** A note in parentheses mostly gives other names for the food, which make it no less plain. */
function weighNoteWords(name: string): WeightedWord[] {
  const notes = name.match(NOTE_PATTERN)?.filter((note) => !note.includes('USDA'));
  return createWords(notes?.join(' ') ?? null, 0).map((word) =>
    UNCOMMON_WORDS.has(word.stem)
      ? { ...word, cost: WORD_COSTS.uncommon, credit: WORD_COSTS.uncommon }
      : word,
  );
}

/** Weighs each word of a food's name by its position and its class. */
export function weighNameWords(name: string, foodGroup: FoodGroup): WeightedWord[] {
  const definingCategory = DEFINING_CATEGORY_PATTERN.exec(name)?.[0];
  const category = definingCategory ?? IMPLIED_CATEGORY_PATTERN.exec(name)?.[0] ?? '';
  const words = weighCategoryWords(
    category,
    definingCategory ? DEFINING_CATEGORY_COST : IMPLIED_CATEGORY_COST,
  );
  const categoryStem = words[0]?.stem;
  const isPrepared = /\bprepared with\b/.test(name);
  const text = name.slice(category.length).replace(NOTE_PATTERN, ' ');
  const manufacturer = MANUFACTURER_PATTERN.exec(text)?.[0] ?? '';
  const segments = text.slice(manufacturer.length).split(',');
  return words.concat(
    weighManufacturerWords(manufacturer),
    ...segments.map((segment, index) =>
      weighSegmentWords(segment, { isHead: index === 0, foodGroup, categoryStem, isPrepared }),
    ),
    weighNoteWords(name),
  );
}
