import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { DateRange, LocalDate } from '../../../domain/dates/dateTypes.ts';
import { isDateInRange } from '../../../domain/dates/localDate.ts';
import { EmptyState } from '../../components/EmptyState';
import { translate } from '../../i18n/translate';
import { EmptyChart } from './EmptyChart';
import { MetricChart } from './MetricChart';
import { TrendCard } from './TrendCard';
import { METRIC_STYLES, type TrendMetric } from './trendMetrics';
import type { MetricValues } from './useMetricValues';

type MetricCardsProps = {
  range: DateRange;
  metricValues: MetricValues;
  sickDates: ReadonlySet<LocalDate>;
};

const ACTIVITY_CARD_METRICS = ['sleepMinutes', 'restingHr', 'steps'] as const;

/** The mood, sleep, resting heart rate and steps cards. */
export function MetricCards({ range, metricValues, sickDates }: MetricCardsProps): ReactElement {
  const navigation = useNavigation();
  const hasActivity = ACTIVITY_CARD_METRICS.some((metric) => metricValues[metric].length > 0);

  function renderCard(metric: TrendMetric): ReactElement {
    const values = metricValues[metric].filter(({ date }) => isDateInRange(date, range));
    const messageScope = metric === 'mood' ? 'trends.mood' : 'trends.activity';
    return (
      <TrendCard
        key={metric}
        {...METRIC_STYLES[metric]}
        title={translate(`trends.metrics.${metric}`)}
      >
        {values.length > 0 ? (
          <MetricChart metric={metric} range={range} values={values} sickDates={sickDates} />
        ) : (
          <EmptyChart
            message={translate(`${messageScope}.empty`)}
            actionLabel={translate(`${messageScope}.emptyAction`)}
            onPress={() =>
              metric === 'mood' ? navigation.navigate('MoodEditor') : navigation.navigate('Devices')
            }
          />
        )}
      </TrendCard>
    );
  }

  return (
    <>
      {renderCard('mood')}
      {hasActivity ? (
        ACTIVITY_CARD_METRICS.map(renderCard)
      ) : (
        <EmptyState
          icon="watch-outline"
          tone="teal"
          title={translate('trends.activity.title')}
          message={translate('trends.activity.emptyMessage')}
          action={{
            label: translate('trends.activity.emptyAction'),
            onPress: () => navigation.navigate('Devices'),
          }}
        />
      )}
    </>
  );
}
