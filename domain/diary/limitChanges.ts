import type { LocalDate } from '../dates/dateTypes.ts';
import { addDays } from '../dates/localDate.ts';
import { TRACKED_NUTRIENT_KEYS, type TrackedNutrientKey } from '../nutrition/nutrients.ts';
import { findLimitSetOnDate, type LimitSet } from '../profiles/limitSet.ts';

export type LimitChange<Stored extends LimitSet = LimitSet> = {
  limitSet: Stored;
  previousLimitSet: LimitSet | null;
  /** Empty when an edit made `limitSet` equal to `previousLimitSet` again. */
  changedNutrients: TrackedNutrientKey[];
};

function isLimitChanged(
  nutrient: TrackedNutrientKey,
  next: LimitSet,
  previous: LimitSet | null,
): boolean {
  const nextLimit = next.limits[nutrient];
  const previousLimit = previous?.limits[nutrient];
  if (nextLimit?.min !== previousLimit?.min || nextLimit?.max !== previousLimit?.max) return true;
  return nutrient === 'protein_g' && next.proteinBasis !== (previous?.proteinBasis ?? null);
}

export function listChangedNutrients(
  next: LimitSet,
  previous: LimitSet | null,
): TrackedNutrientKey[] {
  return TRACKED_NUTRIENT_KEYS.filter((nutrient) => isLimitChanged(nutrient, next, previous));
}

/** Compares `limitSet` with the set of `limitSets` that was in force on the day before it. */
export function getLimitChange<Stored extends LimitSet>(
  limitSet: Stored,
  limitSets: readonly LimitSet[],
): LimitChange<Stored> {
  const previousDate = addDays(limitSet.effectiveFrom, -1);
  const previousLimitSet = findLimitSetOnDate(limitSets, previousDate) ?? null;
  const changedNutrients = listChangedNutrients(limitSet, previousLimitSet);
  return { limitSet, previousLimitSet, changedNutrients };
}

/** Returns the changes made by the limit set in force on `today` and by upcoming ones. */
export function listCurrentLimitChanges<Stored extends LimitSet>(
  limitSets: readonly Stored[],
  today: LocalDate,
): LimitChange<Stored>[] {
  const currentFrom = findLimitSetOnDate(limitSets, today)?.effectiveFrom ?? today;
  return limitSets
    .filter((limitSet) => limitSet.effectiveFrom >= currentFrom)
    .map((limitSet) => getLimitChange(limitSet, limitSets));
}
