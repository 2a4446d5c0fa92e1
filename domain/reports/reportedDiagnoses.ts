import type { DateRange } from '../dates/dateTypes.ts';
import type { Diagnosis } from '../diagnoses/diagnosis.ts';

/** A diagnosis has no end, so every one applies to `range` unless it was made afterwards. */
export function listReportedDiagnoses(
  diagnoses: readonly Diagnosis[],
  range: DateRange,
): Diagnosis[] {
  return diagnoses.filter(({ diagnosedAt }) => diagnosedAt === null || diagnosedAt <= range.to);
}
