import type { LocalDate } from '../dates/dateTypes.ts';
import { findAnalyteCode } from './analytes.ts';
import { convertLabValue } from './convertLabValue.ts';
import { sortByTakenAt, type LabResult } from './labResult.ts';

export type BodyWeight = { weightKg: number; takenAt: LocalDate };

/** Returns the latest exact, positive weight measured on or before `date`. */
export function findWeightKgOnDate(
  results: readonly LabResult[],
  date: LocalDate,
): BodyWeight | null {
  const weightResults = results.filter(
    ({ analyte, comparator, takenAt }) =>
      takenAt <= date && comparator === null && findAnalyteCode(analyte) === 'weight',
  );
  for (const result of sortByTakenAt(weightResults).reverse()) {
    const weightKg = convertLabValue(result.value, result, 'kg');
    if (weightKg !== null && weightKg > 0) return { weightKg, takenAt: result.takenAt };
  }
  return null;
}
