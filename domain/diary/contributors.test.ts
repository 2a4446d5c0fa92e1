import { listContributors } from './contributors.ts';
import { buildEntry } from './testing/diaryFactories.ts';

function buildFoodEntry(foodName, amount, overrides = {}) {
  return buildEntry({ phe_mg: amount }, { foodId: foodName, foodName, ...overrides });
}

describe('listContributors', () => {
  it('merges the entries of one food and ranks foods by amount', () => {
    const entries = [
      buildFoodEntry('Potato', 80),
      buildFoodEntry('Banana', 60),
      buildFoodEntry('Banana', 60),
    ];

    expect(listContributors(entries, 'phe_mg')).toMatchObject([
      { foodName: 'Banana', entryCount: 2, total: { knownAmount: 120 }, fraction: 0.6 },
      { foodName: 'Potato', entryCount: 1, total: { knownAmount: 80 }, fraction: 0.4 },
    ]);
  });

  it('lists a food with an unknown amount, and omits uncounted foods and true zeros', () => {
    const entries = [
      buildFoodEntry('Crackers', null),
      buildFoodEntry('Sugar', 0),
      buildFoodEntry('Apple', 8, { isCounted: false }),
    ];

    expect(listContributors(entries, 'phe_mg')).toMatchObject([
      { foodName: 'Crackers', total: { isIncomplete: true }, fraction: 0 },
    ]);
  });
});
