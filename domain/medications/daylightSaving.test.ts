/**
 * @jest-environment ./domain/dates/testing/timeZoneEnvironment.cjs
 * @time-zone America/New_York
 */
import { planReminders } from './reminderPlan.ts';
import { buildMedication, buildRevision } from './testing/medicationFactories.ts';

function listFireTimes(timing, now) {
  const medications = [buildMedication({ revisions: [buildRevision({ timing })] })];
  const source = { profileId: 'first', medications, doseEntries: [], sampleSchedule: null };
  const { upcoming } = planReminders([source], new Date(now));
  return upcoming.slice(0, 2).map(({ fireAt }) => fireAt);
}

describe('reminders across daylight-saving changes', () => {
  it('stay at 08:00 when the clocks go forward', () => {
    expect(listFireTimes({ kind: 'daily', times: ['08:00'] }, '2026-03-07T00:00')).toEqual([
      '2026-03-07T13:00:00.000Z',
      '2026-03-08T12:00:00.000Z',
    ]);
  });

  it('stay at 08:00 when the clocks go back', () => {
    expect(listFireTimes({ kind: 'daily', times: ['08:00'] }, '2026-10-31T00:00')).toEqual([
      '2026-10-31T12:00:00.000Z',
      '2026-11-01T13:00:00.000Z',
    ]);
  });

  it('fire at 03:30 for a 02:30 dose on the day that has no 02:30', () => {
    expect(listFireTimes({ kind: 'daily', times: ['02:30'] }, '2026-03-08T00:00')).toEqual([
      '2026-03-08T07:30:00.000Z',
      '2026-03-09T06:30:00.000Z',
    ]);
  });

  it('fire once for a 01:30 dose on the day that has 01:30 twice', () => {
    expect(listFireTimes({ kind: 'daily', times: ['01:30'] }, '2026-11-01T00:00')).toEqual([
      '2026-11-01T05:30:00.000Z',
      '2026-11-02T06:30:00.000Z',
    ]);
  });

  it('keep a two-day interval across a 23-hour day', () => {
    const timing = { kind: 'interval', times: ['23:30'], intervalDays: 2, firstDate: '2026-03-07' };

    expect(listFireTimes(timing, '2026-03-07T00:00')).toEqual([
      '2026-03-08T04:30:00.000Z',
      '2026-03-10T03:30:00.000Z',
    ]);
  });
});
