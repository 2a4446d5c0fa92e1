import type { TrackedNutrientKey } from '../nutrition/nutrients.ts';
import type { DaySummary } from './daySummary.ts';
import { calculateNutrientProgress, isOverLimit } from './nutrientProgress.ts';

export type DayAssessment = 'over' | 'within' | 'belowMinimum' | 'undetermined';

/**
 * Compares a day with its limits on `nutrients`. Returns null for a day without entries.
 * An incomplete or in-progress day can only be `over` or `undetermined`, since its totals can rise.
 */
export function assessDay(
  day: DaySummary,
  nutrients: readonly TrackedNutrientKey[],
): DayAssessment | null {
  if (day.entries.length === 0) return null;

  const progresses = nutrients.map((nutrient) => calculateNutrientProgress(day, nutrient));
  if (progresses.some(isOverLimit)) return 'over';
  if (day.isInProgress || progresses.every(({ status }) => status === null)) return 'undetermined';

  const completeProgresses = progresses.filter(({ total }) => !total.isIncomplete);
  if (completeProgresses.some(({ status }) => status?.shortfallAmount)) return 'belowMinimum';
  return completeProgresses.length === progresses.length ? 'within' : 'undetermined';
}

export function countDaysByAssessment(
  days: readonly DaySummary[],
  nutrients: readonly TrackedNutrientKey[],
): Record<DayAssessment | 'notLogged', number> {
  const dayCounts = { over: 0, within: 0, belowMinimum: 0, undetermined: 0, notLogged: 0 };
  for (const day of days) dayCounts[assessDay(day, nutrients) ?? 'notLogged'] += 1;
  return dayCounts;
}
