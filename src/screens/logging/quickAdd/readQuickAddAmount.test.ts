import { DEFAULT_PROFILE_UNITS } from '../../../../domain/profiles/profile.ts';
import { readQuickAddAmount } from './readQuickAddAmount';

describe('readQuickAddAmount', () => {
  it('converts exchanges to mg', () => {
    const units = { ...DEFAULT_PROFILE_UNITS, exchangeSizesMg: { phe_mg: 50 } };

    expect(readQuickAddAmount('1,5', 'phe_mg', units)).toEqual({ value: 75 });
  });

  it('accepts 0 g of protein', () => {
    expect(readQuickAddAmount('0', 'protein_g', DEFAULT_PROFILE_UNITS)).toEqual({ value: 0 });
  });

  it.each([
    ['', 'phe_mg', 'Enter an amount'],
    ['0', 'phe_mg', 'Enter an amount above 0'],
    ['501', 'protein_g', 'Enter an amount up to 500 g'],
  ])('refuses %p of %s', (text, nutrient, error) => {
    expect(readQuickAddAmount(text, nutrient, DEFAULT_PROFILE_UNITS)).toEqual({
      value: null,
      error,
    });
  });
});
