/**
 * @jest-environment ./domain/dates/testing/timeZoneEnvironment.cjs
 * @time-zone Europe/Berlin
 */
import { calculateDailySleepMinutes, type SleepSample } from './sleep.ts';

/** `start` and `end` are a day of March 2026 and a local time, such as `01T23:00`. */
function buildSample(start: string, end: string, overrides: Partial<SleepSample> = {}) {
  const toMilliseconds = (time: string) => new Date(`2026-03-${time}:00`).getTime();
  const interval = { startMs: toMilliseconds(start), endMs: toMilliseconds(end) };
  return { ...interval, sourceId: 'watch', kind: 'asleep' as const, ...overrides };
}

describe('calculateDailySleepMinutes', () => {
  it('counts 425 minutes for six overlapping sessions from 23:00 to 06:05', () => {
    const samples = [
      buildSample('01T23:00', '02T01:00'),
      buildSample('01T23:00', '02T03:10'),
      buildSample('02T04:30', '02T06:05'),
      buildSample('02T00:30', '02T02:00'),
      buildSample('02T03:00', '02T05:00'),
      buildSample('01T23:00', '02T05:40'),
    ];

    expect(calculateDailySleepMinutes(samples)).toEqual([{ date: '2026-03-02', value: 425 }]);
  });

  it('counts 9 hours for sleep from 00:00 to 08:00 and a nap from 13:00 to 14:00', () => {
    const samples = [buildSample('02T00:00', '02T08:00'), buildSample('02T13:00', '02T14:00')];

    expect(calculateDailySleepMinutes(samples)).toEqual([{ date: '2026-03-02', value: 540 }]);
  });

  it('assigns stages before midnight to the date on which the session ends', () => {
    const samples = [
      buildSample('01T21:00', '01T23:30', { kind: 'stage' }),
      buildSample('01T23:50', '02T00:30', { kind: 'stage' }),
    ];

    expect(calculateDailySleepMinutes(samples)).toEqual([{ date: '2026-03-02', value: 190 }]);
  });

  it('excludes a long awake interval without splitting the session', () => {
    const samples = [
      buildSample('01T20:00', '01T23:00'),
      buildSample('01T23:00', '02T01:00', { kind: 'notAsleep' }),
      buildSample('02T01:00', '02T07:00'),
    ];

    expect(calculateDailySleepMinutes(samples)).toEqual([{ date: '2026-03-02', value: 540 }]);
  });

  it('prefers the source with stages to a longer one', () => {
    const samples = [
      buildSample('01T22:00', '02T07:00', { sourceId: 'phone' }),
      buildSample('01T23:00', '02T06:00', { kind: 'stage' }),
    ];

    expect(calculateDailySleepMinutes(samples)).toEqual([{ date: '2026-03-02', value: 420 }]);
  });

  it('prefers the longer of two sources without stages', () => {
    const samples = [
      buildSample('01T23:00', '02T07:30'),
      buildSample('01T22:00', '02T07:00', { sourceId: 'phone' }),
    ];

    expect(calculateDailySleepMinutes(samples)).toEqual([{ date: '2026-03-02', value: 540 }]);
  });

  it("keeps another source's nap that overlaps nothing", () => {
    const samples = [
      buildSample('02T00:00', '02T08:00', { kind: 'stage' }),
      buildSample('02T13:00', '02T14:00', { sourceId: 'phone' }),
    ];

    expect(calculateDailySleepMinutes(samples)).toEqual([{ date: '2026-03-02', value: 540 }]);
  });

  it('counts elapsed time across a daylight saving change', () => {
    expect(calculateDailySleepMinutes([buildSample('28T23:00', '29T07:00')])).toEqual([
      { date: '2026-03-29', value: 420 },
    ]);
  });

  it('returns no value, rather than 0, for a night without an asleep interval', () => {
    const samples = [buildSample('01T23:00', '02T07:00', { kind: 'notAsleep' })];

    expect(calculateDailySleepMinutes(samples)).toEqual([]);
  });
});
