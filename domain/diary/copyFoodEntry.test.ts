import { toInstant } from '../dates/localDate.ts';
import { copyFoodEntry } from './copyFoodEntry.ts';
import { buildEntry } from './testing/diaryFactories.ts';

const entry = buildEntry(
  { phe_mg: 80 },
  { meal: 'dinner', loggedAt: toInstant('2026-03-10', '18:30') },
);
const now = new Date(toInstant('2026-03-12', '09:00'));

describe('copyFoodEntry', () => {
  it('keeps the snapshot, the meal and the time of day, and drops record metadata', () => {
    const record = { ...entry, id: 'entry-1', authorUserId: 'user-1' };

    expect(copyFoodEntry(record, { date: '2026-03-11' }, now)).toEqual({
      ...entry,
      localDate: '2026-03-11',
      loggedAt: toInstant('2026-03-11', '18:30'),
    });
  });

  it('uses the current time when the time of day is still in the future', () => {
    expect(copyFoodEntry(entry, { date: '2026-03-12' }, now).loggedAt).toBe(now.toISOString());
  });

  it('assigns the target meal', () => {
    expect(copyFoodEntry(entry, { date: '2026-03-11', meal: 'lunch' }, now).meal).toBe('lunch');
  });
});
