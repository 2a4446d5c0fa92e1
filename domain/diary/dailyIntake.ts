import type { LocalDate } from '../dates/dateTypes.ts';
import { roundHalfUp } from '../numbers/rounding.ts';
import type { TrackedNutrientKey } from '../nutrition/nutrients.ts';
import type { NutrientTotal } from '../nutrition/nutrientTotal.ts';
import type { Limit } from '../profiles/limitSet.ts';
import { calculateCountedTotal, calculateUncountedTotal } from './dailyTotals.ts';
import { assessDay, type DayAssessment } from './dayAssessment.ts';
import type { DayStatusKind } from './dayStatus.ts';
import type { DaySummary } from './daySummary.ts';
import { calculateNutrientProgress } from './nutrientProgress.ts';

export type DailyIntake = {
  date: LocalDate;
  /** The total that is compared with `limit`. Null for a day without entries. */
  total: NutrientTotal | null;
  limit: Limit | null;
  assessment: DayAssessment | null;
  dayStatus: DayStatusKind | null;
};

type AverageIntake = {
  /** The number of days that the averages cover; at least 1. */
  dayCount: number;
  counted: NutrientTotal;
  /** Null when those days have no uncounted entry. */
  uncounted: NutrientTotal | null;
};

export function getDailyIntake(day: DaySummary, nutrient: TrackedNutrientKey): DailyIntake {
  const { total, limit } = calculateNutrientProgress(day, nutrient);
  return {
    date: day.date,
    total: day.entries.length > 0 ? total : null,
    limit,
    assessment: assessDay(day, [nutrient]),
    dayStatus: day.dayStatus,
  };
}

function isAveraged(day: DaySummary, nutrient: TrackedNutrientKey): boolean {
  if (day.entries.length === 0 || day.isInProgress || day.dayStatus !== null) return false;
  return !calculateCountedTotal(day.entries, nutrient).isIncomplete;
}

function divideTotal(total: NutrientTotal, dayCount: number): NutrientTotal {
  const knownAmount = roundHalfUp(total.knownAmount / dayCount, 1);
  const isTrace = knownAmount === 0 && total.knownAmount > 0;
  return { ...total, knownAmount, hasTraceAmount: total.hasTraceAmount || isTrace };
}

/**
 * Averages `nutrient` itself, whatever the protein basis, over the days that have entries, except
 * today and days that are sick, not fully logged or incomplete. Returns null when none remains.
 */
export function calculateAverageIntake(
  days: readonly DaySummary[],
  nutrient: TrackedNutrientKey,
): AverageIntake | null {
  const averagedDays = days.filter((day) => isAveraged(day, nutrient));
  const dayCount = averagedDays.length;
  if (dayCount === 0) return null;

  const entries = averagedDays.flatMap((day) => day.entries);
  const uncountedTotal = calculateUncountedTotal(entries, nutrient);
  return {
    dayCount,
    counted: divideTotal(calculateCountedTotal(entries, nutrient), dayCount),
    uncounted: uncountedTotal && divideTotal(uncountedTotal, dayCount),
  };
}
