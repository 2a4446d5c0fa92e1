import { calculateLimitFraction, calculateLimitStatus } from './limitStatus.ts';

describe('calculateLimitStatus', () => {
  it.each([
    [0, 300, null, 200],
    [187.3, 112.7, null, 12.7],
    [200, 100, null, null],
    [300, 0, null, null],
    [300.1, null, 0.1, null],
  ])(
    'at %d of 200 to 300 gives remaining %p, excess %p and shortfall %p',
    (amount, remainingAmount, excessAmount, shortfallAmount) => {
      expect(calculateLimitStatus(amount, { min: 200, max: 300 })).toEqual({
        remainingAmount,
        excessAmount,
        shortfallAmount,
      });
    },
  );

  it('reports no excess for a limit that has only a minimum', () => {
    expect(calculateLimitStatus(90, { min: 40, max: null })).toEqual({
      remainingAmount: null,
      excessAmount: null,
      shortfallAmount: null,
    });
  });
});

describe('calculateLimitFraction', () => {
  it.each([
    [150, { min: 100, max: 300 }, 0.5],
    [10, { min: 40, max: null }, 0.25],
    [450, { min: null, max: 300 }, 1],
  ])('gives %d of %j as %d', (amount, limit, expectedFraction) => {
    expect(calculateLimitFraction(amount, limit)).toBe(expectedFraction);
  });
});
