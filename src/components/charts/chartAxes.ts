import { scaleLinear } from 'd3-scale';
import type { DateRange } from '../../../domain/dates/dateTypes.ts';
import { addDays, countDaysBetween } from '../../../domain/dates/localDate.ts';
import { formatDate } from '../../i18n/formatDate';
import { formatNumber } from '../../i18n/formatNumber';

export type Axis = { domain: [number, number]; ticks: { value: number; label: string }[] };

const VALUE_TICK_COUNT = 3;
const TICK_DECIMAL_PLACES = 4;
const WEEK_DAY_COUNT = 7;
const YEAR_DAY_COUNT = 365;

/** Returns an axis with round bounds that holds all of `values`. Pass a 0 to start it at 0. */
export function createValueAxis(values: readonly number[]): Axis {
  const minimum = Math.min(...values);
  const maximum = Math.max(...values);
  const extent = minimum < maximum ? [minimum, maximum] : [Math.max(0, minimum - 1), maximum + 1];
  const scale = scaleLinear().domain(extent).nice(VALUE_TICK_COUNT);
  const [start = minimum, end = maximum] = scale.domain();
  return {
    domain: [start, end],
    ticks: scale
      .ticks(VALUE_TICK_COUNT)
      .map((value) => ({ value, label: formatNumber(value, TICK_DECIMAL_PLACES) })),
  };
}

function listTickIndexes(lastIndex: number): number[] {
  if (lastIndex + 1 === WEEK_DAY_COUNT) return [0, 2, 4, 6];
  // Three labels that include the year overlap on a narrow phone.
  return lastIndex < YEAR_DAY_COUNT ? [0, Math.floor(lastIndex / 2), lastIndex] : [0, lastIndex];
}

/** The axis value of a date is its day index in `range`; each day is one unit wide. */
export function createDateAxis(range: DateRange, paddingDays = 0.5): Axis {
  const lastIndex = countDaysBetween(range.from, range.to);
  const dateStyle = lastIndex < YEAR_DAY_COUNT ? 'dayMonth' : 'dayMonthYear';
  return {
    domain: [-paddingDays, lastIndex + paddingDays],
    ticks: [...new Set(listTickIndexes(lastIndex))].map((value) => ({
      value,
      label: formatDate(addDays(range.from, value), dateStyle),
    })),
  };
}
