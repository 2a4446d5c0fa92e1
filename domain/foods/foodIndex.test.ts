import { createFoodIndex, searchFoodIndex } from './foodIndex.ts';
import { buildSnapshot } from './testing/foodFactories.ts';

const pie = buildSnapshot({}, { name: 'Cherry pie', brand: 'Émile’s' });
const index = createFoodIndex([buildSnapshot({}, { name: 'Toast' }), pie]);

describe('searchFoodIndex', () => {
  it.each(['c', 'CH', 'cherries', 'pies', 'pie cher', 'emile'])('finds a food by %p', (query) => {
    expect(searchFoodIndex(index, query)).toEqual([pie]);
  });

  it.each(['chip', 'cherry toast', 'x'])('finds nothing for %p', (query) => {
    expect(searchFoodIndex(index, query)).toEqual([]);
  });

  it('returns every food for a query without words', () => {
    expect(searchFoodIndex(index, ' ')).toHaveLength(2);
  });
});
