import type { DateRange, LocalDate } from '../dates/dateTypes.ts';
import { addDays, countDaysBetween } from '../dates/localDate.ts';

export const REPORT_PRESETS = ['month', 'quarter'] as const;
type ReportPreset = (typeof REPORT_PRESETS)[number];

const PRESET_DAY_COUNTS: Record<ReportPreset, number> = { month: 30, quarter: 92 };

/** From any date to the same date two years later, with a leap day and both bounds counted. */
export const MAX_REPORT_DAY_COUNT = 732;

/** The range ends on `today`, which counts as one of its days. */
export function getPresetRange(preset: ReportPreset, today: LocalDate): DateRange {
  return { from: addDays(today, 1 - PRESET_DAY_COUNTS[preset]), to: today };
}

export function findReportRangeIssue({ from, to }: DateRange): 'reversed' | 'tooLong' | null {
  if (from > to) return 'reversed';
  return countDaysBetween(from, to) + 1 > MAX_REPORT_DAY_COUNT ? 'tooLong' : null;
}
