import type { DateRange } from '../dates/dateTypes.ts';
import { listDates } from '../dates/localDate.ts';
import { listChangedNutrients } from '../diary/limitChanges.ts';
import { findLimitSetOnDate, type LimitSet } from '../profiles/limitSet.ts';
import { listPeriods, type Period } from './periods.ts';

function areLimitsEqual(first: LimitSet | null, second: LimitSet | null): boolean {
  return first && second ? listChangedNutrients(first, second).length === 0 : first === second;
}

/** Divides `range` at each change of limits. The value is null before the first limit set. */
export function listLimitPeriods(
  limitSets: readonly LimitSet[],
  range: DateRange,
): Period<LimitSet | null>[] {
  return listPeriods(
    listDates(range),
    (date) => findLimitSetOnDate(limitSets, date) ?? null,
    areLimitsEqual,
  );
}
