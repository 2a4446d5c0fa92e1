import type { DaySummary } from '../diary/daySummary.ts';
import { listChangedNutrients } from '../diary/limitChanges.ts';
import type { LimitSet } from '../profiles/limitSet.ts';
import { listPeriods, type Period } from './periods.ts';

function areLimitsEqual(first: LimitSet | null, second: LimitSet | null): boolean {
  return first && second ? listChangedNutrients(first, second).length === 0 : first === second;
}

/**
 * Divides `days` at each change of limits. The value is null before the first limit set. Leading days
 * without limits or records, as before a family started to use the app, are omitted.
 */
export function listLimitPeriods(days: readonly DaySummary[]): Period<LimitSet | null>[] {
  const startIndex = days.findIndex(
    ({ limitSet, entries, dayStatus }) => limitSet || dayStatus || entries.length > 0,
  );
  const listedDays = days.slice(Math.max(startIndex, 0));
  return listPeriods(
    listedDays.map(({ date }) => date),
    (_, index) => listedDays[index]?.limitSet ?? null,
    areLimitsEqual,
  );
}
