import { calculateMean } from './dailyValues.ts';

export type Pair = { x: number; y: number };

function calculateMoments(pairs: readonly Pair[]) {
  const meanX = calculateMean(pairs.map(({ x }) => x)) ?? 0;
  const meanY = calculateMean(pairs.map(({ y }) => y)) ?? 0;
  const moments = { meanX, meanY, sumXx: 0, sumYy: 0, sumXy: 0 };
  for (const { x, y } of pairs) {
    moments.sumXx += (x - meanX) ** 2;
    moments.sumYy += (y - meanY) ** 2;
    moments.sumXy += (x - meanX) * (y - meanY);
  }
  return moments;
}

// Compares the values themselves: rounding can leave a constant series a variance above 0.
function isConstant(values: number[]): boolean {
  return new Set(values).size <= 1;
}

/** Returns null when either variable is constant, where r is undefined. */
export function calculatePearsonR(pairs: readonly Pair[]): number | null {
  if (isConstant(pairs.map(({ x }) => x)) || isConstant(pairs.map(({ y }) => y))) return null;
  const { sumXx, sumYy, sumXy } = calculateMoments(pairs);
  return Math.max(-1, Math.min(1, sumXy / Math.sqrt(sumXx * sumYy)));
}

/** Returns the least-squares line. `pairs` must have at least two distinct `x` values. */
export function fitLine(pairs: readonly Pair[]): { slope: number; intercept: number } {
  const { meanX, meanY, sumXx, sumXy } = calculateMoments(pairs);
  const slope = sumXy / sumXx;
  return { slope, intercept: meanY - slope * meanX };
}

/**
 * Returns the two-sided p of Student's t test for `r`, with `pairCount` of 3 or more. It sums the
 * finite series of the t distribution for integer degrees of freedom, in which sin θ equals |r|.
 */
export function calculateTwoSidedP(r: number, pairCount: number): number {
  const degreesOfFreedom = pairCount - 2;
  const isEven = degreesOfFreedom % 2 === 0;
  const sine = Math.abs(r);
  const cosineSquared = 1 - r ** 2;

  let sum = 0;
  let term = isEven ? 1 : Math.sqrt(cosineSquared);
  for (let power = isEven ? 0 : 1; power <= degreesOfFreedom - 2; power += 2) {
    sum += term;
    term *= (cosineSquared * (power + 1)) / (power + 2);
  }

  const centralProbability = isEven ? sine * sum : (2 / Math.PI) * (Math.asin(sine) + sine * sum);
  return Math.max(0, 1 - centralProbability);
}
