import { listContributors } from './contributors.ts';
import { buildEntry } from './testing/diaryFactories.ts';

function buildFoodEntry(foodName, amount, overrides = {}) {
  return buildEntry({ phe_mg: amount }, { foodId: foodName, foodName, ...overrides });
}

describe('listContributors', () => {
  it('merges the entries of one food', () => {
    const entries = [buildFoodEntry('Banana', 60), buildFoodEntry('Banana', 60)];

    expect(listContributors(entries, 'phe_mg')).toMatchObject([
      { foodName: 'Banana', entryCount: 2, total: { knownAmount: 120 } },
    ]);
  });

  it('ranks foods by their share of the total', () => {
    const entries = [buildFoodEntry('Potato', 80), buildFoodEntry('Banana', 120)];

    expect(listContributors(entries, 'phe_mg')).toMatchObject([
      { foodName: 'Banana', fraction: 0.6 },
      { foodName: 'Potato', fraction: 0.4 },
    ]);
  });

  it('lists a food with an unknown amount', () => {
    expect(listContributors([buildFoodEntry('Crackers', null)], 'phe_mg')).toMatchObject([
      { foodName: 'Crackers', total: { isIncomplete: true }, fraction: 0 },
    ]);
  });

  it.each([
    ['an uncounted food', buildFoodEntry('Apple', 8, { isCounted: false })],
    ['a food with exactly 0', buildFoodEntry('Sugar', 0)],
  ])('omits %s', (_description, entry) => {
    expect(listContributors([entry], 'phe_mg')).toEqual([]);
  });
});
