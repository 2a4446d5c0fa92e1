import { memo, type ReactElement } from 'react';
import type { DateRange } from '../../../domain/dates/dateTypes.ts';
import { getTrendRange } from '../../../domain/trends/trendPeriods.ts';
import { combineQueries } from '../../services/data/localQuery';
import { useDaySummaries } from '../../services/diary/useDaySummaries';
import { useLabSeries } from '../labs/useLabSeries';
import { useSickDates } from '../labs/useSickDates';
import { QueryView } from '../shared/QueryView';
import { CorrelationCard } from './correlation/CorrelationCard';
import { IntakeCard } from './intake/IntakeCard';
import { LabTrendCard } from './LabTrendCard';
import { MetricCards } from './MetricCards';
import { TrendsSkeleton } from './TrendsSkeleton';
import { useMetricValues } from './useMetricValues';

/** Memoized, so that a change of sync status does not redraw every chart. */
export const TrendCards = memo(function TrendCards({ range }: { range: DateRange }): ReactElement {
  // The longest period holds the others, so a switch needs no read and keeps the scroll position.
  const longestRange = getTrendRange('halfYear', range.to);
  const sickDates = useSickDates(longestRange);
  const query = combineQueries({
    days: useDaySummaries(longestRange),
    labSeriesList: useLabSeries(),
    metricValues: useMetricValues(longestRange),
  });

  return (
    <QueryView query={query} skeleton={<TrendsSkeleton />}>
      {({ days, labSeriesList, metricValues }) => (
        <>
          <IntakeCard range={range} days={days.filter(({ date }) => date >= range.from)} />
          <LabTrendCard range={range} seriesList={labSeriesList} sickDates={sickDates} />
          <CorrelationCard
            range={range}
            labSeriesList={labSeriesList}
            metricValues={metricValues}
          />
          <MetricCards range={range} metricValues={metricValues} sickDates={sickDates} />
        </>
      )}
    </QueryView>
  );
});
