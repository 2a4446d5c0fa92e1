import type { LocalDate } from '../dates/dateTypes.ts';

export const DIAGNOSIS_LIMITS = { nameLength: 150, noteLength: 500 } as const;

export type Diagnosis = { name: string; diagnosedAt: LocalDate | null; note: string };
