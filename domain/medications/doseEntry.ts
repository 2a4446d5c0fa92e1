import type { Instant, LocalDate, LocalTime } from '../dates/dateTypes.ts';

export const DOSE_STATUSES = ['given', 'skipped'] as const;
export type DoseStatus = (typeof DOSE_STATUSES)[number];

export type DoseEntry = {
  medicationId: string;
  medicationName: string;
  dose: string;
  /** The day on which the dose was due. */
  localDate: LocalDate;
  /** Null for an unscheduled dose. */
  scheduledTime: LocalTime | null;
  status: DoseStatus;
  /** When the dose was given or skipped. */
  at: Instant;
  note: string;
};
