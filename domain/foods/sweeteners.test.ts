import { mentionsArtificialSweetener, mentionsAspartame } from './sweeteners.ts';

describe('mentionsAspartame', () => {
  it.each([
    'Cola, with aspartame',
    'WATER, SWEETENER (E951)',
    'SORBITOL, E 962',
    'PHENYLKETONURICS: CONTAINS PHENYLALANINE',
  ])('is true for "%s"', (text) => {
    expect(mentionsAspartame(text)).toBe(true);
  });

  it.each(['Aspartame-free cola', 'Cola without aspartame', 'Cola with sucralose'])(
    'is false for "%s"',
    (text) => {
      expect(mentionsAspartame(text)).toBe(false);
    },
  );
});

describe('mentionsArtificialSweetener', () => {
  it.each([
    'Cola with artificial sweeteners',
    'Fruit gum sugar-free',
    'WATER, SUCRALOSE',
    'Beverages, carbonated, reduced sugar, cola, contains caffeine and sweeteners',
    'Beverages, Lemonade fruit juice drink light',
    'Beverages, POWERADE, Zero, Mixed Berry',
  ])('is true for "%s"', (text) => {
    expect(mentionsArtificialSweetener(text)).toBe(true);
  });

  it.each([
    'Sweetener, syrup, agave',
    'Applesauce, sweetened',
    'Syrups, corn, light',
    'Alcoholic beverage, beer, light',
  ])('is false for "%s"', (text) => {
    expect(mentionsArtificialSweetener(text)).toBe(false);
  });
});
