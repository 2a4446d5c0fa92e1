import { parseNumberInput } from '../numbers/parseNumberInput.ts';
import { calculatePortionGrams, calculatePortionNutrients } from './portion.ts';
import { buildNutrients } from './testing/foodFactories.ts';

describe('calculatePortionNutrients', () => {
  it.each([
    [200, 50, 100],
    [0.7, 350, 2.5],
    [49, 118, 57.8],
    [76, 120, 91.2],
    [0.26, 125, 0.3],
    [1074, 28.35, 304.5],
    [6, 2.5, 0.2],
    [0.35, 100, 0.4],
    [1.15, 100, 1.2],
    [31.02, 5000, 1551],
    [13, 0.1, 0],
    [0, 40, 0],
    [869.5, 10, 87],
    [2.05, 300, 6.2],
    [8.2, 25, 2.1],
    [null, 50, null],
  ])('converts %p per 100 g in %p g to %p', (amountPer100g, grams, expected) => {
    const nutrients = calculatePortionNutrients(buildNutrients({ phe_mg: amountPer100g }), grams);

    expect(nutrients.phe_mg).toBe(expected);
  });

  it('scales protein equivalent apart from intact protein', () => {
    const formula = buildNutrients({ protein_g: 0, protein_equivalent_g: 8 });

    expect(calculatePortionNutrients(formula, 180)).toMatchObject({
      protein_g: 0,
      protein_equivalent_g: 14.4,
    });
  });

  it('adds no protein equivalent to an ordinary food', () => {
    const nutrients = calculatePortionNutrients(buildNutrients({ protein_g: 2 }), 50);

    expect(nutrients).not.toHaveProperty('protein_equivalent_g');
  });
});

describe('calculatePortionGrams', () => {
  const servings = [{ label: 'cup', grams: 156 }];

  it('converts 1 oz to 28.35 g', () => {
    expect(calculatePortionGrams({ amount: 1, unit: 'oz', servingLabel: null }, [])).toBe(28.35);
  });

  it.each([
    ['1/2', 78],
    ['1 1/2', 234],
    ['½', 78],
    ['1/3', 52],
  ])('converts %p cups to %p g', (text, expected) => {
    const portion = { amount: parseNumberInput(text).value, unit: 'serving', servingLabel: 'cup' };

    expect(calculatePortionGrams(portion, servings)).toBe(expected);
  });

  it('throws for a serving that the food lacks', () => {
    const portion = { amount: 1, unit: 'serving', servingLabel: 'slice' };

    expect(() => calculatePortionGrams(portion, servings)).toThrow('measure.servingLabel');
  });
});
