import type { LocalDate } from '../../../../domain/dates/dateTypes.ts';
import { addDays } from '../../../../domain/dates/localDate.ts';

/** In UTC+10, a night that ends at 07:00 ends on the previous UTC date. */
const UTC_OFFSET = { text: '+10:00', duration: '36000s' };

export type CivilTime = { date: { year: number; month: number; day: number } };

function toCivilTime(date: LocalDate): CivilTime {
  const [year = 0, month = 0, day = 0] = date.split('-').map(Number);
  return { date: { year, month, day } };
}

export function fromCivilTime({ date: { year, month, day } }: CivilTime): LocalDate {
  return new Date(Date.UTC(year, month - 1, day)).toISOString().slice(0, 10);
}

export function buildStepsPoint(date: LocalDate, stepCount: number | undefined): object {
  return {
    civilStartTime: { ...toCivilTime(date), time: {} },
    civilEndTime: { ...toCivilTime(addDays(date, 1)), time: {} },
    steps: stepCount === undefined ? undefined : { countSum: String(stepCount) },
  };
}

export function buildRestingHeartRatePoint(date: LocalDate, beatsPerMinute: number): object {
  return {
    dailyRestingHeartRate: { ...toCivilTime(date), beatsPerMinute: String(beatsPerMinute) },
  };
}

/** Only even days of the month carry `civilEndTime`, so that a client must handle both forms. */
export function buildSleepPoint(date: LocalDate, endTime: string, minutesAsleep: number): object {
  const endMs = Date.parse(`${date}T${endTime}:00${UTC_OFFSET.text}`);
  const civilEndTime = toCivilTime(date);
  const interval = {
    startTime: new Date(endMs - minutesAsleep * 60_000).toISOString(),
    startUtcOffset: UTC_OFFSET.duration,
    endTime: new Date(endMs).toISOString(),
    endUtcOffset: UTC_OFFSET.duration,
    civilEndTime: civilEndTime.date.day % 2 === 0 ? civilEndTime : undefined,
  };
  return { sleep: { interval, type: 'STAGES', summary: { minutesAsleep: String(minutesAsleep) } } };
}
