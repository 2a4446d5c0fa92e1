import type { LimitChange } from '../../domain/diary/limitChanges.ts';
import type { TrackedNutrientKey } from '../../domain/nutrition/nutrients.ts';
import type { LimitSet } from '../../domain/profiles/limitSet.ts';
import type { ProfileFields, ProfileUnits } from '../../domain/profiles/profile.ts';
import { formatDate } from './formatDate';
import { formatNutrientName } from './formatNutrient';
import { formatLimit, formatProteinBasis } from './formatNutrientLimit';
import { translate } from './translate';

function describeLimit(
  limitSet: LimitSet | null,
  nutrient: TrackedNutrientKey,
  units: ProfileUnits,
): string {
  const limit = formatLimit(limitSet?.limits[nutrient], nutrient, units);
  return [limit, formatProteinBasis(nutrient, limitSet)].filter(Boolean).join(', ');
}

/** Names the changed limits or, when they equal the previous set again, the tracked ones. */
export function describeChangedLimits(
  { limitSet, previousLimitSet, changedNutrients }: LimitChange,
  { trackedNutrients, units }: ProfileFields,
): string {
  const hasDifference = changedNutrients.length > 0;
  const changes = (hasDifference ? changedNutrients : trackedNutrients).map((nutrient) =>
    translate(
      hasDifference && previousLimitSet ? 'today.limitChange.change' : 'today.limitChange.current',
      {
        name: formatNutrientName(nutrient),
        limit: describeLimit(limitSet, nutrient, units),
        previousLimit: describeLimit(previousLimitSet, nutrient, units),
      },
    ),
  );
  return changes.join('; ');
}

export function describeLimitChange(change: LimitChange, profile: ProfileFields): string {
  return translate('today.limitChange.message', {
    date: formatDate(change.limitSet.effectiveFrom),
    changes: describeChangedLimits(change, profile),
  });
}
