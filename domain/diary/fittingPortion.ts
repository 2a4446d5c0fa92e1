import { MAX_PORTION_GRAMS } from '../foods/food.ts';
import { roundDown } from '../numbers/rounding.ts';
import type { NutrientAmounts, TrackedNutrientKey } from '../nutrition/nutrients.ts';
import { sumNutrient } from '../nutrition/nutrientTotal.ts';
import type { DaySummary } from './daySummary.ts';
import { calculateNutrientProgress } from './nutrientProgress.ts';

export type FittingPortion =
  /** `grams` is a whole number in the food's base unit, and 0 when nothing fits. */
  | { status: 'limited'; grams: number; nutrient: TrackedNutrientKey }
  /** No maximum is reached by a portion of `MAX_PORTION_GRAMS`. */
  | { status: 'unrestricted' }
  | { status: 'unknownForFood' | 'unknownForDay'; nutrient: TrackedNutrientKey }
  | { status: 'noMaximum' }
  /** The day is marked sick or not fully logged. */
  | { status: 'dayNotAssessed' };

function calculateFittingGrams(remainingAmount: number, amountPer100g: number): number {
  if (amountPer100g === 0) return Infinity;
  // An entry's amount is rounded to 1 decimal, which must not carry it past `remainingAmount`.
  return roundDown((roundDown(remainingAmount, 1) * 100) / amountPer100g, 0);
}

/** Returns the largest portion that keeps `day` within the maximum of every tracked nutrient. */
export function calculateFittingPortion(
  per100g: NutrientAmounts,
  day: DaySummary,
  trackedNutrients: readonly TrackedNutrientKey[],
): FittingPortion {
  const progresses = trackedNutrients
    .map((nutrient) => calculateNutrientProgress(day, nutrient))
    .filter(({ limit }) => limit !== null && limit.max !== null);
  if (progresses.length === 0) return { status: 'noMaximum' };
  if (day.dayStatus !== null) return { status: 'dayNotAssessed' };

  const candidates = [];
  for (const { nutrient, comparedNutrient, total, status } of progresses) {
    const foodTotal = sumNutrient([{ nutrients: per100g }], comparedNutrient);
    if (foodTotal.isIncomplete) return { status: 'unknownForFood', nutrient };
    if (total.isIncomplete) return { status: 'unknownForDay', nutrient };
    const grams = calculateFittingGrams(status?.remainingAmount ?? 0, foodTotal.knownAmount);
    candidates.push({ grams, nutrient });
  }

  const smallest = candidates.reduce((first, next) => (next.grams < first.grams ? next : first));
  if (smallest.grams >= MAX_PORTION_GRAMS) return { status: 'unrestricted' };
  return { status: 'limited', ...smallest };
}
