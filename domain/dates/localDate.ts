import type { DateRange, Instant, LocalDate, LocalTime } from './dateTypes.ts';

const MILLISECONDS_PER_DAY = 86_400_000;

function padNumber(value: number, length: number): string {
  return String(value).padStart(length, '0');
}

// Calendar arithmetic runs in UTC, where every day has 24 hours.
function toUtcMilliseconds(date: LocalDate): number {
  return Date.parse(`${date}T00:00:00Z`);
}

/** Returns the calendar day of `instant` in the runtime's time zone. */
export function toLocalDate(instant: Date): LocalDate {
  const year = padNumber(instant.getFullYear(), 4);
  return `${year}-${padNumber(instant.getMonth() + 1, 2)}-${padNumber(instant.getDate(), 2)}`;
}

/** Returns the wall-clock time of `instant` in the runtime's time zone. */
export function toLocalTime(instant: Date): LocalTime {
  return `${padNumber(instant.getHours(), 2)}:${padNumber(instant.getMinutes(), 2)}`;
}

/** Returns the instant at which the runtime's time zone shows `time` on `date`. */
export function toInstant(date: LocalDate, time: LocalTime): Instant {
  return new Date(`${date}T${time}:00`).toISOString();
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return new Date(toUtcMilliseconds(date) + dayCount * MILLISECONDS_PER_DAY)
    .toISOString()
    .slice(0, 10);
}

/** Returns 0 for equal dates, and a negative count when `to` precedes `from`. */
export function countDaysBetween(from: LocalDate, to: LocalDate): number {
  return (toUtcMilliseconds(to) - toUtcMilliseconds(from)) / MILLISECONDS_PER_DAY;
}

/** Orders dates, times or instants. Hermes's `localeCompare` would call the platform's collator. */
export function compareDates(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

export function listDates({ from, to }: DateRange): LocalDate[] {
  return Array.from({ length: countDaysBetween(from, to) + 1 }, (_, index) => addDays(from, index));
}

export function isDateInRange(date: LocalDate, { from, to }: DateRange): boolean {
  return from <= date && date <= to;
}

/** Returns the ISO 8601 weekday: 1 is Monday and 7 is Sunday. */
export function getIsoWeekday(date: LocalDate): number {
  return new Date(toUtcMilliseconds(date)).getUTCDay() || 7;
}
