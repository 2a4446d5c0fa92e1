import { listSearchResults } from './searchResults.ts';
import {
  buildCustomFood,
  buildLibrary,
  buildPortionEntry,
  buildSnapshot,
} from './testing/foodFactories.ts';

const library = buildLibrary({
  recentEntries: ['Potatoes, boiled', 'Pear'].map((name) =>
    buildPortionEntry(buildSnapshot({}, { name })),
  ),
});
const catalogFoods = [
  buildSnapshot({ phe_mg: 81 }, { name: 'Potatoes, raw' }),
  buildSnapshot({ phe_mg: 76 }, { name: 'Potatoes, boiled' }),
];

function searchFoods(input) {
  return listSearchResults({ filter: 'all', library, catalogFoods, ...input });
}

describe('listSearchResults', () => {
  it('lists recent foods, then favorites, then own foods, each once', () => {
    const [apple, pear] = ['Apple', 'Pear'].map((name) => buildSnapshot({}, { name }));
    const library = buildLibrary({
      recentEntries: [buildPortionEntry(pear), buildPortionEntry(pear)],
      preferences: [apple, pear].map((food) => ({ ...food, isFavorite: true, isCounted: true })),
      customFoods: [{ ...buildCustomFood({}, { name: 'Bread' }), id: 'bread' }],
    });

    const foods = searchFoods({ query: '', library, catalogFoods: [] });

    expect(foods.map(({ foodName }) => foodName)).toEqual(['Pear', 'Apple', 'Bread']);
  });

  it.each(['potato', 'potatoe boild'])('ranks a recent food first for %p', (query) => {
    const names = searchFoods({ query }).map(({ foodName }) => foodName);

    expect(names).toEqual(['Potatoes, boiled', 'Potatoes, raw']);
  });

  it('does not rank a recent food first when the query names another preparation', () => {
    const names = searchFoods({ query: 'potato raw' }).map(({ foodName }) => foodName);

    expect(names).toEqual(['Potatoes, raw', 'Potatoes, boiled']);
  });

  it('gives a recent food the current values of the catalog', () => {
    expect(searchFoods({ query: 'potato' })[0].per100g.phe_mg).toBe(76);
  });

  it('matches recent foods without catalog results', () => {
    expect(searchFoods({ query: 'pears', catalogFoods: [] })).toMatchObject([{ foodName: 'Pear' }]);
  });

  it('leaves catalog-only foods out of the recent filter', () => {
    expect(searchFoods({ query: 'potato', filter: 'recent' })).toHaveLength(1);
  });
});
