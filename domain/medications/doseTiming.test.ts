import { areTimingsEqual, listTimesOnDate } from './doseTiming.ts';

const times = ['08:00'];

describe('listTimesOnDate', () => {
  it.each([
    ['2026-01-05', times],
    ['2026-01-06', []],
    ['2026-01-11', times],
  ])('schedules Monday and Sunday only: %s', (date, expected) => {
    expect(listTimesOnDate({ kind: 'weekdays', times, weekdays: [1, 7] }, date)).toEqual(expected);
  });

  it.each([
    ['2026-01-27', []],
    ['2026-01-30', times],
    ['2026-02-01', []],
    ['2026-02-02', times],
  ])('schedules every third day from firstDate: %s', (date, expected) => {
    const timing = { kind: 'interval', times, intervalDays: 3, firstDate: '2026-01-30' } as const;

    expect(listTimesOnDate(timing, date)).toEqual(expected);
  });

  it('schedules nothing for an as-needed medication', () => {
    expect(listTimesOnDate({ kind: 'asNeeded' }, '2026-01-05')).toEqual([]);
  });
});

describe('areTimingsEqual', () => {
  it('ignores the order of keys, times and weekdays', () => {
    expect(
      areTimingsEqual(
        { kind: 'weekdays', times: ['08:00', '20:00'], weekdays: [1, 4] },
        { weekdays: [4, 1], times: ['20:00', '08:00'], kind: 'weekdays' },
      ),
    ).toBe(true);
  });

  it('distinguishes intervals by firstDate', () => {
    const timing = { kind: 'interval', times, intervalDays: 2, firstDate: '2026-01-01' } as const;

    expect(areTimingsEqual(timing, { ...timing, firstDate: '2026-01-02' })).toBe(false);
  });
});
