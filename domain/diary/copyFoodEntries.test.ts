import { toInstant } from '../dates/localDate.ts';
import { copyFoodEntries } from './copyFoodEntries.ts';
import { buildEntry } from './testing/diaryFactories.ts';

const entry = buildEntry(
  { phe_mg: 80 },
  { meal: 'dinner', loggedAt: toInstant('2026-03-10', '18:30') },
);
const now = new Date(toInstant('2026-03-12', '09:00'));

describe('copyFoodEntries', () => {
  it('changes only the date of a copy', () => {
    expect(copyFoodEntries([entry], { date: '2026-03-11' }, now)).toEqual([
      { ...entry, localDate: '2026-03-11', loggedAt: toInstant('2026-03-11', '18:30') },
    ]);
  });

  it('omits record metadata', () => {
    const record = { ...entry, id: 'entry-1', authorUserId: 'user-1' };

    const [copy] = copyFoodEntries([record], { date: '2026-03-11' }, now);

    expect(Object.keys(copy).sort()).toEqual(Object.keys(entry).sort());
  });

  it('uses the current time when the time of day is still in the future', () => {
    const [copy] = copyFoodEntries([entry], { date: '2026-03-12' }, now);

    expect(copy.loggedAt).toBe(now.toISOString());
  });

  it('assigns the target meal', () => {
    const [copy] = copyFoodEntries([entry], { date: '2026-03-11', meal: 'lunch' }, now);

    expect(copy.meal).toBe('lunch');
  });

  it.each(['2026-03-11', '2026-03-12'])('preserves the order within one minute on %s', (date) => {
    const [first, second] = copyFoodEntries([entry, entry], { date }, now);

    expect(Date.parse(first.loggedAt)).toBeLessThan(Date.parse(second.loggedAt));
  });
});
