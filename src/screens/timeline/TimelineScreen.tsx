import { useState, type ReactElement } from 'react';
import { getPrimaryNutrient } from '../../../domain/profiles/profile.ts';
import { AppText } from '../../components/AppText';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { StackHeader } from '../../components/layout/StackHeader';
import { formatNutrientName } from '../../i18n/formatNutrient';
import { translate } from '../../i18n/translate';
import { combineQueries } from '../../services/data/localQuery';
import { useCurrentProfile } from '../../services/data/useCurrentProfile';
import { useRecordPages } from '../../services/data/useRecordPages';
import { useRecords } from '../../services/data/useRecords';
import { QueryView } from '../shared/QueryView';
import { SyncBanner } from '../shared/SyncBanner';
import { EmptyTimeline } from './EmptyTimeline';
import { TimelineFilters } from './TimelineFilters';
import { TIMELINE_COLLECTIONS, type TimelineCollection } from './timelineItems';
import { TimelineList } from './TimelineList';

export function TimelineScreen(): ReactElement {
  const profile = useCurrentProfile();
  const [filters, setFilters] = useState<TimelineCollection[]>([]);
  const { loadMore, ...pages } = useRecordPages(
    filters.length > 0 ? filters : TIMELINE_COLLECTIONS,
  );
  const hasFoodRows = pages.data?.items.some(({ collection }) => collection === 'food-entries');
  const query = combineQueries({ pages, limitSets: useRecords('limit-sets') });

  return (
    <ScreenLayout
      header={<StackHeader title={translate('timeline.title')} subtitle={profile.name} />}
      isScrollable={false}
    >
      <TimelineFilters filters={filters} onChange={setFilters} />
      {hasFoodRows && profile.trackedNutrients.length > 1 && (
        <AppText variant="caption">
          {translate('timeline.foodAmounts', {
            nutrient: formatNutrientName(getPrimaryNutrient(profile)).toLowerCase(),
          })}
        </AppText>
      )}
      {!pages.data?.items.length && <SyncBanner />}
      <QueryView query={query}>
        {({ pages: { items }, limitSets }) =>
          items.length > 0 ? (
            <TimelineList
              key={filters.join()}
              entries={items}
              limitSets={limitSets}
              onEndReached={loadMore}
            />
          ) : (
            <EmptyTimeline isFiltered={filters.length > 0} onClearFilters={() => setFilters([])} />
          )
        }
      </QueryView>
    </ScreenLayout>
  );
}
