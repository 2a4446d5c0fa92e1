import { createPortionContent, createQuickAddContent } from './createEntry.ts';
import { convertToPer100g } from './nutrientAmounts.ts';
import {
  createCustomFoodSnapshot,
  createPartnerRecipeSnapshot,
  getEntrySnapshot,
} from './snapshots.ts';
import {
  buildCustomFood,
  buildGramPortion,
  buildNutrients,
  buildSnapshot,
} from './testing/foodFactories.ts';

describe('createPortionContent', () => {
  it('gives 50 kcal for 200 g of a label with 50 kcal per 200 g', () => {
    const food = buildSnapshot(convertToPer100g(buildNutrients({ kcal: 50 }), 200));

    expect(createPortionContent(food, buildGramPortion(200)).nutrients.kcal).toBe(50);
  });

  it('keeps the amount as typed beside the grams', () => {
    const portion = { amount: 1, unit: 'oz', servingLabel: null };

    expect(createPortionContent(buildSnapshot({ phe_mg: 1074 }), portion)).toMatchObject({
      amount: 1,
      unit: 'oz',
      grams: 28.35,
      nutrients: { phe_mg: 304.5 },
    });
  });

  it.each([0, 5000.1])('throws for %p g', (grams) => {
    expect(() => createPortionContent(buildSnapshot(), buildGramPortion(grams))).toThrow(
      `grams must be in (0, 5000], received ${grams}`,
    );
  });

  it('recomputes an edited amount from the values that the entry was logged with', () => {
    const food = createCustomFoodSnapshot('bread', buildCustomFood({ phe_mg: 15 }));
    const entry = createPortionContent(food, buildGramPortion(1));

    const editedEntry = createPortionContent(getEntrySnapshot(entry), buildGramPortion(200));

    expect(editedEntry.nutrients.phe_mg).toBe(30);
  });

  it('logs a partner recipe by servings, with no weight', () => {
    const perServing = buildNutrients({ phe_mg: 42 });
    const recipe = createPartnerRecipeSnapshot({ id: 'soup', title: 'Soup', perServing });
    const portion = { amount: 1.5, unit: 'serving', servingLabel: 'serving' };

    expect(createPortionContent(recipe, portion)).toMatchObject({
      kind: 'recipe',
      grams: null,
      nutrients: { phe_mg: 63 },
    });
  });
});

describe('createQuickAddContent', () => {
  const proteinQuickAdd = { foodName: '', nutrient: 'protein_g', estimatedAminoAcids: ['phe_mg'] };

  it('leaves every other nutrient unknown', () => {
    const content = createQuickAddContent({ foodName: 'Snack', nutrient: 'phe_mg', amount: 5 });

    expect(content.nutrients).toEqual(buildNutrients({ phe_mg: 5 }));
  });

  it('stores the factor of an estimate from protein', () => {
    const content = createQuickAddContent({ ...proteinQuickAdd, amount: 1.5 });

    expect(content.nutrients).toEqual(buildNutrients({ protein_g: 1.5, phe_mg: 75 }));
    expect(content.estimates).toEqual({ phe_mg: { factor: 50, isUpperBound: false } });
  });

  it('estimates 0 g of protein as an upper bound', () => {
    const content = createQuickAddContent({ ...proteinQuickAdd, amount: 0 });

    expect(content.nutrients.phe_mg).toBe(25);
    expect(content.estimates.phe_mg.isUpperBound).toBe(true);
  });
});
