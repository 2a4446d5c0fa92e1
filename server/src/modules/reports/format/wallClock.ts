import type { Instant, LocalDate, LocalTime } from '../../../../../domain/dates/dateTypes.ts';
import type { ReportBody } from '../reports.schemas.ts';

/** Reads instants in the time zone of the phone that asked for the report. */
export type WallClock = {
  zoneName: string;
  getDate(instant: Instant): LocalDate;
  getTime(instant: Instant): LocalTime;
};

// The Swedish locale writes "YYYY-MM-DD HH:mm".
function createFormatter(timeZone: string): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' });
}

function isKnownTimeZone(timeZone: string): boolean {
  try {
    createFormatter(timeZone);
    return true;
  } catch {
    return false;
  }
}

function formatUtcOffset(offsetMinutes: number): string {
  if (offsetMinutes === 0) return 'UTC';
  const duration = new Date(Math.abs(offsetMinutes) * 60_000).toISOString().slice(11, 16);
  return `UTC${offsetMinutes < 0 ? '−' : '+'}${duration}`;
}

/** A named zone follows daylight saving. The offset serves phones that report no IANA name. */
export function createWallClock({
  timeZone = '',
  utcOffsetMinutes = 0,
}: Pick<ReportBody, 'timeZone' | 'utcOffsetMinutes'>): WallClock {
  const isNamed = isKnownTimeZone(timeZone);
  const formatter = createFormatter(isNamed ? timeZone : 'UTC');
  const shiftMs = isNamed ? 0 : utcOffsetMinutes * 60_000;
  const formatInstant = (instant: Instant) => formatter.format(Date.parse(instant) + shiftMs);
  return {
    zoneName: isNamed ? timeZone : formatUtcOffset(utcOffsetMinutes),
    getDate: (instant) => formatInstant(instant).slice(0, 10),
    getTime: (instant) => formatInstant(instant).slice(11),
  };
}
