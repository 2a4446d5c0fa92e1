import type { LocalDate } from '../dates/dateTypes.ts';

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
