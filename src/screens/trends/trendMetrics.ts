import type { ActivityMetric } from '../../../domain/activity/dailyActivity.ts';
import { MOOD_LEVELS } from '../../../domain/wellbeing/scales.ts';
import type { Axis } from '../../components/charts/chartAxes';
import type { MarkerStyle } from '../../components/charts/ChartMarker';
import { formatMood } from '../../i18n/formatMood';
import { formatNumber } from '../../i18n/formatNumber';
import { translate } from '../../i18n/translate';

export type TrendMetric = ActivityMetric | 'mood';

const MINUTES_PER_HOUR = 60;

export const SICK_DAY_MARKER: MarkerStyle = { shape: 'cross', tone: 'error' };

export const MOOD_AXIS: Axis = {
  domain: [0.7, 5],
  ticks: MOOD_LEVELS.map((value) => ({ value, label: formatMood(value) })),
};

/** Sleep is stored in minutes and displayed in hours. */
export function toAxisValue(metric: TrendMetric, value: number): number {
  return metric === 'sleepMinutes' ? value / MINUTES_PER_HOUR : value;
}

export function formatMetricNumber(metric: TrendMetric, value: number): string {
  const isFractional = metric === 'mood' || metric === 'sleepMinutes';
  return formatNumber(toAxisValue(metric, value), isFractional ? 1 : 0);
}

/** Returns "9.5 hours", "8,210 steps" or "4 of 5". */
export function formatMetricValue(metric: TrendMetric, value: number): string {
  return `${formatMetricNumber(metric, value)} ${translate(`trends.units.${metric}`)}`;
}
