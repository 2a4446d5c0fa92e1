import type { RecipeIllustrationName } from '../../../../../domain/recipes/recipe.ts';

/** USDA foods that have the same id in the built-in catalog and in the full tables. */
export const INGREDIENT_FOOD_IDS = {
  apple: 'usda-09003',
  basil: 'usda-02044',
  blueberry: 'usda-09050',
  brownSugar: 'usda-19334',
  butter: 'usda-01145',
  butternutSquash: 'usda-11485',
  cabbage: 'usda-11109',
  cantaloupe: 'usda-09181',
  carrot: 'usda-11124',
  ciderVinegar: 'usda-02048',
  cinnamon: 'usda-02010',
  coconutMilk: 'usda-12118',
  cornstarch: 'usda-20027',
  cucumber: 'usda-11205',
  curryPowder: 'usda-02015',
  garlic: 'usda-11215',
  ginger: 'usda-11216',
  glassNoodles: 'usda-16082',
  lemonJuice: 'usda-09152',
  limeJuice: 'usda-09160',
  mango: 'usda-09176',
  mapleSyrup: 'usda-19353',
  mint: 'usda-02065',
  oliveOil: 'usda-04053',
  onion: 'usda-11282',
  orangeJuice: 'usda-09206',
  oregano: 'usda-02027',
  paprika: 'usda-02028',
  peach: 'usda-09236',
  pineapple: 'usda-09266',
  redPepper: 'usda-11821',
  salt: 'usda-02047',
  sesameOil: 'usda-04058',
  spaghettiSquash: 'usda-11492',
  strawberry: 'usda-09316',
  sugar: 'usda-19335',
  tapioca: 'usda-20068',
  tomato: 'usda-11529',
  vanilla: 'usda-02050',
  water: 'usda-14411',
  watermelon: 'usda-09326',
  zucchini: 'usda-11477',
} as const;

/** A definition states no nutrient amount: all are computed from the catalog. */
export type RecipeDefinition = {
  slug: string;
  title: string;
  description: string;
  illustration: RecipeIllustrationName;
  servings: number;
  totalMinutes: number;
  /** `grams` is the raw weight of the edible part. */
  ingredients: [food: keyof typeof INGREDIENT_FOOD_IDS, grams: number, text: string][];
  steps: string[];
};
