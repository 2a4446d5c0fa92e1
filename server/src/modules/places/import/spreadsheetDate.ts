const MONTH_PREFIXES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const TIME_SUFFIX_PATTERN = /[T ]\d{1,2}:\d{2}.*$/;

// Every pattern has the groups year, month and day.
const UNAMBIGUOUS_PATTERNS = [
  /^(?<year>\d{4})[-/.](?<month>\d{1,2})[-/.](?<day>\d{1,2})$/,
  /^(?<day>\d{1,2})\.(?<month>\d{1,2})\.(?<year>\d{4})$/,
  /^(?<day>\d{1,2})[ -](?<month>[a-z]{3})[a-z]*[ -](?<year>\d{4})$/i,
  /^(?<month>[a-z]{3})[a-z]*\.? (?<day>\d{1,2}),? (?<year>\d{4})$/i,
];
const DAY_FIRST_PATTERN = /^(?<day>\d{1,2})[-/](?<month>\d{1,2})[-/](?<year>\d{4})$/;
const MONTH_FIRST_PATTERN = /^(?<month>\d{1,2})[-/](?<day>\d{1,2})[-/](?<year>\d{4})$/;

/** Returns each YYYY-MM-DD that a cell can mean: none, one, or two if it is ambiguous. */
type DateReader = (text: string) => string[];

function readDate(text: string, pattern: RegExp): string | undefined {
  const {
    year,
    month = '',
    day = '',
  } = pattern.exec(text.replace(TIME_SUFFIX_PATTERN, ''))?.groups ?? {};
  const monthNumber = Number(month) || MONTH_PREFIXES.indexOf(month.toLowerCase()) + 1;
  if (monthNumber < 1 || monthNumber > MONTH_PREFIXES.length) return undefined;
  return `${year}-${String(monthNumber).padStart(2, '0')}-${day.padStart(2, '0')}`;
}

/** "01/02/2026" is ambiguous unless only one order fits all of `columnTexts`, as with "25/02/2026". */
export function createDateReader(columnTexts: string[]): DateReader {
  const orderPatterns = [DAY_FIRST_PATTERN, MONTH_FIRST_PATTERN];
  const orderedTexts = columnTexts.filter((text) =>
    orderPatterns.some((pattern) => readDate(text, pattern)),
  );
  const fittingPatterns = orderPatterns.filter((pattern) =>
    orderedTexts.every((text) => readDate(text, pattern)),
  );
  const patterns = [
    ...UNAMBIGUOUS_PATTERNS,
    ...(fittingPatterns.length > 0 ? fittingPatterns : orderPatterns),
  ];
  return (text) => [...new Set(patterns.flatMap((pattern) => readDate(text, pattern) ?? []))];
}
