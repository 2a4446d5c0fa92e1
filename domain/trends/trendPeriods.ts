import type { DateRange, LocalDate } from '../dates/dateTypes.ts';
import { addDays } from '../dates/localDate.ts';

export const TREND_PERIODS = ['week', 'month', 'halfYear'] as const;
export type TrendPeriod = (typeof TREND_PERIODS)[number];

const PERIOD_DAY_COUNTS: Record<TrendPeriod, number> = { week: 7, month: 30, halfYear: 183 };

/** The range ends on `today`, which counts as one of its days. */
export function getTrendRange(period: TrendPeriod, today: LocalDate): DateRange {
  return { from: addDays(today, 1 - PERIOD_DAY_COUNTS[period]), to: today };
}
