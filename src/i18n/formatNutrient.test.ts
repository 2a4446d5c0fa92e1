import { DEFAULT_PROFILE_UNITS } from '../../domain/profiles/profile.ts';
import { formatNutrientAmount, formatNutrientTotal } from './formatNutrient';

const EXCHANGE_UNITS = { ...DEFAULT_PROFILE_UNITS, exchangeSizesMg: { phe_mg: 50 } };

describe('formatNutrientAmount', () => {
  it.each([
    [187.5, 'phe_mg', '187.5 mg'],
    [0, 'phe_mg', '0 mg'],
    [0.04, 'protein_g', '<0.1 g'],
    [20, 'protein_equivalent_g', '20 g PE'],
    [null, 'phe_mg', 'unknown'],
  ])('formats %p of %s as "%s"', (amount, nutrient, expectedText) => {
    expect(formatNutrientAmount(amount, nutrient, DEFAULT_PROFILE_UNITS)).toBe(expectedText);
  });

  it.each([
    [125, '2.5 exch. of 50 mg'],
    [2, '<0.1 exch. of 50 mg'],
  ])('formats %d mg in exchanges with their size', (amount, expectedText) => {
    expect(formatNutrientAmount(amount, 'phe_mg', EXCHANGE_UNITS)).toBe(expectedText);
  });
});

describe('formatNutrientTotal', () => {
  it.each([
    [{ knownAmount: 187 }, '187 mg'],
    [{ knownAmount: 187, isIncomplete: true }, 'at least 187 mg'],
    [{ knownAmount: 0, isIncomplete: true }, 'unknown'],
    [{ knownAmount: 80, hasEstimates: true }, '80 mg (est.)'],
    [{ knownAmount: 25, hasEstimates: true, hasUpperBound: true }, 'up to 25 mg (est.)'],
    [{ knownAmount: 0, hasTraceAmount: true, hasUpperBound: true }, '<0.1 mg'],
    [{ knownAmount: 0, hasTraceAmount: true }, '<0.1 mg'],
  ])('formats %j as "%s"', (total, expectedText) => {
    expect(formatNutrientTotal(total, 'phe_mg', DEFAULT_PROFILE_UNITS)).toBe(expectedText);
  });
});
