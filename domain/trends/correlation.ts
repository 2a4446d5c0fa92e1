import type { LocalDate } from '../dates/dateTypes.ts';
import type { DailyValue } from './dailyValues.ts';
import { calculatePearsonR, calculateTwoSidedP, type Pair } from './pearson.ts';

export const MINIMUM_PAIR_COUNT = 14;
const SIGNIFICANCE_LEVEL = 0.05;

export type DayPair = Pair & { date: LocalDate };

export type Correlation =
  | { status: 'notEnoughData'; missingPairCount: number }
  /** `r` is null when either series is constant. */
  | { status: 'noClearAssociation'; r: number | null }
  | { status: 'associated'; r: number };

/** Returns the dates that have a value in both series, in the order of `yValues`. */
export function pairByDate(
  xValues: readonly DailyValue[],
  yValues: readonly DailyValue[],
): DayPair[] {
  const xByDate = new Map(xValues.map(({ date, value }) => [date, value]));
  return yValues.flatMap(({ date, value }) => {
    const x = xByDate.get(date);
    return x === undefined ? [] : [{ date, x, y: value }];
  });
}

export function assessCorrelation(pairs: readonly Pair[]): Correlation {
  if (pairs.length < MINIMUM_PAIR_COUNT) {
    return { status: 'notEnoughData', missingPairCount: MINIMUM_PAIR_COUNT - pairs.length };
  }
  const r = calculatePearsonR(pairs);
  if (r === null || calculateTwoSidedP(r, pairs.length) >= SIGNIFICANCE_LEVEL) {
    return { status: 'noClearAssociation', r };
  }
  return { status: 'associated', r };
}
