import { createCustomFoodSnapshot } from './snapshots.ts';
import { buildCustomFood, buildLibrary, buildPortionEntry } from './testing/foodFactories.ts';

const bread = { ...buildCustomFood({ phe_mg: 15 }, { name: 'Bread' }), id: 'bread' };
const breadSnapshot = createCustomFoodSnapshot(bread.id, bread);
const correctedBread = { ...bread, per100g: { ...bread.per100g, phe_mg: 30 } };

describe('recent foods', () => {
  const recentEntries = [buildPortionEntry(breadSnapshot)];

  it('give a corrected custom food its new values', () => {
    const { recentFoodIndex } = buildLibrary({ recentEntries, customFoods: [correctedBread] });

    expect(recentFoodIndex.foods).toMatchObject([{ per100g: { phe_mg: 30 } }]);
  });

  it('leave out a deleted custom food', () => {
    expect(buildLibrary({ recentEntries }).recentFoodIndex.foods).toEqual([]);
  });
});

describe('saved foods', () => {
  const preferences = [{ ...breadSnapshot, isFavorite: true, isCounted: true }];

  it('give a corrected favorite its new values', () => {
    const { savedFoods } = buildLibrary({ preferences, customFoods: [correctedBread] });

    expect(savedFoods.index.foods).toMatchObject([{ per100g: { phe_mg: 30 } }]);
  });

  it('leave out a deleted favorite', () => {
    expect(buildLibrary({ preferences }).savedFoods.index.foods).toEqual([]);
  });

  it('give a recipe the new values of a corrected ingredient', () => {
    const recipe = { id: 'toast', name: 'Toast', servingCount: 1, finalAmount: null };

    const { savedFoods } = buildLibrary({
      customFoods: [correctedBread],
      customRecipes: [{ ...recipe, ingredients: [{ ...breadSnapshot, grams: 50 }] }],
    });

    expect(savedFoods.ownFoodsById.get('toast').per100g.phe_mg).toBe(30);
  });
});
