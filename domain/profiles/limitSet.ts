import type { LocalDate } from '../dates/dateTypes.ts';
import type { TrackedNutrientKey } from '../nutrition/nutrients.ts';

/** In the nutrient's own unit. At least one bound is set. */
export type Limit = { min: number | null; max: number | null };

export const MAX_LIMIT_BOUND = 100_000;

export const PROTEIN_BASES = ['foodOnly', 'foodPlusFormula'] as const;
export type ProteinBasis = (typeof PROTEIN_BASES)[number];

/** The limits that apply from `effectiveFrom` until the next limit set's date. */
export type LimitSet = {
  effectiveFrom: LocalDate;
  limits: Partial<Record<TrackedNutrientKey, Limit>>;
  /** What `limits.protein_g` counts. Null when there is no protein limit. */
  proteinBasis: ProteinBasis | null;
};

export function isValidLimitBound(bound: number): boolean {
  return bound > 0 && bound <= MAX_LIMIT_BOUND;
}

export function areLimitBoundsOrdered({ min, max }: Limit): boolean {
  return min === null || max === null || min <= max;
}

/** Returns the limit set in force on `date`; `limitSets` may be in any order. */
export function findLimitSetOnDate<Candidate extends LimitSet>(
  limitSets: readonly Candidate[],
  date: LocalDate,
): Candidate | undefined {
  let latest: Candidate | undefined;
  for (const limitSet of limitSets) {
    const isLater = latest === undefined || limitSet.effectiveFrom > latest.effectiveFrom;
    if (isLater && limitSet.effectiveFrom <= date) latest = limitSet;
  }
  return latest;
}
