import type { Limit, LimitSet } from '../profiles/limitSet.ts';
import type { TrackedNutrientKey } from './nutrients.ts';
import { sumAmounts } from './nutrientTotal.ts';

export type LimitStatus = {
  /** The amount up to the maximum. Null without a maximum, and once the total has passed it. */
  remainingAmount: number | null;
  /** The amount past the maximum. Null while the total is at or below it. */
  excessAmount: number | null;
  /** The amount still to reach the minimum. Null without a minimum, and once it is reached. */
  shortfallAmount: number | null;
};

export function calculateLimitStatus(amount: number, { min, max }: Limit): LimitStatus {
  return {
    remainingAmount: max !== null && amount <= max ? sumAmounts([max, -amount]) : null,
    excessAmount: max !== null && amount > max ? sumAmounts([amount, -max]) : null,
    shortfallAmount: min !== null && amount < min ? sumAmounts([min, -amount]) : null,
  };
}

/** Returns `amount` as a share of the maximum, or else of the minimum, capped at 1. */
export function calculateLimitFraction(amount: number, { min, max }: Limit): number {
  const bound = max ?? min;
  return bound === null ? 0 : Math.min(amount / bound, 1);
}

/** Returns the nutrient whose total is compared with the limit on `nutrient`. */
export function getComparedNutrient(
  nutrient: TrackedNutrientKey,
  limitSet: LimitSet | null,
): TrackedNutrientKey {
  const includesFormula = nutrient === 'protein_g' && limitSet?.proteinBasis === 'foodPlusFormula';
  return includesFormula ? 'total_protein_g' : nutrient;
}
