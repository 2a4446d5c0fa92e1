import type { ReactElement } from 'react';
import type { DateRange, LocalDate } from '../../../domain/dates/dateTypes.ts';
import { listDates } from '../../../domain/dates/localDate.ts';
import { calculateDailyAverage, type DailyValue } from '../../../domain/trends/dailyValues.ts';
import { AppText } from '../../components/AppText';
import { createValueAxis } from '../../components/charts/chartAxes';
import { ChartLegend } from '../../components/charts/ChartLegend';
import { DailyBarChart } from '../../components/charts/DailyBarChart';
import { DateLineChart, type LinePoint } from '../../components/charts/DateLineChart';
import { Statistic } from '../../components/charts/Statistic';
import { formatDate, formatDateRange } from '../../i18n/formatDate';
import { joinDetails } from '../../i18n/joinDetails';
import { translate } from '../../i18n/translate';
import {
  formatMetricNumber,
  formatMetricValue,
  MOOD_AXIS,
  SICK_DAY_MARKER,
  toAxisValue,
  type TrendMetric,
} from './trendMetrics';

type MetricChartProps = {
  metric: TrendMetric;
  /** Ends today. */
  range: DateRange;
  /** Not empty. */
  values: readonly DailyValue[];
  sickDates: ReadonlySet<LocalDate>;
};

const METRIC_TONES = {
  mood: 'teal',
  sleepMinutes: 'violet',
  restingHr: 'blue',
  steps: 'blue',
} as const;

function listPoints({ metric, range, values, sickDates }: MetricChartProps): LinePoint[] {
  const valuesByDate = new Map(values.map(({ date, value }) => [date, value]));
  return listDates(range).map((date) => {
    const value = valuesByDate.get(date);
    const isSickDay = sickDates.has(date);
    return {
      date,
      value: value === undefined ? null : toAxisValue(metric, value),
      marker: isSickDay && value !== undefined ? SICK_DAY_MARKER : undefined,
      title: value === undefined ? translate('trends.noData') : formatMetricValue(metric, value),
      detail: joinDetails(
        formatDate(date, 'shortWeekdayDayMonth'),
        isSickDay && translate('nutrition.dayStatuses.sick'),
      ),
    };
  });
}

export function MetricChart(props: MetricChartProps): ReactElement {
  const { metric, range, values, sickDates } = props;
  const points = listPoints(props);
  const tone = METRIC_TONES[metric];
  const numbers = values.map(({ value }) => value);
  const average = calculateDailyAverage(values, range.to, sickDates);
  const spread = translate('trends.valueSpread', {
    lowest: formatMetricValue(metric, Math.min(...numbers)),
    highest: formatMetricValue(metric, Math.max(...numbers)),
  });
  const chartName = translate('trends.chartOf', {
    name: translate(`trends.metrics.${metric}`),
    range: formatDateRange(range),
  });
  const chartProps = { summary: `${chartName} ${spread}`, range };

  return (
    <>
      {average && (
        <Statistic
          number={formatMetricNumber(metric, average.mean)}
          description={translate('trends.onAverage', { unit: translate(`trends.units.${metric}`) })}
        />
      )}
      {metric === 'mood' || metric === 'restingHr' ? (
        <DateLineChart
          {...chartProps}
          points={points}
          tone={tone}
          yAxis={metric === 'mood' ? MOOD_AXIS : createValueAxis(numbers)}
        />
      ) : (
        <DailyBarChart
          {...chartProps}
          bars={points.map(({ marker, ...point }) => ({
            ...point,
            tone,
            markers: marker ? [marker] : [],
          }))}
        />
      )}
      {points.some(({ marker }) => marker) && (
        <ChartLegend
          items={[{ ...SICK_DAY_MARKER, label: translate('nutrition.dayStatuses.sick') }]}
        />
      )}
      <AppText variant="secondary">
        {average
          ? translate('trends.averageCoverage', { count: average.dayCount })
          : translate('trends.noAverage')}{' '}
        {spread}
      </AppText>
    </>
  );
}
