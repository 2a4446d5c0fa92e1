import { findNutrientIssues } from './customFoodIssues.ts';
import { buildCustomFood } from './testing/foodFactories.ts';

describe('findNutrientIssues', () => {
  it.each([
    [{ kcal: 903 }, 'kcal', 'exceedsPureFat'],
    [{ protein_g: 101 }, 'protein_g', 'exceedsFoodWeight'],
    [{ protein_g: 0, protein_equivalent_g: 120 }, 'protein_equivalent_g', 'exceedsFoodWeight'],
    [{ phe_mg: 100_001 }, 'phe_mg', 'exceedsFoodWeight'],
    [{ protein_g: 1, phe_mg: 50, leu_mg: 9000 }, 'leu_mg', 'exceedsProtein'],
    [{ protein_g: 8, phe_mg: 0 }, 'phe_mg', 'zeroWithProtein'],
    [{ protein_g: 8, phe_mg: 0.4 }, 'phe_mg', 'tooLowForProtein'],
  ])('refuses %j by naming %s', (per100g, nutrient, code) => {
    expect(findNutrientIssues(buildCustomFood(per100g))).toEqual([{ nutrient, code }]);
  });

  it('refuses 0 phenylalanine in a food with aspartame', () => {
    const food = buildCustomFood({ protein_g: 0, phe_mg: 0 }, { hasAspartame: true });

    expect(findNutrientIssues(food)).toEqual([{ nutrient: 'phe_mg', code: 'zeroWithAspartame' }]);
  });

  it.each([
    ['unknown values', {}, {}],
    ['phenylalanine on a "0 g" label', { protein_g: 0, phe_mg: 12 }, {}],
    ['aspartame without protein', { protein_g: 0, phe_mg: 2000 }, { hasAspartame: true }],
    ['formula free of phenylalanine', { protein_g: 0, protein_equivalent_g: 60, phe_mg: 0 }, {}],
    [
      'formula with a trace of phenylalanine',
      { protein_g: 0, protein_equivalent_g: 40, phe_mg: 30 },
      {},
    ],
    ['a glycomacropeptide food entered as food', { protein_g: 20, phe_mg: 36 }, {}],
    ['oil with rounded label energy', { kcal: 929 }, { labelBasis: 'perServing', servingG: 14 }],
  ])('accepts %s', (_, per100g, fields) => {
    expect(findNutrientIssues(buildCustomFood(per100g, fields))).toEqual([]);
  });
});
