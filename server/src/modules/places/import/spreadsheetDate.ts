const MONTH_PREFIXES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const TIME_SUFFIX_PATTERN = /[T ]\d{1,2}:\d{2}.*$/;

/** Each pattern has the groups year, month and day. Two can match the same text. */
const DATE_PATTERNS = [
  /^(?<year>\d{4})[-/.](?<month>\d{1,2})[-/.](?<day>\d{1,2})$/,
  /^(?<day>\d{1,2})[-/.](?<month>\d{1,2})[-/.](?<year>\d{4})$/,
  /^(?<month>\d{1,2})[-/](?<day>\d{1,2})[-/](?<year>\d{4})$/,
  /^(?<day>\d{1,2})[ -](?<month>[a-z]{3})[a-z]*[ -](?<year>\d{4})$/i,
  /^(?<month>[a-z]{3})[a-z]*\.? (?<day>\d{1,2}),? (?<year>\d{4})$/i,
];

/** Returns each YYYY-MM-DD that `text` can mean: two for "01/02/2026", none for other text. */
export function listDateReadings(text: string): string[] {
  const dateText = text.replace(TIME_SUFFIX_PATTERN, '');
  const readings = DATE_PATTERNS.flatMap((pattern) => {
    const { year, month = '', day = '' } = pattern.exec(dateText)?.groups ?? {};
    const monthNumber = Number(month) || MONTH_PREFIXES.indexOf(month.toLowerCase()) + 1;
    if (monthNumber < 1 || monthNumber > MONTH_PREFIXES.length) return [];
    return `${year}-${String(monthNumber).padStart(2, '0')}-${day.padStart(2, '0')}`;
  });
  return [...new Set(readings)];
}
