const GTIN_LENGTH = 14;
const SHORT_CODE_LENGTH = 8;

/** GS1 General Specifications 7.9.1: weights alternate between 3 and 1, and the sum ends in 0. */
function hasValidCheckDigit(gtin: string): boolean {
  const weightedSum = [...gtin].reduce(
    (sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 3 : 1),
    0,
  );
  return weightedSum % 10 === 0;
}

/** Restores the zeros that UPC-E suppresses. The seventh digit selects their position. */
function expandUpcE(upcE: string): string {
  const modeDigit = upcE.charAt(6);
  const checkDigit = upcE.charAt(7);
  if (modeDigit <= '2')
    return `${upcE.slice(0, 3)}${modeDigit}0000${upcE.slice(3, 6)}${checkDigit}`;
  if (modeDigit === '3') return `${upcE.slice(0, 4)}00000${upcE.slice(4, 6)}${checkDigit}`;
  if (modeDigit === '4') return `${upcE.slice(0, 5)}00000${upcE.slice(5, 6)}${checkDigit}`;
  return `${upcE.slice(0, 6)}0000${modeDigit}${checkDigit}`;
}

function listInterpretations(digits: string): string[] {
  if (digits.length > SHORT_CODE_LENGTH) return [digits];
  const shortCode = digits.padStart(SHORT_CODE_LENGTH, '0');
  // GS1 reserves EAN-8 prefix 0 for in-store use, and UPC-E number system 1 is rare.
  if (shortCode.startsWith('0')) return [expandUpcE(shortCode), shortCode];
  if (shortCode.startsWith('1')) return [shortCode, expandUpcE(shortCode)];
  return [shortCode];
}

/**
 * Returns every 14-digit GTIN that `input` can denote, most probable first: none for an invalid
 * code, and two for 8 digits that are valid as both EAN-8 and UPC-E. Accepts UPC-A, UPC-E, EAN-8,
 * EAN-13 and GTIN-14, with spaces or dashes, and with leading zeros lost.
 */
export function listBarcodeCandidates(input: string): string[] {
  const digits = input.replace(/[\s\u2010-\u2015-]/g, '');
  if (!/^\d{7,14}$/.test(digits) || Number(digits) === 0) return [];
  return listInterpretations(digits)
    .map((code) => code.padStart(GTIN_LENGTH, '0'))
    .filter(hasValidCheckDigit);
}

/** Returns the 14-digit GTIN to store for `input`, or null if it is not a valid barcode. */
export function normalizeBarcode(input: string): string | null {
  return listBarcodeCandidates(input)[0] ?? null;
}
