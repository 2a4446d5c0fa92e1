import type { Instant, LocalDate, LocalTime } from '../dates/dateTypes.ts';

export const MEDICATION_LIMITS = {
  nameLength: 100,
  doseLength: 100,
  scheduleLength: 300,
  noteLength: 500,
  timeCount: 12,
  intervalDays: 365,
  revisionCount: 500,
} as const;

export type DoseTiming =
  | { kind: 'daily'; times: LocalTime[] }
  /** `weekdays` holds ISO weekdays: 1 is Monday. */
  | { kind: 'weekdays'; times: LocalTime[]; weekdays: number[] }
  | { kind: 'interval'; times: LocalTime[]; intervalDays: number; firstDate: LocalDate }
  | { kind: 'asNeeded' };

/** The dose and timing that apply from `effectiveFrom`, until a later revision takes effect. */
export type MedicationRevision = {
  effectiveFrom: LocalDate;
  dose: string;
  timing: DoseTiming;
  active: boolean;
  changedAt: Instant;
  changedByUserId: string | null;
};

/** `dose`, `schedule` and `active` describe the latest revision. */
export type Medication = {
  name: string;
  dose: string;
  /** The readable form of the timing. */
  schedule: string;
  active: boolean;
  startDate: LocalDate | null;
  /** The last day of the course, inclusive. It may be in the future. */
  stopDate: LocalDate | null;
  note: string;
  /** Append-only, in order of change. Empty for a medication that has only the `schedule` text. */
  revisions: MedicationRevision[];
};

export type IdentifiedMedication = Medication & { id: string };
