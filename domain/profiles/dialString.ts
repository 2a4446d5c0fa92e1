/** Shorter digit runs are notes, such as a ward, unless the text holds nothing longer. */
const MIN_FULL_NUMBER_LENGTH = 7;

/** In "+44 (0)20 …" the 0 is dialed only without the country code. */
const TRUNK_PREFIX_PATTERN = /(\+[\d\s]+)\(0\)/;
/** "24/7", "24h", "24 hours" or "(8-5)". */
const OPENING_HOURS_PATTERN = /\b24\s*(?:\/7|h|hrs?|hours?)\b|\(\d{1,2}\s*-\s*\d{1,2}\)/gi;
/** A slash between two full numbers. In "030 / 1234567" it follows an area code. */
const ALTERNATIVE_PATTERN = /((?:\d[\s().-]*){7})\/(?=(?:[\s()+.-]*\d){7})/;
const NUMBER_PATTERN = /\+?[\s(]*\d[\d\s()./-]*\d/g;
/** Matches at the end of a number. The lookahead rejects a second phone number. */
const EXTENSION_PATTERN = /^[\s(,]*(?:ext(?:ension)?\.?|x|#|,)\s*(\d+)\b(?![\s.-]*\d)/i;

/**
 * Converts the first phone number in `phone` to what a dialer accepts, with a pause before an
 * extension. Returns null when the text holds no number.
 */
export function toDialString(phone: string): string | null {
  const text = phone
    .replace(TRUNK_PREFIX_PATTERN, '$1')
    .replace(OPENING_HOURS_PATTERN, ';')
    .replace(ALTERNATIVE_PATTERN, '$1;');
  const numbers = [...text.matchAll(NUMBER_PATTERN)].map((match) => ({
    digits: match[0].replace(/[^\d+]/g, ''),
    endIndex: match.index + match[0].length,
  }));
  const number =
    numbers.find(({ digits }) => digits.length >= MIN_FULL_NUMBER_LENGTH) ?? numbers[0];
  if (!number) return null;

  const extension = EXTENSION_PATTERN.exec(text.slice(number.endIndex))?.[1];
  return extension ? `${number.digits},${extension}` : number.digits;
}
