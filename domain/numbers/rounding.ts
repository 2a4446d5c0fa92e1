// Fewer than the 15 to 17 digits of a double, so that representation error is dropped first.
const SIGNIFICANT_DIGIT_COUNT = 13;

function scaleToDecimalPlaces(value: number, decimalPlaces: number): number {
  return Number((value * 10 ** decimalPlaces).toPrecision(SIGNIFICANT_DIGIT_COUNT));
}

/** Rounds half up as decimal arithmetic would: 0.7 × 3.5 gives 2.5, where binary gives 2.4. */
export function roundHalfUp(value: number, decimalPlaces: number): number {
  return Math.round(scaleToDecimalPlaces(value, decimalPlaces)) / 10 ** decimalPlaces;
}

export function roundDown(value: number, decimalPlaces: number): number {
  return Math.floor(scaleToDecimalPlaces(value, decimalPlaces)) / 10 ** decimalPlaces;
}
