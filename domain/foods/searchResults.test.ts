import { listLibraryFoods } from './foodLibrary.ts';
import { listSearchResults } from './searchResults.ts';
import { buildLibrary, buildPortionEntry, buildSnapshot } from './testing/foodFactories.ts';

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
  const defaults = { filter: 'all', library, libraryFoods: listLibraryFoods(library) };
  return listSearchResults({ ...defaults, catalogFoods, ...input }).map(({ food }) => food);
}

describe('listSearchResults', () => {
  it.each(['potato', 'potatoe boild'])('ranks a recent food first for %p', (query) => {
    const names = searchFoods({ query }).map(({ foodName }) => foodName);

    expect(names).toEqual(['Potatoes, boiled', 'Potatoes, raw']);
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
