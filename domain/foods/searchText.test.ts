import { matchesSearchQuery, splitSearchWords, stemSearchWord } from './searchText.ts';

describe('splitSearchWords', () => {
  it.each([
    ['Jalapeño, CRÈME fraîche', ['jalapeno', 'creme', 'fraiche']],
    ['McDonald’s whole-wheat', ['mcdonalds', 'whole', 'wheat']],
    ['Milk 3.25% (UHT)', ['milk', '3.25', 'uht']],
    ['Weißbrot, żółty', ['weissbrot', 'zolty']],
    ['Гречка', ['гречка']],
    [' %_ ', []],
  ])('splits "%s"', (text, expected) => {
    expect(splitSearchWords(text)).toEqual(expected);
  });
});

describe('stemSearchWord', () => {
  it.each([
    ['egg', 'eggs'],
    ['berry', 'berries'],
    ['cookie', 'cookies'],
    ['pie', 'pies'],
    ['potato', 'potatoes'],
    ['peach', 'peaches'],
    ['quiche', 'quiches'],
    ['loaf', 'loaves'],
    ['olive', 'olives'],
    ['cheese', 'cheeses'],
    ['glass', 'glasses'],
  ])('gives %s and %s the same stem', (singular, plural) => {
    expect(stemSearchWord(plural)).toBe(stemSearchWord(singular));
  });

  it('keeps words that differ by a final e apart', () => {
    expect(stemSearchWord('cane')).not.toBe(stemSearchWord('can'));
  });
});

describe('matchesSearchQuery', () => {
  it.each(['STRAWBERRY', 'strawberri', 'raw straw', ''])('matches the query "%s"', (query) => {
    expect(matchesSearchQuery('Strawberries, raw', query)).toBe(true);
  });

  it('requires every word of the query', () => {
    expect(matchesSearchQuery('Strawberries, raw', 'strawberry jam')).toBe(false);
  });

  it('does not match inside a word', () => {
    expect(matchesSearchQuery('Pineapple', 'apple')).toBe(false);
  });
});
