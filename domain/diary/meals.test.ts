import { getMealAtTime, groupEntriesByMeal } from './meals.ts';
import { buildEntry } from './testing/diaryFactories.ts';

describe('getMealAtTime', () => {
  it.each([
    ['00:30', 'snack'],
    ['04:00', 'breakfast'],
    ['10:29', 'breakfast'],
    ['10:30', 'snack'],
    ['12:15', 'lunch'],
    ['15:30', 'snack'],
    ['18:00', 'dinner'],
    ['21:00', 'snack'],
  ])('maps %s to %s', (time, expectedMeal) => {
    expect(getMealAtTime(time)).toBe(expectedMeal);
  });
});

describe('groupEntriesByMeal', () => {
  it('returns only the meals that have entries, in meal order', () => {
    const dinnerEntry = buildEntry({}, { meal: 'dinner' });
    const breakfastEntry = buildEntry({}, { meal: 'breakfast' });

    expect(groupEntriesByMeal([dinnerEntry, breakfastEntry, dinnerEntry])).toEqual([
      { meal: 'breakfast', entries: [breakfastEntry] },
      { meal: 'dinner', entries: [dinnerEntry, dinnerEntry] },
    ]);
  });
});
