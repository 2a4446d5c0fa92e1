import type { LocalDate } from '../../../domain/dates/dateTypes.ts';

/** Stands in for today when a request does not state the caller's calendar day. */
export function getCurrentUtcDate(): LocalDate {
  return new Date().toISOString().slice(0, 10);
}
