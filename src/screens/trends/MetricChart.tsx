import type { ReactElement } from 'react';
import type { DateRange, LocalDate } from '../../../domain/dates/dateTypes.ts';
import { listDates } from '../../../domain/dates/localDate.ts';
import {
  calculateDailyAverage,
  calculateWeeklyAverages,
  type DailyValue,
} from '../../../domain/trends/dailyValues.ts';
import { AppText } from '../../components/AppText';
import { DENSE_VALUE_COUNT } from '../../components/charts/chartLayout';
import { ChartLegend, type LegendItem } from '../../components/charts/ChartLegend';
import { DailyBarChart } from '../../components/charts/DailyBarChart';
import { DateLineChart, type LinePoint } from '../../components/charts/DateLineChart';
import { SICK_DAY_MARKER } from '../../components/charts/sickDayMarker';
import { Statistic } from '../../components/charts/Statistic';
import { formatDate, formatDateRange } from '../../i18n/formatDate';
import { joinDetails } from '../../i18n/joinDetails';
import { translate } from '../../i18n/translate';
import {
  createMetricAxis,
  formatMetricNumber,
  formatMetricValue,
  METRIC_STYLES,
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
        isSickDay && SICK_DAY_MARKER.label,
      ),
    };
  });
}

function listAverages({
  metric,
  range,
  values,
  sickDates,
}: MetricChartProps): Pick<LinePoint, 'date' | 'value'>[] {
  const axisValues = values.map(({ date, value }) => ({ date, value: toAxisValue(metric, value) }));
  return calculateWeeklyAverages(axisValues, range, sickDates);
}

export function MetricChart(props: MetricChartProps): ReactElement {
  const { metric, range, values, sickDates } = props;
  const points = listPoints(props);
  const tone = METRIC_STYLES[metric].tone;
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
  const averages = points.length > DENSE_VALUE_COUNT ? listAverages(props) : undefined;
  const legendItems: LegendItem[] = [];
  if (averages) legendItems.push({ shape: 'line', tone, label: translate('trends.weeklyAverage') });
  if (points.some(({ marker }) => marker)) legendItems.push(SICK_DAY_MARKER);

  return (
    <>
      {average && (
        <Statistic
          number={formatMetricNumber(metric, average.mean)}
          description={translate('trends.onAverage', { unit: translate(`trends.units.${metric}`) })}
        />
      )}
      {averages || metric === 'mood' || metric === 'restingHr' ? (
        <DateLineChart
          {...chartProps}
          points={points}
          averages={averages}
          tone={tone}
          yAxis={createMetricAxis(metric, numbers)}
        />
      ) : (
        <DailyBarChart
          {...chartProps}
          bars={points.map(({ marker, ...point }) => ({
            ...point,
            shape: 'dot',
            tone,
            markers: marker ? [marker] : [],
          }))}
        />
      )}
      <ChartLegend items={legendItems} />
      <AppText variant="caption">
        {average
          ? translate('trends.averageCoverage', { count: average.dayCount })
          : translate('trends.noAverage')}
        {'\n'}
        {spread}
      </AppText>
    </>
  );
}
