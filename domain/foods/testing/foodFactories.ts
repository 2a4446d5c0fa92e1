import type { FoodEntry } from '../../diary/foodEntry.ts';
import type { NutrientAmounts } from '../../nutrition/nutrients.ts';
import { createPortionContent } from '../createEntry.ts';
import type { CustomFood } from '../customFood.ts';
import type { FoodDetails, FoodSnapshot } from '../food.ts';
import { createFoodLibrary, type FoodLibrary } from '../foodLibrary.ts';
import { UNKNOWN_NUTRIENTS } from '../nutrientAmounts.ts';
import { createSavedFoods, type SavedFoodRecords } from '../savedFoods.ts';

export function buildNutrients(amounts: Partial<NutrientAmounts> = {}): NutrientAmounts {
  return { ...UNKNOWN_NUTRIENTS, ...amounts };
}

export function buildSnapshot(
  per100g: Partial<NutrientAmounts> = {},
  { name = 'Potatoes, boiled', ...details }: Partial<FoodDetails> & { name?: string } = {},
): FoodSnapshot {
  return {
    foodId: name,
    foodName: name,
    per100g: buildNutrients(per100g),
    estimates: {},
    foodDetails: {
      origin: 'usdaSrLegacy',
      brand: null,
      baseUnit: 'g',
      servings: [],
      foodGroup: 'other',
      hasAspartame: false,
      ...details,
    },
  };
}

export function buildCustomFood(
  per100g: Partial<NutrientAmounts> = {},
  fields: Partial<CustomFood> = {},
): CustomFood {
  return {
    name: 'Low-protein bread',
    brand: null,
    barcode: null,
    per100g: buildNutrients(per100g),
    baseUnit: 'g',
    labelBasis: 'per100',
    servingG: null,
    servingLabel: null,
    foodGroup: 'other',
    hasAspartame: false,
    ...fields,
  };
}

export function buildGramPortion(amount: number) {
  return { amount, unit: 'g', servingLabel: null } as const;
}

export function buildPortionEntry(food: FoodSnapshot, grams = 100, meal = 'lunch') {
  const timing = { meal, loggedAt: '2026-03-02T12:00:00.000Z', localDate: '2026-03-02' };
  return { ...createPortionContent(food, buildGramPortion(grams)), ...timing };
}

type LibraryFields = SavedFoodRecords & {
  profile: FoodLibrary['profile'];
  recentEntries: FoodEntry[];
};

export function buildLibrary({
  profile = { trackedNutrients: ['phe_mg'], estimatePolicy: 'unset' },
  recentEntries = [],
  preferences = [],
  customFoods = [],
  customRecipes = [],
}: Partial<LibraryFields> = {}): FoodLibrary {
  const savedFoods = createSavedFoods({ preferences, customFoods, customRecipes });
  return createFoodLibrary(profile, recentEntries, savedFoods);
}
