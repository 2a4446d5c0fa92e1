import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { SkeletonCard } from '../../components/SkeletonCard';
import { translate } from '../../i18n/translate';
import { useToday } from '../../services/diary/useToday';
import { useHasCompletedFirstPull } from '../../services/sync/useHasCompletedFirstPull';

type EmptyTimelineProps = { isFiltered: boolean; onClearFilters: () => void };

export function EmptyTimeline({ isFiltered, onClearFilters }: EmptyTimelineProps): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const hasCompletedFirstPull = useHasCompletedFirstPull();

  if (!hasCompletedFirstPull) return <SkeletonCard />;
  if (isFiltered) {
    return (
      <EmptyState
        icon="funnel-outline"
        tone="neutral"
        title={translate('timeline.filteredEmptyTitle')}
        action={{ label: translate('timeline.filteredEmptyAction'), onPress: onClearFilters }}
      />
    );
  }
  return (
    <EmptyState
      icon="time-outline"
      title={translate('timeline.emptyTitle')}
      message={translate('timeline.emptyMessage')}
      action={{
        label: translate('timeline.emptyAction'),
        icon: 'add',
        onPress: () => navigation.navigate('FoodSearch', { date: today }),
      }}
    />
  );
}
