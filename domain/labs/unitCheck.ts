import { findAnalyte } from './analytes.ts';
import { convertLabValue } from './convertLabValue.ts';
import type { LabResult } from './labResult.ts';
import type { TargetRange } from './rangeStatus.ts';

export type CheckedResult = Omit<LabResult, 'takenAt' | 'note'>;

/** If the typed number was reported in `unit`, it equals `convertedValue` in the typed unit. */
type AlternativeUnit = { unit: string; convertedValue: number };

const IMPLAUSIBLE_RATIO = 20;
const MIN_ALTERNATIVE_RATIO = 5;
// Above 1.7, the factor between ammonia's units, so that a high ammonia level is not put in doubt.
const MIN_RATIO_IMPROVEMENT = 2;

/** Returns the factor between `value` and the range, or its only bound above 0; 1 when inside. */
function calculateRangeRatio(value: number, { rangeLow, rangeHigh }: TargetRange): number {
  const low = rangeLow || rangeHigh;
  const high = rangeHigh || rangeLow;
  return low && high ? Math.max(1, low / value, value / high) : 1;
}

/** Returns another unit of the analyte in which the typed number is much nearer to the range. */
export function findAlternativeUnit(result: CheckedResult): AlternativeUnit | null {
  const typedRatio = calculateRangeRatio(result.value, result);
  // A "<" or ">" result is an assay's limit, which can lie far from the range in the right unit.
  if (result.comparator || result.value === 0 || typedRatio < MIN_ALTERNATIVE_RATIO) return null;

  const [nearest] = (findAnalyte(result.analyte)?.units ?? [])
    .flatMap((unit) => {
      const convertedValue = convertLabValue(result.value, { ...result, unit }, result.unit);
      if (convertedValue === null) return [];
      return { unit, convertedValue, ratio: calculateRangeRatio(convertedValue, result) };
    })
    .sort((first, second) => first.ratio - second.ratio);
  return nearest && nearest.ratio * MIN_RATIO_IMPROVEMENT <= typedRatio ? nearest : null;
}

/** True when the value is over 20 times above or below its range, or fits another unit better. */
export function isUnitSuspect(result: CheckedResult): boolean {
  const { value, rangeLow, rangeHigh } = result;
  const isFarAbove = rangeHigh !== null && rangeHigh > 0 && value > rangeHigh * IMPLAUSIBLE_RATIO;
  const isFarBelow = rangeLow !== null && value * IMPLAUSIBLE_RATIO < rangeLow;
  return isFarAbove || isFarBelow || findAlternativeUnit(result) !== null;
}
