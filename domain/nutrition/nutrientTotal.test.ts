import { buildNutrients } from '../foods/testing/foodFactories.ts';
import { buildEntry } from '../diary/testing/diaryFactories.ts';
import { isTotalUnknown, isTotalZero, sumNutrient } from './nutrientTotal.ts';

describe('sumNutrient', () => {
  it('adds amounts without floating-point error', () => {
    const entries = [buildEntry({ protein_g: 0.1 }), buildEntry({ protein_g: 0.2 })];

    expect(sumNutrient(entries, 'protein_g')).toMatchObject({
      knownAmount: 0.3,
      isIncomplete: false,
    });
  });

  it('flags the known sum as incomplete when an amount is unknown', () => {
    const total = sumNutrient([buildEntry({ phe_mg: 80 }), buildEntry({ phe_mg: null })], 'phe_mg');

    expect(total).toMatchObject({ knownAmount: 80, isIncomplete: true });
  });

  it('flags an estimate only on the estimated nutrient', () => {
    const estimates = { phe_mg: { factor: 50, isUpperBound: true } };
    const entries = [buildEntry({ protein_g: 0, phe_mg: 25 }, { estimates })];

    expect(sumNutrient(entries, 'phe_mg')).toMatchObject({
      hasEstimates: true,
      hasUpperBound: true,
    });
    expect(sumNutrient(entries, 'protein_g').hasEstimates).toBe(false);
  });

  it('is no upper bound when another estimate can be too low', () => {
    const entries = [true, false].map((isUpperBound) =>
      buildEntry({ phe_mg: 25 }, { estimates: { phe_mg: { factor: 50, isUpperBound } } }),
    );

    expect(sumNutrient(entries, 'phe_mg').hasUpperBound).toBe(false);
  });

  it('flags a positive amount that was rounded to 0', () => {
    const entry = buildEntry({ protein_g: 0 }, { per100g: buildNutrients({ protein_g: 0.3 }) });

    expect(sumNutrient([entry], 'protein_g')).toMatchObject({
      knownAmount: 0,
      hasTraceAmount: true,
    });
  });

  it.each([
    ['protein_g', 4],
    ['protein_equivalent_g', 20],
    ['total_protein_g', 24],
  ])(
    'totals %s as %d for 4 g of food protein and 20 g from formula',
    (nutrient, expectedAmount) => {
      const entries = [
        buildEntry({ protein_g: 4 }),
        buildEntry({ protein_g: 0, protein_equivalent_g: 20 }),
      ];

      expect(sumNutrient(entries, nutrient)).toMatchObject({
        knownAmount: expectedAmount,
        isIncomplete: false,
      });
    },
  );

  it('keeps the known part of total protein when protein equivalent is unknown', () => {
    const entries = [buildEntry({ protein_g: 3, protein_equivalent_g: null })];

    expect(sumNutrient(entries, 'total_protein_g')).toMatchObject({
      knownAmount: 3,
      isIncomplete: true,
    });
  });
});

describe.each([
  { amounts: [null], isUnknown: true, isZero: false },
  { amounts: [0], isUnknown: false, isZero: true },
  { amounts: [80, null], isUnknown: false, isZero: false },
])('the total of $amounts', ({ amounts, isUnknown, isZero }) => {
  const total = sumNutrient(
    amounts.map((amount) => buildEntry({ phe_mg: amount })),
    'phe_mg',
  );

  it(`gives isTotalUnknown ${isUnknown}`, () => {
    expect(isTotalUnknown(total)).toBe(isUnknown);
  });

  it(`gives isTotalZero ${isZero}`, () => {
    expect(isTotalZero(total)).toBe(isZero);
  });
});
