const MARGIN = 2;

/** Returns the bounds of an axis that holds `values` and is wide enough for whole-number ticks. */
export function extendForIntegerTicks(values: readonly number[]): number[] {
  return [Math.min(...values) - MARGIN, Math.max(...values) + MARGIN];
}
