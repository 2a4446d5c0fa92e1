import type { LocalDate, LocalTime } from '../dates/dateTypes.ts';
import { countDaysBetween, getIsoWeekday } from '../dates/localDate.ts';
import type { DoseTiming } from './medication.ts';

/** Returns the wall-clock times at which `timing` schedules a dose on `date`. */
export function listTimesOnDate(timing: DoseTiming, date: LocalDate): LocalTime[] {
  switch (timing.kind) {
    case 'daily':
      return timing.times;
    case 'weekdays':
      return timing.weekdays.includes(getIsoWeekday(date)) ? timing.times : [];
    case 'interval': {
      const elapsedDayCount = countDaysBetween(timing.firstDate, date);
      const isDoseDay = elapsedDayCount >= 0 && elapsedDayCount % timing.intervalDays === 0;
      return isDoseDay ? timing.times : [];
    }
    case 'asNeeded':
      return [];
  }
}

// Independent of key order, which PostgreSQL's jsonb does not preserve.
function serializeTiming(timing: DoseTiming): string {
  if (timing.kind === 'asNeeded') return timing.kind;

  const times = [...timing.times].sort().join();
  if (timing.kind === 'daily') return `daily ${times}`;
  if (timing.kind === 'weekdays') return `weekdays ${times} ${[...timing.weekdays].sort().join()}`;
  return `interval ${times} ${timing.intervalDays} ${timing.firstDate}`;
}

export function areTimingsEqual(first: DoseTiming, second: DoseTiming): boolean {
  return serializeTiming(first) === serializeTiming(second);
}
