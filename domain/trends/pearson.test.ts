import { calculatePearsonR, calculateTwoSidedP, fitLine } from './pearson.ts';

function toPairs(xValues: number[], yValues: number[]) {
  return xValues.map((x, index) => ({ x, y: yValues[index] }));
}

const SHARED_X = [10, 8, 13, 9, 11, 14, 6, 4, 12, 7, 5];
const FOURTH_X = [8, 8, 8, 8, 8, 8, 8, 19, 8, 8, 8];
const ANSCOMBE_SETS = Object.entries({
  I: toPairs(SHARED_X, [8.04, 6.95, 7.58, 8.81, 8.33, 9.96, 7.24, 4.26, 10.84, 4.82, 5.68]),
  II: toPairs(SHARED_X, [9.14, 8.14, 8.74, 8.77, 9.26, 8.1, 6.13, 3.1, 9.13, 7.26, 4.74]),
  III: toPairs(SHARED_X, [7.46, 6.77, 12.74, 7.11, 7.81, 8.84, 6.08, 5.39, 8.15, 6.42, 5.73]),
  IV: toPairs(FOURTH_X, [6.58, 5.76, 7.71, 8.84, 8.47, 7.04, 5.25, 12.5, 5.56, 7.91, 6.89]),
});

describe('calculatePearsonR', () => {
  it.each(ANSCOMBE_SETS)("returns 0.816 ± 0.001 for Anscombe's set %s", (_name, pairs) => {
    expect(Math.abs(Number(calculatePearsonR(pairs)) - 0.816)).toBeLessThanOrEqual(0.001);
  });

  it('returns -1 for a descending line', () => {
    expect(calculatePearsonR(toPairs([1, 2, 3], [6, 4, 2]))).toBe(-1);
  });

  it('returns null for a constant series whose mean is not representable', () => {
    expect(calculatePearsonR(toPairs([1, 2, 3], [0.1, 0.1, 0.1]))).toBeNull();
  });
});

describe('fitLine', () => {
  it.each(ANSCOMBE_SETS)("returns y = 3 + 0.5x for Anscombe's set %s", (_name, pairs) => {
    expect(fitLine(pairs)).toEqual({ slope: expect.closeTo(0.5), intercept: expect.closeTo(3) });
  });
});

describe('calculateTwoSidedP', () => {
  it.each([
    [0.9969, 3, 0.05],
    [0.5324, 14, 0.05],
    [-0.514, 15, 0.05],
    [0.6614, 14, 0.01],
    [0.1946, 102, 0.05],
    [0.8164, 11, 0.0022],
    [0, 20, 1],
    [1, 15, 0],
  ])('for r = %d with %d pairs returns %d', (r, pairCount, expectedP) => {
    expect(calculateTwoSidedP(r, pairCount)).toBeCloseTo(expectedP, 3);
  });
});
