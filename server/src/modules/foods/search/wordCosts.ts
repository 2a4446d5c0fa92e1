import type { FoodGroup } from '../../../../../domain/foods/food.ts';
import {
  COOKING_WORDS,
  NEUTRAL_WORDS,
  PREPOSITIONS,
  PRESERVATION_WORDS,
  STANDARD_WORDS,
  VARIANT_WORDS,
} from './wordClasses.ts';

/** How far a word that the query lacks moves a food down the ranking. */
export const WORD_COSTS = {
  standard: -3,
  neutral: 1,
  variant: 3,
  cooking: 4,
  removedPart: 5,
  uncooked: 9,
  accompaniment: 10,
  qualifier: 13,
  preservation: 12,
  headModifier: 18,
  brand: 20,
  uncommon: 30,
  manufacturer: 50,
  headNoun: 50,
};

const GROUPS_EATEN_COOKED: readonly FoodGroup[] = ['meat', 'grains', 'legumes'];
const GROUPS_SOLD_PRESERVED: readonly FoodGroup[] = ['nuts', 'legumes', 'other'];

export type NameContext = {
  foodGroup: FoodGroup;
  /** The category that starts the name, such as "nut" in "Nuts, cashew nuts". */
  categoryStem: string | undefined;
  /** True when the name says "prepared with". */
  isPrepared: boolean;
};

/** Returns undefined for a word that names a food or an unusual property of it. */
export function getDescriptorCost(
  stem: string,
  { foodGroup, categoryStem }: NameContext,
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
