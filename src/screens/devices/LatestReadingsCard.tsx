import type { ReactElement } from 'react';
import { FIRST_IMPORT_DAY_COUNT } from '../../../domain/activity/activityImport.ts';
import {
  getMetricValues,
  selectDailyMetrics,
} from '../../../domain/activity/selectDailyMetrics.ts';
import { addDays } from '../../../domain/dates/localDate.ts';
import { EmptyState } from '../../components/EmptyState';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { formatRelativeDate } from '../../i18n/formatDate';
import { joinDetails } from '../../i18n/joinDetails';
import { translate } from '../../i18n/translate';
import { useRecords } from '../../services/data/useRecords';
import { useToday } from '../../services/diary/useToday';
import { QueryView } from '../shared/QueryView';
import { formatMetricValue, METRIC_STYLES } from '../trends/trendMetrics';

const METRICS = ['sleepMinutes', 'restingHr', 'steps'] as const;

export function LatestReadingsCard(): ReactElement {
  const from = addDays(useToday(), -FIRST_IMPORT_DAY_COUNT);
  const query = useRecords('daily-activities', { from });

  return (
    <QueryView query={query}>
      {(activities) =>
        activities.length === 0 ? (
          <EmptyState
            icon="watch-outline"
            tone="teal"
            title={translate('devices.intro.title')}
            message={translate('devices.intro.message')}
          />
        ) : (
          <>
            <SectionLabel label={translate('devices.latest.title')} />
            <ListCard>
              {METRICS.map((metric) => {
                const latest = getMetricValues(selectDailyMetrics(activities), metric).at(-1);
                return (
                  <ListRow
                    key={metric}
                    {...METRIC_STYLES[metric]}
                    title={
                      latest
                        ? formatMetricValue(metric, latest.value)
                        : translate('devices.latest.noValue')
                    }
                    subtitle={joinDetails(
                      translate(`trends.metrics.${metric}`),
                      latest && formatRelativeDate(latest.date),
                    )}
                  />
                );
              })}
            </ListCard>
          </>
        )
      }
    </QueryView>
  );
}
