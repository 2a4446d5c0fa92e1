import { createPortionContent } from './createEntry.ts';
import { applyEstimates, listOfferedEstimates, removeEstimates } from './estimates.ts';
import { createCustomFoodSnapshot } from './snapshots.ts';
import { buildCustomFood, buildGramPortion, buildSnapshot } from './testing/foodFactories.ts';

describe('applyEstimates', () => {
  it.each([
    ['fruit', 'phe_mg', 31],
    ['vegetables', 'met_mg', 12],
    ['grains', 'leu_mg', 72],
    ['corn', 'leu_mg', 108],
    ['dairy', 'tyr_mg', 49],
    ['other', 'phe_mg', 50],
  ])('estimates %s %s at %p mg per g of protein', (foodGroup, aminoAcid, factor) => {
    const food = applyEstimates(buildSnapshot({ protein_g: 2 }, { foodGroup }));

    expect(food.per100g[aminoAcid]).toBe(2 * factor);
    expect(food.estimates[aminoAcid]).toEqual({ factor, isUpperBound: false });
  });

  it('keeps a known amino acid', () => {
    const food = applyEstimates(buildSnapshot({ protein_g: 2, phe_mg: 76 }));

    expect(food.per100g.phe_mg).toBe(76);
    expect(food.estimates).not.toHaveProperty('phe_mg');
  });

  it('estimates leucine but not phenylalanine for a food with aspartame', () => {
    const food = applyEstimates(buildSnapshot({ protein_g: 1 }, { hasAspartame: true }));

    expect(food.per100g).toMatchObject({ phe_mg: null, leu_mg: 92 });
  });

  it('estimates no phenylalanine for a food whose sweetener is not named', () => {
    const food = buildSnapshot({ protein_g: 0 }, { name: 'Cola, with artificial sweeteners' });

    expect(applyEstimates(food).per100g.phe_mg).toBeNull();
  });

  it.each([
    ['medical formula', buildSnapshot({ protein_g: 0, protein_equivalent_g: 20 })],
    ['a food with unknown protein', buildSnapshot({ kcal: 40 })],
    ['an own recipe', buildSnapshot({ protein_g: 2 }, { origin: 'customRecipe' })],
  ])('estimates nothing for %s', (_, food) => {
    expect(applyEstimates(food)).toEqual(food);
  });

  it('estimates a "0 g" label from 0.5 g a serving, as an upper bound', () => {
    const label = buildCustomFood({ protein_g: 0 }, { labelBasis: 'perServing', servingG: 30 });
    const food = applyEstimates(createCustomFoodSnapshot('gummies', label));

    const entry = createPortionContent(food, buildGramPortion(30));

    expect(entry.nutrients.phe_mg).toBe(25);
    expect(entry.estimates.phe_mg.isUpperBound).toBe(true);
  });

  it.each([
    'Beverages, water, tap, drinking',
    'Beverages, carbonated, cola, regular',
    'Oil, canola',
    'Sugars, granulated',
  ])('bounds the analyzed 0 of %p by the precision of its table', (name) => {
    const food = applyEstimates(buildSnapshot({ protein_g: 0 }, { name }));

    expect(food.per100g.phe_mg).toBe(0.25);
    expect(food.estimates.phe_mg.isUpperBound).toBe(true);
  });

  it.each([
    ['Beverages, OVALTINE, Classic Malt powder', 'usdaSrLegacy'],
    ['Cookies, gluten-free, lemon wafer', 'usdaSr28'],
    ['Water, flavored', 'usdaBranded'],
  ])('treats the 0 of %p in %s as a label value', (name, origin) => {
    const food = applyEstimates(buildSnapshot({ protein_g: 0 }, { name, origin }));

    expect(food.per100g.phe_mg).toBe(25);
  });

  it('estimates 0 g per 100 g from 0.5 g per 100 g, whatever the serving', () => {
    const label = buildCustomFood({ protein_g: 0 }, { labelBasis: 'per100', servingG: 330 });

    expect(applyEstimates(createCustomFoodSnapshot('juice', label)).per100g.phe_mg).toBe(25);
  });
});

describe('removeEstimates', () => {
  it('restores the unknown amounts', () => {
    const food = buildSnapshot({ protein_g: 2, leu_mg: 100 });

    expect(removeEstimates(applyEstimates(food))).toEqual(food);
  });

  it('keeps the estimates that a recipe inherits', () => {
    const estimates = { phe_mg: { factor: null, isUpperBound: false } };
    const recipe = { ...buildSnapshot({ phe_mg: 40 }, { origin: 'customRecipe' }), estimates };

    expect(removeEstimates(recipe)).toEqual(recipe);
  });
});

describe('listOfferedEstimates', () => {
  it('lists only the tracked amino acids that are unknown', () => {
    const food = buildSnapshot({ protein_g: 2, leu_mg: 100 });

    expect(listOfferedEstimates(food, ['protein_g', 'leu_mg', 'val_mg'])).toEqual(['val_mg']);
  });
});
