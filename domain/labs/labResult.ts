import type { DateRange, Instant, LocalDate } from '../dates/dateTypes.ts';
import { addDays, compareDates } from '../dates/localDate.ts';

export const LAB_COMPARATORS = ['<', '>'] as const;
export type LabComparator = (typeof LAB_COMPARATORS)[number];

export const SPECIMENS = ['bloodSpot', 'plasma', 'urine', 'other'] as const;
export type Specimen = (typeof SPECIMENS)[number];

export const LAB_RESULT_LIMITS = {
  analyteLength: 100,
  unitLength: 30,
  noteLength: 500,
  value: 1_000_000,
} as const;

/** Value, unit and range are stored as typed, and converted only for display. */
export type LabResult = {
  analyte: string;
  value: number;
  comparator: LabComparator | null;
  unit: string;
  takenAt: LocalDate;
  rangeLow: number | null;
  rangeHigh: number | null;
  specimen: Specimen | null;
  note: string;
};

const PRE_SAMPLE_DAY_COUNT = 3;

/** Returns a copy, oldest first. Results of one day are ordered by `createdAt` where present. */
export function sortByTakenAt<Result extends LabResult & { createdAt?: Instant }>(
  results: readonly Result[],
): Result[] {
  const getSortKey = (result: Result): string => `${result.takenAt} ${result.createdAt ?? ''}`;
  return [...results].sort((first, second) => compareDates(getSortKey(first), getSortKey(second)));
}

/** Returns the days of diet against which a dietitian reads a sample taken on `takenAt`. */
export function getPreSampleRange(takenAt: LocalDate): DateRange {
  return { from: addDays(takenAt, -PRE_SAMPLE_DAY_COUNT), to: addDays(takenAt, -1) };
}
