import { getListedAmounts } from './snapshots.ts';
import { buildSnapshot } from './testing/foodFactories.ts';

describe('getListedAmounts', () => {
  it.each([
    ['per 100 g for an own recipe', 'customRecipe', 20],
    ['per serving for a Plumtally recipe', 'plumtallyRecipe', 50],
  ])('returns the amounts %s', (_, origin, expected) => {
    const servings = [{ label: 'serving', grams: 250 }];

    expect(getListedAmounts(buildSnapshot({ phe_mg: 20 }, { origin, servings })).phe_mg).toBe(
      expected,
    );
  });
});
