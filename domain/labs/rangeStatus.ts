import type { LabResult } from './labResult.ts';

/** `undetermined`: a "<" or ">" result whose true value may lie on either side of a bound. */
export type RangeStatus = 'inRange' | 'high' | 'low' | 'undetermined' | 'noRange';

export type TargetRange = Pick<LabResult, 'rangeLow' | 'rangeHigh'>;

type RangedValue = TargetRange & Pick<LabResult, 'value' | 'comparator'>;

/** A value on a bound is in range. An absent bound does not restrict the value. */
export function getRangeStatus({
  value,
  comparator,
  rangeLow,
  rangeHigh,
}: RangedValue): RangeStatus {
  if (rangeLow === null && rangeHigh === null) return 'noRange';
  const low = rangeLow ?? 0;
  const high = rangeHigh ?? Infinity;

  if (comparator === '<') {
    if (low > 0 && value <= low) return 'low';
    return low === 0 && value <= high ? 'inRange' : 'undetermined';
  }
  if (comparator === '>') {
    if (value >= high) return 'high';
    return high === Infinity && value >= low ? 'inRange' : 'undetermined';
  }
  if (value > high) return 'high';
  return value < low ? 'low' : 'inRange';
}

export function isOutOfRange(status: RangeStatus): status is 'high' | 'low' {
  return status === 'high' || status === 'low';
}

/** `assessedCount` leaves out results that have no range or an undetermined status. */
export function calculateShareInRange(results: readonly RangedValue[]): {
  inRangeCount: number;
  assessedCount: number;
} {
  const statuses = results.map(getRangeStatus);
  const inRangeCount = statuses.filter((status) => status === 'inRange').length;
  return { inRangeCount, assessedCount: inRangeCount + statuses.filter(isOutOfRange).length };
}
