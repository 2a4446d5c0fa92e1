import { listRepeatableMeals } from './repeatableMeals.ts';
import { buildDay, buildEntry } from './testing/diaryFactories.ts';

const breakfast = buildEntry({}, { meal: 'breakfast' });
const lunch = buildEntry({}, { meal: 'lunch' });

function listMeals(dayFields, previousDayFields = {}) {
  const day = buildDay({ isInProgress: true, ...dayFields });
  const previousDay = buildDay({ entries: [breakfast, lunch], ...previousDayFields });
  return listRepeatableMeals(day, previousDay).map(({ meal }) => meal);
}

describe('listRepeatableMeals', () => {
  it('omits a meal that the day already has', () => {
    expect(listMeals({ entries: [breakfast] })).toEqual(['lunch']);
  });

  it('returns none for a past day', () => {
    expect(listMeals({ isInProgress: false })).toEqual([]);
  });

  it.each([
    ['sick', null, []],
    [null, 'sick', []],
    ['sick', 'sick', ['breakfast', 'lunch']],
    [null, 'notFullyLogged', ['breakfast', 'lunch']],
  ])('for day status %s after %s returns %j', (dayStatus, previousDayStatus, expectedMeals) => {
    expect(listMeals({ dayStatus }, { dayStatus: previousDayStatus })).toEqual(expectedMeals);
  });
});
