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

  it('ranks a name that starts with the query first', () => {
    const foods = ['Sweet potato', 'Potatoes'].map((name) => buildSnapshot({}, { name }));

    const [firstFood] = searchFoodIndex(createFoodIndex(foods), 'potato');

    expect(firstFood.foodName).toBe('Potatoes');
  });

  it('returns every food for a query without words', () => {
    expect(searchFoodIndex(index, ' ')).toHaveLength(2);
  });
});
