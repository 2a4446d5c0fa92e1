import type { DateRange, Instant, LocalDate, LocalTime } from '../../domain/dates/dateTypes.ts';
import { addDays, toLocalDate, toLocalTime } from '../../domain/dates/localDate.ts';
import { translate } from './translate';

// Values are formatted as UTC wall-clock readings, so a time zone change cannot shift them.
function createFormatter(options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat(undefined, { ...options, timeZone: 'UTC' });
}

const DATE_FORMATTERS = {
  dayMonth: createFormatter({ day: 'numeric', month: 'short' }),
  dayMonthYear: createFormatter({ day: 'numeric', month: 'short', year: 'numeric' }),
  weekdayDayMonth: createFormatter({ weekday: 'long', day: 'numeric', month: 'long' }),
  shortWeekdayDayMonth: createFormatter({ weekday: 'short', day: 'numeric', month: 'short' }),
  monthYear: createFormatter({ month: 'long', year: 'numeric' }),
  weekday: createFormatter({ weekday: 'long' }),
  shortWeekday: createFormatter({ weekday: 'short' }),
  narrowWeekday: createFormatter({ weekday: 'narrow' }),
};

const TIME_FORMATTER = createFormatter({ hour: 'numeric', minute: '2-digit' });

type DateStyle = keyof typeof DATE_FORMATTERS;

/** The default style names the year only when it is not the current one. */
export function formatDate(date: LocalDate, style?: DateStyle): string {
  const isCurrentYear = date.slice(0, 4) === toLocalDate(new Date()).slice(0, 4);
  const formatter = DATE_FORMATTERS[style ?? (isCurrentYear ? 'dayMonth' : 'dayMonthYear')];
  return formatter.format(Date.parse(`${date}T00:00:00Z`));
}

/** Returns "Today", "Yesterday" or the date. */
export function formatRelativeDate(date: LocalDate, style?: DateStyle): string {
  const today = toLocalDate(new Date());
  if (date === today) return translate('common.today');
  if (date === addDays(today, -1)) return translate('common.yesterday');
  return formatDate(date, style);
}

export function formatDateRange({ from, to }: DateRange): string {
  if (from === to) return formatDate(from);
  const isSameYear = from.slice(0, 4) === to.slice(0, 4);
  return `${formatDate(from, isSameYear ? 'dayMonth' : undefined)} – ${formatDate(to)}`;
}

export function formatLocalTime(time: LocalTime): string {
  return TIME_FORMATTER.format(Date.parse(`2000-01-01T${time}:00Z`));
}

export function formatTime(instant: Instant): string {
  return formatLocalTime(toLocalTime(new Date(instant)));
}

/** Returns the time alone for an instant on `impliedDate`, and the date and time otherwise. */
export function formatTimestamp(instant: Instant, impliedDate = toLocalDate(new Date())): string {
  const date = toLocalDate(new Date(instant));
  const time = formatTime(instant);
  return date === impliedDate ? time : `${formatDate(date)}, ${time}`;
}
