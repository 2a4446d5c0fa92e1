import { buildNutrients } from '../foods/testing/foodFactories.ts';
import { calculateFittingPortion } from './fittingPortion.ts';
import { buildDay, buildEntry, buildLimitSet } from './testing/diaryFactories.ts';

const limitSet = buildLimitSet({
  leu_mg: { min: null, max: 600 },
  val_mg: { min: null, max: 400 },
  ile_mg: { min: 300, max: null },
});

function calculateFit(foodAmounts, loggedAmounts, dayOverrides = {}) {
  const day = buildDay({ entries: [buildEntry(loggedAmounts)], limitSet, ...dayOverrides });
  return calculateFittingPortion(buildNutrients(foodAmounts), day, ['leu_mg', 'ile_mg', 'val_mg']);
}

describe('calculateFittingPortion', () => {
  it('rounds down the amount that the tightest maximum allows', () => {
    expect(calculateFit({ leu_mg: 100, val_mg: 150 }, { leu_mg: 400, val_mg: 300 })).toEqual({
      status: 'limited',
      grams: 66,
      nutrient: 'val_mg',
    });
  });

  it('gives 0 g once a maximum is passed', () => {
    expect(calculateFit({ leu_mg: 100, val_mg: 50 }, { leu_mg: 650, val_mg: 0 })).toEqual({
      status: 'limited',
      grams: 0,
      nutrient: 'leu_mg',
    });
  });

  it('does not restrict a food that contains none of the limited nutrients', () => {
    expect(calculateFit({ leu_mg: 0, val_mg: 0 }, { leu_mg: 650, val_mg: 0 })).toEqual({
      status: 'unrestricted',
    });
  });

  it('gives no amount when the food lacks a limited nutrient', () => {
    expect(calculateFit({ leu_mg: 100 }, { leu_mg: 0, val_mg: 0 })).toEqual({
      status: 'unknownForFood',
      nutrient: 'val_mg',
    });
  });

  it('gives no amount when the day is incomplete for a limited nutrient', () => {
    expect(calculateFit({ leu_mg: 100, val_mg: 50 }, { leu_mg: 10 })).toEqual({
      status: 'unknownForDay',
      nutrient: 'val_mg',
    });
  });

  it.each([
    [{ dayStatus: 'sick' }, 'dayNotAssessed'],
    [{ limitSet: null }, 'noMaximum'],
  ])('gives no amount on a day with %j', (dayOverrides, status) => {
    expect(
      calculateFit({ leu_mg: 100, val_mg: 50 }, { leu_mg: 0, val_mg: 0 }, dayOverrides),
    ).toEqual({ status });
  });

  it.each([
    ['foodOnly', { status: 'unrestricted' }],
    ['foodPlusFormula', { status: 'limited', grams: 25, nutrient: 'protein_g' }],
  ])('applies the %s protein basis to formula', (proteinBasis, expectedPortion) => {
    const day = buildDay({
      limitSet: buildLimitSet({ protein_g: { min: null, max: 10 } }, { proteinBasis }),
    });
    const formula = buildNutrients({ protein_g: 0, protein_equivalent_g: 40 });

    expect(calculateFittingPortion(formula, day, ['protein_g'])).toEqual(expectedPortion);
  });
});
