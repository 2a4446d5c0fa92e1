import { containsMedicalFormula } from '../foods/nutrientAmounts.ts';
import {
  calculateLimitFraction,
  calculateLimitStatus,
  getComparedNutrient,
  type LimitStatus,
} from '../nutrition/limitStatus.ts';
import type { TrackedNutrientKey } from '../nutrition/nutrients.ts';
import type { NutrientTotal } from '../nutrition/nutrientTotal.ts';
import type { Limit } from '../profiles/limitSet.ts';
import { calculateCountedTotal } from './dailyTotals.ts';
import type { DaySummary } from './daySummary.ts';

export type NutrientProgress = {
  nutrient: TrackedNutrientKey;
  /** Differs from `nutrient` only for a protein limit that counts food plus formula. */
  comparedNutrient: TrackedNutrientKey;
  /** The counted total of `comparedNutrient`. */
  total: NutrientTotal;
  limit: Limit | null;
  /** Null without a limit, and on a day that is marked sick or not fully logged. */
  status: LimitStatus | null;
};

export function calculateNutrientProgress(
  day: DaySummary,
  nutrient: TrackedNutrientKey,
): NutrientProgress {
  const comparedNutrient = getComparedNutrient(nutrient, day.limitSet);
  const total = calculateCountedTotal(day.entries, comparedNutrient);
  const limit = day.limitSet?.limits[nutrient] ?? null;
  const isAssessed = limit !== null && day.dayStatus === null;
  const status = isAssessed ? calculateLimitStatus(total.knownAmount, limit) : null;
  return { nutrient, comparedNutrient, total, limit, status };
}

export function isOverLimit({ status }: NutrientProgress): boolean {
  return status !== null && status.excessAmount !== null;
}

/** Returns `trackedNutrients`, followed by protein equivalent if `entries` contain formula. */
export function listDisplayedNutrients(
  { entries }: Pick<DaySummary, 'entries'>,
  trackedNutrients: readonly TrackedNutrientKey[],
): TrackedNutrientKey[] {
  const nutrients = new Set(trackedNutrients);
  const hasFormula = entries.some((entry) => containsMedicalFormula(entry.nutrients));
  if (hasFormula) nutrients.add('protein_equivalent_g');
  return [...nutrients];
}

/** Returns the filled share of a bar, from 0 to 1; 0 when the total is not compared with a limit. */
export function calculateProgressFraction({ total, limit, status }: NutrientProgress): number {
  return limit && status ? calculateLimitFraction(total.knownAmount, limit) : 0;
}
