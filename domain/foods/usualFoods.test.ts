import { buildLibrary, buildPortionEntry, buildSnapshot } from './testing/foodFactories.ts';
import { listUsualFoods } from './usualFoods.ts';

const toast = buildSnapshot({}, { name: 'Toast' });
const soup = buildSnapshot({}, { name: 'Soup' });
const formula = buildSnapshot({ protein_equivalent_g: 8 }, { name: 'Formula' });

function listUsualNames(libraryFields, meal) {
  return listUsualFoods(buildLibrary(libraryFields), meal).map(({ food }) => food.foodName);
}

describe('listUsualFoods', () => {
  it('ranks the foods of the current meal first', () => {
    const recentEntries = [
      buildPortionEntry(soup, 200, 'dinner'),
      buildPortionEntry(toast, 30, 'breakfast'),
    ];

    expect(listUsualNames({ recentEntries }, 'breakfast')).toEqual(['Toast', 'Soup']);
  });

  it('ranks two medical formulas before a more frequent food', () => {
    const shake = buildSnapshot({ protein_equivalent_g: 5 }, { name: 'Shake' });
    const recentEntries = [soup, soup, formula, shake].map((food) => buildPortionEntry(food));

    expect(listUsualNames({ recentEntries }, 'lunch')).toEqual(['Formula', 'Shake', 'Soup']);
  });

  it.each([
    ['the usual amount after one partial feed', [80, 200, 200], 200],
    ['a new amount after three feeds', [220, 220, 220, 200, 200, 200, 200], 220],
    ['the latest of equally frequent amounts', [80, 200], 80],
  ])('offers %s', (_case, amounts, expected) => {
    const recentEntries = amounts.map((grams) => buildPortionEntry(formula, grams));

    const [{ portion }] = listUsualFoods(buildLibrary({ recentEntries }), 'lunch');

    expect(portion.amount).toBe(expected);
  });

  it('leaves out a favorite that has no last portion', () => {
    const preferences = [{ ...toast, isFavorite: true, isCounted: true }];

    expect(listUsualNames({ preferences }, 'lunch')).toEqual([]);
  });
});
