import type { DateRange } from '../dates/dateTypes.ts';
import { compareDates } from '../dates/localDate.ts';
import type { Diagnosis } from '../diagnoses/diagnosis.ts';

/**
 * A diagnosis has no end, so every one applies to `range` unless it was made afterwards. Returns the
 * latest first, and those without a date last.
 */
export function listReportedDiagnoses(
  diagnoses: readonly Diagnosis[],
  range: DateRange,
): Diagnosis[] {
  return diagnoses
    .filter(({ diagnosedAt }) => diagnosedAt === null || diagnosedAt <= range.to)
    .sort((first, second) => compareDates(second.diagnosedAt ?? '', first.diagnosedAt ?? ''));
}
