import type { Instant, LocalDate } from '../dates/dateTypes.ts';
import type { FoodDetails, NutrientEstimates } from '../foods/food.ts';
import type { NutrientAmounts } from '../nutrition/nutrients.ts';

export const MEALS = ['breakfast', 'lunch', 'dinner', 'snack', 'formula'] as const;
export type Meal = (typeof MEALS)[number];

export const FOOD_ENTRY_KINDS = ['food', 'quickAdd', 'recipe', 'unmeasured'] as const;
type FoodEntryKind = (typeof FOOD_ENTRY_KINDS)[number];

export const PORTION_UNITS = ['g', 'oz', 'ml', 'serving'] as const;
export type PortionUnit = (typeof PORTION_UNITS)[number];

export type FoodEntry = {
  kind: FoodEntryKind;
  meal: Meal;
  loggedAt: Instant;
  /** The calendar day on the phone that logged the entry. Days are grouped by this field. */
  localDate: LocalDate;
  foodId: string | null;
  foodName: string;
  foodDetails: FoodDetails | null;
  /** The amount as typed, in `unit`. */
  amount: number | null;
  unit: PortionUnit | null;
  /** Names the household measure when `unit` is `serving`. */
  servingLabel: string | null;
  /** Null when the entry has no known weight. */
  grams: number | null;
  per100g: NutrientAmounts | null;
  /** The amounts at the time of logging, including those that `estimates` lists. */
  nutrients: NutrientAmounts;
  estimates: NutrientEstimates;
  /** False when the family leaves this food out of the counted total. */
  isCounted: boolean;
};
