import type { Instant, LocalDate } from './dateTypes.ts';

const CLOCK_SKEW_TOLERANCE_MS = 10 * 60_000;
const LARGEST_UTC_OFFSET_MS = 14 * 3_600_000;

/** Returns today in UTC+14: the latest date that is not in the future for some phone. */
export function getLatestCurrentDate(now: Date): LocalDate {
  return new Date(now.getTime() + LARGEST_UTC_OFFSET_MS).toISOString().slice(0, 10);
}

export function isFutureInstant(instant: Instant, now: Date): boolean {
  return Date.parse(instant) > now.getTime() + CLOCK_SKEW_TOLERANCE_MS;
}
