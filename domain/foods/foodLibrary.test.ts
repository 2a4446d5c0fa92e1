import { applyEstimates } from './estimates.ts';
import { createProfileFood, listLibraryFoods } from './foodLibrary.ts';
import { createCustomFoodSnapshot } from './snapshots.ts';
import {
  buildCustomFood,
  buildLibrary,
  buildPortionEntry,
  buildSnapshot,
} from './testing/foodFactories.ts';

const apple = buildSnapshot({ protein_g: 0.3 }, { name: 'Apple' });
const pear = buildSnapshot({}, { name: 'Pear' });
const bread = { ...buildCustomFood({ phe_mg: 15 }, { name: 'Bread' }), id: 'bread' };
const breadEntry = buildPortionEntry(createCustomFoodSnapshot(bread.id, bread));

describe('listLibraryFoods', () => {
  it('lists recent foods, then favorites, then own foods, each once', () => {
    const library = buildLibrary({
      recentEntries: [buildPortionEntry(pear), buildPortionEntry(pear)],
      preferences: [apple, pear].map((food) => ({ ...food, isFavorite: true, isCounted: true })),
      customFoods: [bread],
    });

    const names = listLibraryFoods(library).map(({ food }) => food.foodName);

    expect(names).toEqual(['Pear', 'Apple', 'Bread']);
  });

  it('gives a corrected custom food its new values', () => {
    const correctedBread = { ...bread, per100g: { ...bread.per100g, phe_mg: 30 } };
    const library = buildLibrary({ recentEntries: [breadEntry], customFoods: [correctedBread] });

    expect(listLibraryFoods(library)[0].food.per100g.phe_mg).toBe(30);
  });

  it('gives a recipe the new values of a corrected ingredient', () => {
    const oldBread = createCustomFoodSnapshot(bread.id, buildCustomFood({ phe_mg: 1 }));
    const recipe = { id: 'toast', name: 'Toast', servingCount: 1, finalAmount: null };
    const library = buildLibrary({
      customFoods: [bread],
      customRecipes: [{ ...recipe, ingredients: [{ ...oldBread, grams: 50 }] }],
    });

    expect(listLibraryFoods(library)[1].food.per100g.phe_mg).toBe(15);
  });

  it('leaves out a deleted custom food', () => {
    expect(listLibraryFoods(buildLibrary({ recentEntries: [breadEntry] }))).toEqual([]);
  });
});

describe('createProfileFood', () => {
  it('returns the portion of the newest entry', () => {
    const recentEntries = [buildPortionEntry(pear, 80), buildPortionEntry(pear, 120)];

    expect(createProfileFood(pear, buildLibrary({ recentEntries })).lastPortion.amount).toBe(80);
  });

  it('has no last portion after the food changes from g to ml', () => {
    const drink = createCustomFoodSnapshot(bread.id, { ...bread, baseUnit: 'ml' });
    const library = buildLibrary({ recentEntries: [breadEntry] });

    expect(createProfileFood(drink, library).lastPortion).toBeNull();
  });

  it.each([
    ['always', 15],
    ['perFood', null],
    ['unset', null],
  ])('with estimate policy %s gives phenylalanine %p', (estimatePolicy, expected) => {
    const library = buildLibrary({ profile: { trackedNutrients: ['phe_mg'], estimatePolicy } });

    expect(createProfileFood(apple, library).food.per100g.phe_mg).toBe(expected);
  });

  it('estimates a food whose last entry was estimated', () => {
    const library = buildLibrary({ recentEntries: [buildPortionEntry(applyEstimates(apple))] });

    expect(createProfileFood(apple, library).food.estimates).toHaveProperty('phe_mg');
  });
});
