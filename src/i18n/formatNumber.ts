import { roundHalfUp } from '../../domain/numbers/rounding.ts';

const formattersByDecimalPlaces = new Map<number, Intl.NumberFormat>();

export const DECIMAL_SEPARATOR = new Intl.NumberFormat().format(1.5).includes(',') ? ',' : '.';

/** Formats in the phone's locale, without trailing zeros. */
export function formatNumber(value: number, maximumDecimalPlaces = 1): string {
  const formatter =
    formattersByDecimalPlaces.get(maximumDecimalPlaces) ??
    new Intl.NumberFormat(undefined, { maximumFractionDigits: maximumDecimalPlaces });
  formattersByDecimalPlaces.set(maximumDecimalPlaces, formatter);
  return formatter.format(roundHalfUp(value, maximumDecimalPlaces));
}

/** Returns text for a number field, which `parseNumberInput` reads back as `value`. */
export function formatNumberInput(value: number | null): string {
  if (value === null) return '';
  const text = String(roundHalfUp(value, 6));
  // Three decimal places read as a thousands group in a decimal-comma locale; a fourth does not.
  const isAmbiguous = DECIMAL_SEPARATOR === ',' && /^[1-9]\d{0,2}\.\d{3}$/.test(text);
  return (isAmbiguous ? `${text}0` : text).replace('.', DECIMAL_SEPARATOR);
}
