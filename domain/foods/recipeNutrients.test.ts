import { createPortionContent } from './createEntry.ts';
import { applyEstimates } from './estimates.ts';
import { createRecipeSnapshot } from './recipeNutrients.ts';
import { buildGramPortion, buildSnapshot } from './testing/foodFactories.ts';

function buildIngredient(grams, per100g, details) {
  return { ...buildSnapshot(per100g, details), grams };
}

function buildRecipeSnapshot(ingredients, fields = {}) {
  const recipe = { name: 'Stew', servingCount: 4, finalAmount: null, baseUnit: 'g', ...fields };
  return createRecipeSnapshot('stew', { ...recipe, ingredients });
}

describe('createRecipeSnapshot', () => {
  it('gives a quarter of the recipe for 150 g of 1,020 g raw that cooks down to 600 g', () => {
    const recipe = buildRecipeSnapshot(
      [buildIngredient(1000, { phe_mg: 40 }), buildIngredient(20, { phe_mg: 400 })],
      { finalAmount: 600 },
    );

    expect(createPortionContent(recipe, buildGramPortion(150)).nutrients.phe_mg).toBe(480 / 4);
  });

  it('divides the sum of the ingredients into servings when there is no cooked weight', () => {
    const recipe = buildRecipeSnapshot([buildIngredient(300, {}), buildIngredient(100, {})]);

    expect(recipe.foodDetails.servings).toEqual([{ label: 'serving', grams: 100 }]);
  });

  it('makes a nutrient unknown when one ingredient lacks it', () => {
    const recipe = buildRecipeSnapshot([
      buildIngredient(100, { protein_g: 2, phe_mg: 80 }),
      buildIngredient(100, { protein_g: 1 }),
    ]);

    expect(recipe.per100g).toMatchObject({ protein_g: 1.5, phe_mg: null });
  });

  it('keeps protein equivalent apart from intact protein in a batch of formula', () => {
    const batch = buildRecipeSnapshot(
      [
        buildIngredient(60, { protein_g: 0, protein_equivalent_g: 15 }),
        buildIngredient(30, { protein_g: 10 }),
      ],
      { finalAmount: 600, baseUnit: 'ml' },
    );

    expect(batch.per100g).toMatchObject({ protein_g: 0.5, protein_equivalent_g: 1.5 });
  });

  it('labels a nutrient as estimated when one ingredient is', () => {
    const recipe = buildRecipeSnapshot([
      buildIngredient(100, { phe_mg: 80 }),
      { ...applyEstimates(buildSnapshot({ protein_g: 1 })), grams: 100 },
    ]);

    expect(recipe.estimates).toEqual({ phe_mg: { factor: null, isUpperBound: false } });
  });

  it('contains aspartame when one ingredient does', () => {
    const recipe = buildRecipeSnapshot([
      buildIngredient(100, {}),
      buildIngredient(5, {}, { hasAspartame: true }),
    ]);

    expect(recipe.foodDetails.hasAspartame).toBe(true);
  });
});
