import type { Instant, LocalDate } from '../dates/dateTypes.ts';
import { addDays } from '../dates/localDate.ts';
import { TRACKED_NUTRIENT_KEYS, type TrackedNutrientKey } from '../nutrition/nutrients.ts';
import { findLimitSetOnDate, type LimitSet } from '../profiles/limitSet.ts';
import type { SyncedRecord } from '../records/collections.ts';

export type LimitChange = {
  /** Differs for each edit of the record, so that a later edit is announced again. */
  key: string;
  limitSet: SyncedRecord<'limit-sets'>;
  previousLimitSet: LimitSet | null;
  /** Empty when an edit made `limitSet` equal to `previousLimitSet` again. */
  changedNutrients: TrackedNutrientKey[];
};

type Viewer = { userId: string; addedAt: Instant };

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

/** Returns the current and upcoming limit sets that another member wrote after `viewer` joined. */
export function listLimitChangesByOthers(
  limitSets: readonly SyncedRecord<'limit-sets'>[],
  viewer: Viewer,
  today: LocalDate,
): LimitChange[] {
  const currentFrom = findLimitSetOnDate(limitSets, today)?.effectiveFrom ?? today;
  return limitSets
    .filter(
      (limitSet) =>
        limitSet.effectiveFrom >= currentFrom &&
        limitSet.updatedByUserId !== viewer.userId &&
        limitSet.updatedAt >= viewer.addedAt,
    )
    .map((limitSet) => {
      const previousLimitSet =
        findLimitSetOnDate(limitSets, addDays(limitSet.effectiveFrom, -1)) ?? null;
      return {
        key: `${limitSet.id}/${limitSet.updatedAt}`,
        limitSet,
        previousLimitSet,
        changedNutrients: TRACKED_NUTRIENT_KEYS.filter((nutrient) =>
          isLimitChanged(nutrient, limitSet, previousLimitSet),
        ),
      };
    });
}
