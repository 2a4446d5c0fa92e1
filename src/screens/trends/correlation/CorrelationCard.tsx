import { useState, type ReactElement } from 'react';
import type { ActivityMetric } from '../../../../domain/activity/dailyActivity.ts';
import type { DateRange } from '../../../../domain/dates/dateTypes.ts';
import { isBodyMeasurement } from '../../../../domain/labs/analytes.ts';
import type { LabSeries } from '../../../../domain/labs/labSeries.ts';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { SwitchRow } from '../../../components/SwitchRow';
import { translate } from '../../../i18n/translate';
import { listSeriesActions } from '../listSeriesActions';
import { TrendCard } from '../TrendCard';
import type { MetricValues } from '../useMetricValues';
import { AllHistoryResult } from './AllHistoryResult';
import { CorrelationResult } from './CorrelationResult';
import { formatOutcomeName } from './describeCorrelation';

type CorrelationCardProps = {
  range: DateRange;
  labSeriesList: readonly LabSeries[];
  /** Covers at least `range`. */
  metricValues: MetricValues;
};

const FACTORS = ['sleepMinutes', 'steps', 'restingHr'] as const;

export function CorrelationCard({
  range,
  labSeriesList,
  metricValues,
}: CorrelationCardProps): ReactElement {
  const [labSeriesKey, setLabSeriesKey] = useState<string | null>(null);
  const [factor, setFactor] = useState<ActivityMetric>('sleepMinutes');
  const [isAllHistory, setIsAllHistory] = useState(false);
  const labSeries = labSeriesList.find(({ key }) => key === labSeriesKey);
  const comparison = { labSeries, factor };
  // A growing child's weight and height would be associated with anything that drifts over time.
  const comparableSeriesList = labSeriesList.filter(({ analyte }) => !isBodyMeasurement(analyte));
  const actions = [
    {
      label: translate('trends.metrics.mood'),
      isSelected: !labSeries,
      onPress: () => setLabSeriesKey(null),
    },
    ...listSeriesActions(comparableSeriesList, labSeries, setLabSeriesKey),
  ];

  return (
    <TrendCard
      icon="analytics-outline"
      tone="violet"
      title={translate('trends.correlation.outcomeAndFactor', {
        outcome: formatOutcomeName(labSeries),
        factor: translate(`trends.metrics.${factor}`).toLowerCase(),
      })}
      menu={{ title: translate('trends.correlation.chooseOutcome'), actions }}
    >
      <SegmentedControl
        label={translate('trends.correlation.factorLabel')}
        options={FACTORS.map((value) => ({
          value,
          label: translate(`trends.correlation.factors.${value}`),
        }))}
        value={factor}
        onChange={setFactor}
      />
      {isAllHistory ? (
        <AllHistoryResult comparison={comparison} />
      ) : (
        <CorrelationResult comparison={comparison} metricValues={metricValues} range={range} />
      )}
      <SwitchRow
        title={translate('trends.correlation.allHistory')}
        subtitle={translate('trends.correlation.allHistoryHint')}
        isOn={isAllHistory}
        onChange={setIsAllHistory}
      />
    </TrendCard>
  );
}
