import type { CatalogDataset, CatalogFood } from '../../../../../domain/foods/food.ts';
import { weighNameWords } from './nameWords.ts';
import { listSynonymWords } from './synonyms.ts';
import { createVocabulary, type Term, type Vocabulary } from './vocabulary.ts';
import { createWords, type WeightedWord } from './weightedWord.ts';

/** BLS values are often calculated and its foods have no servings, so USDA ranks first. */
const DATASET_PENALTIES: Record<CatalogDataset, number> = {
  usdaSrLegacy: 0,
  usdaSr28: 4,
  bls: 10,
  usdaBranded: 66,
};
const UNCOMMON_FOOD_PENALTY = 6;
const ALTERNATIVE_NAME_CREDIT = 10;

export type SearchableFood = Pick<CatalogFood, 'dataset' | 'name' | 'brand' | 'foodGroup'> & {
  searchKey: number;
  alternativeNames: string | null;
  isCommon: boolean;
  servingCount: number;
  /** Bit `n` is set when the amount of `NUTRIENT_KEYS[n]` is known. */
  knownNutrientBits: number;
};

/** An inverted index. Each array has one element per food, at the food's index. */
export type SearchIndex = {
  vocabulary: Vocabulary;
  searchKeys: number[];
  basePenalties: Int16Array;
  knownNutrientBits: Uint16Array;
  /** Working memory for one query at a time, allocated once because it has the catalog's size. */
  matchCounts: Uint8Array;
  penalties: Int16Array;
};

/** An index ignores the foods that are added after `buildIndex` has returned it. */
type IndexBuilder = { addFood: (food: SearchableFood) => void; buildIndex: () => SearchIndex };

/** Returns one word per stem. A repeated word counts once, at its highest credit. */
function listFoodWords(food: SearchableFood): WeightedWord[] {
  const nameWords = weighNameWords(food.name, food.foodGroup);
  const otherWords = listSynonymWords(nameWords).concat(
    createWords(food.alternativeNames, 0, ALTERNATIVE_NAME_CREDIT),
    createWords(food.brand, 0),
  );
  const wordsByStem = new Map<string, WeightedWord>();
  for (const word of nameWords.concat(otherWords)) {
    const keptWord = wordsByStem.get(word.stem);
    if (!keptWord) wordsByStem.set(word.stem, word);
    else if (word.credit > keptWord.credit)
      wordsByStem.set(word.stem, { ...word, cost: Math.max(word.cost, keptWord.cost) });
  }
  return [...wordsByStem.values()];
}

/** USDA weighs more household measures for the foods that people eat most. */
function getFoodPenalty({ dataset, isCommon, servingCount }: SearchableFood): number {
  return DATASET_PENALTIES[dataset] + (isCommon ? 0 : UNCOMMON_FOOD_PENALTY) - servingCount;
}

function addPosting(term: Term, word: WeightedWord, isBranded: boolean, foodIndex: number): void {
  const { credit, isHeadNoun } = word;
  const postingList = term.postingLists.find(
    (list) =>
      list.credit === credit && list.isHeadNoun === isHeadNoun && list.isBranded === isBranded,
  );
  if (postingList) postingList.foodIndexes.push(foodIndex);
  else term.postingLists.push({ credit, isHeadNoun, isBranded, foodIndexes: [foodIndex] });
  if (!isBranded) term.genericFoodCount += 1;
}

export function createIndexBuilder(): IndexBuilder {
  const termsByStem = new Map<string, Term>();
  const termsByWord = new Map<string, Term>();
  const searchKeys: number[] = [];
  const basePenalties: number[] = [];
  const knownNutrientBits: number[] = [];

  function addFood(food: SearchableFood): void {
    const words = listFoodWords(food);
    for (const word of words) {
      const term = termsByStem.get(word.stem) ?? { postingLists: [], genericFoodCount: 0 };
      termsByStem.set(word.stem, term);
      termsByWord.set(word.text, term);
      addPosting(term, word, food.dataset === 'usdaBranded', searchKeys.length);
    }
    searchKeys.push(food.searchKey);
    basePenalties.push(words.reduce((sum, word) => sum + word.cost, getFoodPenalty(food)));
    knownNutrientBits.push(food.knownNutrientBits);
  }

  function buildIndex(): SearchIndex {
    return {
      vocabulary: createVocabulary(termsByStem, termsByWord),
      searchKeys,
      basePenalties: Int16Array.from(basePenalties),
      knownNutrientBits: Uint16Array.from(knownNutrientBits),
      matchCounts: new Uint8Array(searchKeys.length),
      penalties: new Int16Array(searchKeys.length),
    };
  }

  return { addFood, buildIndex };
}
