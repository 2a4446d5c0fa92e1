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

  it('ranks medical formula before a more frequent food', () => {
    const recentEntries = [soup, soup, formula].map((food) => buildPortionEntry(food));

    expect(listUsualNames({ recentEntries }, 'lunch')).toEqual(['Formula', 'Soup']);
  });

  it('leaves out a favorite that has no last portion', () => {
    const preferences = [{ ...toast, isFavorite: true, isCounted: true }];

    expect(listUsualNames({ preferences }, 'lunch')).toEqual([]);
  });
});
