import type { ReactElement } from 'react';
import type { DateRange } from '../../../../domain/dates/dateTypes.ts';
import { isDateInRange } from '../../../../domain/dates/localDate.ts';
import {
  assessCorrelation,
  pairByDate,
  MINIMUM_PAIR_COUNT,
  type DayPair,
} from '../../../../domain/trends/correlation.ts';
import { getDailyLabValues } from '../../../../domain/trends/dailyValues.ts';
import { AppText } from '../../../components/AppText';
import { createValueAxis } from '../../../components/charts/chartAxes';
import type { ChartReading } from '../../../components/charts/chartLayout';
import { ScatterChart } from '../../../components/charts/ScatterChart';
import { Column } from '../../../components/layout/Column';
import { ProgressBar } from '../../../components/ProgressBar';
import { formatDate } from '../../../i18n/formatDate';
import { formatLabValue } from '../../../i18n/formatLab';
import { joinDetails } from '../../../i18n/joinDetails';
import { translate } from '../../../i18n/translate';
import { formatMetricValue, MOOD_AXIS, toAxisValue } from '../trendMetrics';
import type { MetricValues } from '../useMetricValues';
import { describeCorrelation, formatOutcomeName, type Comparison } from './describeCorrelation';

type CorrelationResultProps = {
  comparison: Comparison;
  metricValues: MetricValues;
  /** Omit to pair every day of `metricValues`. */
  range?: DateRange;
};

function toReading({ date, x, y }: DayPair, { labSeries, factor }: Comparison): ChartReading {
  return {
    x: toAxisValue(factor, x),
    y,
    title: labSeries
      ? formatLabValue({ value: y, comparator: null, unit: labSeries.unit })
      : formatMetricValue('mood', y),
    detail: joinDetails(formatDate(date), formatMetricValue(factor, x)),
  };
}

export function CorrelationResult({
  comparison,
  metricValues,
  range,
}: CorrelationResultProps): ReactElement {
  const { labSeries, factor } = comparison;
  const outcomeValues = labSeries ? getDailyLabValues(labSeries) : metricValues.mood;
  const pairs = pairByDate(metricValues[factor], outcomeValues).filter(
    ({ date }) => !range || isDateInRange(date, range),
  );
  const correlation = assessCorrelation(pairs);
  const { headline, detail } = describeCorrelation(correlation, pairs.length, comparison);
  const xTitle = translate(`trends.axisNames.${factor}`);
  const yTitle = joinDetails(formatOutcomeName(labSeries), labSeries?.unit);

  return (
    <>
      <Column gap="xxs">
        <AppText variant="header">{headline}</AppText>
        <AppText variant="secondary">{detail}</AppText>
      </Column>
      {correlation.status === 'notEnoughData' ? (
        <ProgressBar fraction={pairs.length / MINIMUM_PAIR_COUNT} tone="violet" />
      ) : (
        <>
          <Column>
            <AppText variant="captionStrong" color="secondaryText">
              {yTitle}
            </AppText>
            <ScatterChart
              summary={translate('trends.correlation.chartSummary', {
                xTitle,
                yTitle,
                result: joinDetails(headline, detail),
              })}
              points={pairs.map((pair) => toReading(pair, comparison))}
              yAxis={labSeries ? createValueAxis(pairs.map(({ y }) => y)) : MOOD_AXIS}
              hasFittedLine={correlation.status === 'associated'}
            />
            <AppText variant="captionStrong" color="secondaryText" align="right">
              {xTitle}
            </AppText>
          </Column>
          <AppText variant="caption">{translate('trends.correlation.caveat')}</AppText>
        </>
      )}
    </>
  );
}
