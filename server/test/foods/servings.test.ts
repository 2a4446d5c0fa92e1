import { expect, it } from 'vitest';
import { createServings, parseMeasure } from '../../src/modules/foods/import/servings.ts';

function listLabels(gramsByText: Record<string, number>, kcalPer100g = 50) {
  const measures = Object.entries(gramsByText).flatMap(([text, grams]) =>
    parseMeasure(text, grams),
  );
  return createServings(measures, kcalPer100g).map(({ label }) => label);
}

it.each([
  ['1 medium (3" dia)', 182, { label: 'medium', grams: 182 }],
  ['.5 cup slices', 52, { label: 'cup, slices', grams: 104 }],
  ['1/4 tsp', 1.5, { label: 'tsp', grams: 6 }],
  ['2 Tablespoons', 30, { label: 'tbsp', grams: 15 }],
  ['8 OZA', 240, { label: 'fl oz', grams: 30 }],
  ['10 cherries', 80, { label: 'cherry', grams: 8 }],
  ['2 COOKIES (26g)', 26, { label: 'cookie', grams: 13 }],
  ['3 pieces 30 g', 30, { label: 'piece', grams: 10 }],
  ['1 container (6 oz)', 170, { label: 'container (6 oz)', grams: 170 }],
  ['1 NLEA serving', 126, { label: 'serving', grams: 126 }],
])('converts "%s" to one unit', (text, grams, expected) => {
  expect(createServings(parseMeasure(text, grams))).toEqual([expected]);
});

it.each([
  ['a weight unit', '3 oz', 85],
  ['a yield', '1 unit (yield from 1 lb raw)', 300],
  ['a count of 0', '0 cup', 30],
  ['text without a count', 'Amount per serving', 30],
  ['more than the largest portion', '1 turkey', 5002],
])('omits %s', (_kind, text, grams) => {
  expect(listLabels({ [text]: grams })).toEqual([]);
});

it('lists a medium item, then other items, then volumes', () => {
  expect(listLabels({ '1 cup': 125, '1 large': 223, '1 medium': 182 })).toEqual([
    'medium',
    'large',
    'cup',
  ]);
});

it('lists a spoon of oil before a cup', () => {
  expect(listLabels({ '1 cup': 216, '1 tbsp': 13.5 }, 884)).toEqual(['tbsp', 'cup']);
});

it('lists a repeated label once', () => {
  expect(listLabels({ '1 cup': 120, '.5 cup': 61 })).toEqual(['cup']);
});
