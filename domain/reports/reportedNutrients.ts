import type { DaySummary } from '../diary/daySummary.ts';
import { listDisplayedNutrients } from '../diary/nutrientProgress.ts';
import { TRACKED_NUTRIENT_KEYS, type TrackedNutrientKey } from '../nutrition/nutrients.ts';
import type { NutrientTotal } from '../nutrition/nutrientTotal.ts';

/** Returns `trackedNutrients`, then each other nutrient that a day displays or has a limit on. */
export function listMonitoredNutrients(
  days: readonly DaySummary[],
  trackedNutrients: readonly TrackedNutrientKey[],
): TrackedNutrientKey[] {
  const displayedNutrients = days.flatMap((day) => listDisplayedNutrients(day, trackedNutrients));
  const limitedNutrients = TRACKED_NUTRIENT_KEYS.filter((nutrient) =>
    days.some((day) => day.limitSet?.limits[nutrient]),
  );
  return [...new Set([...displayedNutrients, ...limitedNutrients])];
}

/** The result is unrounded, and keeps the qualifiers of `total`. */
export function calculateTotalPerKg(total: NutrientTotal, weightKg: number): NutrientTotal {
  return { ...total, knownAmount: total.knownAmount / weightKg };
}
