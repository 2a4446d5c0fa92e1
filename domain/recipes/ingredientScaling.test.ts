import { scaleIngredient } from './ingredientScaling.ts';

describe('scaleIngredient', () => {
  it('multiplies a weight', () => {
    expect(scaleIngredient({ text: 'Apples', grams: 600 }, 0.25)).toMatchObject({ grams: 150 });
  });

  it.each([
    ['400g carrots', 800, 'g carrots'],
    ['1 1/2 cups water', 3, 'cups water'],
    ['½ onion', 1, 'onion'],
    ['0,5 l water', 1, 'l water'],
  ])('doubles the quantity of %p', (line, quantity, text) => {
    expect(scaleIngredient({ text: line, grams: null }, 2)).toEqual({
      kind: 'quantity',
      quantity,
      text,
    });
  });

  it.each(['2-3 apples', '1 cup (240 ml) water', '1,200 g squash', 'Juice of 1 lemon', 'Salt'])(
    'leaves %p unchanged, with the factor',
    (text) => {
      expect(scaleIngredient({ text, grams: null }, 2)).toEqual({
        kind: 'verbatim',
        text,
        factor: 2,
      });
    },
  );
});
