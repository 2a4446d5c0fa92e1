type NumberInput =
  | { status: 'valid'; value: number }
  | { status: 'empty' }
  /** A separator that reads as a decimal mark in one locale and groups thousands in another. */
  | { status: 'ambiguous'; asDecimal: number; asInteger: number }
  | { status: 'invalid' };

type ParseOptions = {
  /** The locale's decimal mark. With `,` the text `1.200` is ambiguous too. Defaults to `.`. */
  decimalSeparator?: string;
};

const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}([.,])\d{3}$/;
const GROUPED_PATTERN = /^([1-9]\d{0,2}([.,' ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
const FRACTION_PATTERN = /^(?:(\d+) )?(\d+) ?\/ ?(\d+)$/;
const VULGAR_FRACTION_PATTERN = /[¼-¾⅐-⅞]/;

function normalizeText(text: string): string {
  // NFKC expands "½" to "1⁄2"; the added space keeps "1½" from becoming "11⁄2".
  return text
    .replace(VULGAR_FRACTION_PATTERN, ' $&')
    .normalize('NFKC')
    .replace('⁄', '/')
    .replace(/\s+/g, ' ')
    .trim();
}

function parseUnambiguousNumber(text: string): number {
  if (DECIMAL_PATTERN.test(text)) return Number(text.replace(',', '.'));

  const [, groupedDigits, , decimalDigits = '0'] = GROUPED_PATTERN.exec(text) ?? [];
  if (groupedDigits) return Number(`${groupedDigits.replace(/\D/g, '')}.${decimalDigits}`);

  const [, wholePart = '0', numerator, denominator] = FRACTION_PATTERN.exec(text) ?? [];
  return Number(wholePart) + Number(numerator) / Number(denominator);
}

/** Parses a non-negative number as people type it: `1.51`, `1,51`, `1 200`, `1 1/2` or `½`. */
export function parseNumberInput(
  rawText: string,
  { decimalSeparator = '.' }: ParseOptions = {},
): NumberInput {
  const text = normalizeText(rawText);
  if (text === '') return { status: 'empty' };

  const value = parseUnambiguousNumber(text);
  if (!Number.isFinite(value)) return { status: 'invalid' };

  const separator = AMBIGUOUS_PATTERN.exec(text)?.[1];
  if (separator === ',' || (separator === '.' && decimalSeparator === ',')) {
    return { status: 'ambiguous', asDecimal: value, asInteger: Number(text.replace(/\D/, '')) };
  }
  return { status: 'valid', value };
}
