import type { DateRange, LocalDate } from '../../../../../domain/dates/dateTypes.ts';
import { roundHalfUp } from '../../../../../domain/numbers/rounding.ts';
import { isolateDirection } from '../text/direction.ts';

const LOCALE = 'en-US';

function createDateFormatter(options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat(LOCALE, { ...options, timeZone: 'UTC' });
}

const DATE_FORMATTERS = {
  full: createDateFormatter({ day: 'numeric', month: 'short', year: 'numeric' }),
  weekday: createDateFormatter({
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  }),
  dayMonth: createDateFormatter({ day: 'numeric', month: 'short' }),
  monthYear: createDateFormatter({ month: 'short', year: 'numeric' }),
};

const LIST_FORMATTER = new Intl.ListFormat(LOCALE);
const numberFormatters = new Map<string, Intl.NumberFormat>();

export function formatDate(date: LocalDate, style: keyof typeof DATE_FORMATTERS = 'full'): string {
  return DATE_FORMATTERS[style].format(Date.parse(date));
}

export function formatDateRange({ from, to }: DateRange): string {
  return from === to ? formatDate(from) : `${formatDate(from)} – ${formatDate(to)}`;
}

export function formatNumber(
  value: number,
  maximumFractionDigits = 1,
  minimumFractionDigits = 0,
): string {
  const key = `${minimumFractionDigits}-${maximumFractionDigits}`;
  const formatter =
    numberFormatters.get(key) ??
    new Intl.NumberFormat(LOCALE, { minimumFractionDigits, maximumFractionDigits });
  numberFormatters.set(key, formatter);
  return formatter.format(roundHalfUp(value, maximumFractionDigits));
}

/** `noun` is singular, and forms its plural with "s". */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatList(items: readonly string[]): string {
  return LIST_FORMATTER.format(items);
}

/** Leaves out the parts that are absent. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  const texts = parts.filter((part): part is string => Boolean(part));
  return (texts.length > 1 ? texts.map(isolateDirection) : texts).join(' · ');
}
