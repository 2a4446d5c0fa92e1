import { DEFAULT_PROFILE_UNITS } from '../profiles/profile.ts';
import { toDisplayAmount, toStoredAmount } from './exchanges.ts';

const units = { ...DEFAULT_PROFILE_UNITS, exchangeSizesMg: { phe_mg: 50 } };

describe('exchange conversion', () => {
  it('converts mg to exchanges of the size that the profile sets', () => {
    expect(toDisplayAmount(125, 'phe_mg', units)).toBe(2.5);
  });

  it('converts exchanges to mg', () => {
    expect(toStoredAmount(2.5, 'phe_mg', units)).toBe(125);
  });

  it.each(['leu_mg', 'protein_g'])(
    'leaves %s, which has no exchange size, unchanged',
    (nutrient) => {
      expect(toDisplayAmount(125, nutrient, units)).toBe(125);
      expect(toStoredAmount(125, nutrient, units)).toBe(125);
    },
  );
});
