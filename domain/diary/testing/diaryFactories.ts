import { buildNutrients } from '../../foods/testing/foodFactories.ts';
import type { NutrientAmounts } from '../../nutrition/nutrients.ts';
import type { LimitSet } from '../../profiles/limitSet.ts';
import type { DaySummary } from '../daySummary.ts';
import type { FoodEntry } from '../foodEntry.ts';

/** Every nutrient that `amounts` omits is unknown. */
export function buildEntry(
  amounts: Partial<NutrientAmounts>,
  overrides: Partial<FoodEntry> = {},
): FoodEntry {
  return {
    kind: 'food',
    meal: 'lunch',
    loggedAt: '2026-03-10T12:00:00.000Z',
    localDate: '2026-03-10',
    foodId: null,
    foodName: 'Rice, cooked',
    foodDetails: null,
    amount: 100,
    unit: 'g',
    servingLabel: null,
    grams: 100,
    per100g: buildNutrients(amounts),
    nutrients: buildNutrients(amounts),
    estimates: {},
    isCounted: true,
    ...overrides,
  };
}

export function buildLimitSet(
  limits: LimitSet['limits'],
  overrides: Partial<LimitSet> = {},
): LimitSet {
  return { effectiveFrom: '2026-01-01', limits, proteinBasis: null, ...overrides };
}

export function buildDay(overrides: Partial<DaySummary> = {}): DaySummary {
  return {
    date: '2026-03-10',
    isInProgress: false,
    entries: [],
    limitSet: null,
    dayStatus: null,
    ...overrides,
  };
}
