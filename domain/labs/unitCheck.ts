import { findAnalyte, getAnalyteKey, isBodyMeasurement } from './analytes.ts';
import { convertLabValue } from './convertLabValue.ts';
import type { LabResult } from './labResult.ts';
import type { TargetRange } from './rangeStatus.ts';

export type CheckedResult = Omit<LabResult, 'takenAt' | 'note'>;

/** If the typed number was reported in `unit`, it equals `convertedValue` in the typed unit. */
type AlternativeUnit = { unit: string; convertedValue: number };

const IMPLAUSIBLE_RATIO = 20;
const MIN_ALTERNATIVE_RATIO = 5;
// Pounds and inches differ from kilograms and centimeters by little more than this.
const MIN_BODY_ALTERNATIVE_RATIO = 2;
// Above 1.7, the factor between ammonia's units, so that a high ammonia level raises no warning.
const MIN_RATIO_IMPROVEMENT = 2;
const COMPARED_RESULT_COUNT = 5;

/** Returns the factor between `value` and the range, or its only bound above 0; 1 when inside. */
function calculateRangeRatio(value: number, { rangeLow, rangeHigh }: TargetRange): number {
  const low = rangeLow || rangeHigh;
  const high = rangeHigh || rangeLow;
  return low && high ? Math.max(1, low / value, value / high) : 1;
}

/** Returns another unit of the analyte in which the typed number is much nearer to the range. */
function findAlternativeUnit(result: CheckedResult): AlternativeUnit | null {
  const typedRatio = calculateRangeRatio(result.value, result);
  const minRatio = isBodyMeasurement(result.analyte)
    ? MIN_BODY_ALTERNATIVE_RATIO
    : MIN_ALTERNATIVE_RATIO;
  // A "<" or ">" result is an assay's limit, which can lie far from the range in the right unit.
  if (result.comparator || result.value === 0 || typedRatio < minRatio) return null;

  const [nearest] = (findAnalyte(result.analyte)?.units ?? [])
    .flatMap((unit) => {
      const convertedValue = convertLabValue(result.value, { ...result, unit }, result.unit);
      if (convertedValue === null) return [];
      return { unit, convertedValue, ratio: calculateRangeRatio(convertedValue, result) };
    })
    .sort((first, second) => first.ratio - second.ratio);
  if (!nearest || nearest.ratio * MIN_RATIO_IMPROVEMENT > typedRatio) return null;
  return { unit: nearest.unit, convertedValue: nearest.convertedValue };
}

function isFarFromRange({ value, rangeLow, rangeHigh }: CheckedResult): boolean {
  const isFarAbove = rangeHigh !== null && rangeHigh > 0 && value > rangeHigh * IMPLAUSIBLE_RATIO;
  return isFarAbove || (rangeLow !== null && value * IMPLAUSIBLE_RATIO < rangeLow);
}

/**
 * Returns the median of the latest exact results of the same analyte, in the unit of `result`. It
 * stands in for an absent range in the unit check, and is never shown. `history` is oldest first.
 */
function findMedianValue(result: CheckedResult, history: readonly LabResult[]): number | null {
  const analyteKey = getAnalyteKey(result.analyte);
  const values = history
    .filter(
      ({ analyte, comparator, specimen }) =>
        comparator === null &&
        (specimen === 'urine') === (result.specimen === 'urine') &&
        getAnalyteKey(analyte) === analyteKey,
    )
    .slice(-COMPARED_RESULT_COUNT)
    .flatMap((earlier) => convertLabValue(earlier.value, earlier, result.unit) ?? [])
    .sort((first, second) => first - second);
  return values[Math.floor(values.length / 2)] ?? null;
}

export type UnitWarning = {
  /** What the value is far from. */
  reference: 'target' | 'history';
  alternative: AlternativeUnit | null;
};

/** Checks `result` against its range or, without one, against `history`, which is oldest first. */
export function findUnitWarning(
  result: CheckedResult,
  history: readonly LabResult[] = [],
): UnitWarning | null {
  const hasRange = result.rangeLow !== null || result.rangeHigh !== null;
  const median = hasRange || result.comparator ? null : findMedianValue(result, history);
  const comparedResult = hasRange ? result : { ...result, rangeLow: median, rangeHigh: median };

  const alternative = findAlternativeUnit(comparedResult);
  if (!alternative && !isFarFromRange(comparedResult)) return null;
  return { reference: hasRange ? 'target' : 'history', alternative };
}
