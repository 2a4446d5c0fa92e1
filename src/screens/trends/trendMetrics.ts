import type { ActivityMetric } from '../../../domain/activity/dailyActivity.ts';
import { extendForIntegerTicks } from '../../../domain/trends/extendForIntegerTicks.ts';
import { MOOD_LEVELS } from '../../../domain/wellbeing/scales.ts';
import { createValueAxis, type Axis } from '../../components/charts/chartAxes';
import { formatMood } from '../../i18n/formatMood';
import { formatNumber } from '../../i18n/formatNumber';
import { translate } from '../../i18n/translate';

export type TrendMetric = ActivityMetric | 'mood';

const MINUTES_PER_HOUR = 60;

export const METRIC_STYLES = {
  mood: { icon: 'happy-outline', tone: 'teal' },
  sleepMinutes: { icon: 'moon-outline', tone: 'violet' },
  restingHr: { icon: 'heart-outline', tone: 'teal' },
  steps: { icon: 'footsteps-outline', tone: 'blue' },
} as const;

export const MOOD_AXIS: Axis = {
  domain: [0.7, 5],
  ticks: MOOD_LEVELS.map((value) => ({ value, label: formatMood(value) })),
};

/** Sleep is stored in minutes and plotted in hours. */
export function toAxisValue(metric: TrendMetric, value: number): number {
  return metric === 'sleepMinutes' ? value / MINUTES_PER_HOUR : value;
}

/** `values` are stored values. */
export function createMetricAxis(metric: TrendMetric, values: readonly number[]): Axis {
  if (metric === 'mood') return MOOD_AXIS;
  if (metric === 'restingHr') return createValueAxis(extendForIntegerTicks(values));
  return createValueAxis(values.map((value) => toAxisValue(metric, value)));
}

/** Returns the number without its unit. A duration, "9 h 40", includes its own. */
export function formatMetricNumber(metric: TrendMetric, value: number): string {
  if (metric !== 'sleepMinutes') return formatNumber(value, metric === 'mood' ? 1 : 0);

  const minuteCount = Math.round(value);
  return translate('trends.duration', {
    hours: Math.floor(minuteCount / MINUTES_PER_HOUR),
    minutes: String(minuteCount % MINUTES_PER_HOUR).padStart(2, '0'),
  });
}

/** Returns "9 h 40 min", "8,210 steps" or "4 of 5". */
export function formatMetricValue(metric: TrendMetric, value: number): string {
  return `${formatMetricNumber(metric, value)} ${translate(`trends.units.${metric}`)}`;
}
