import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { LimitSet } from '../../../domain/profiles/limitSet.ts';
import { ListCardItem } from '../../components/ListCardItem';
import { usePressHandler } from '../../components/usePressHandler';
import { SPACING } from '../../design/tokens';
import { useToday } from '../../services/diary/useToday';
import { useSyncNow } from '../../services/sync/useSyncNow';
import { SyncBanner } from '../shared/SyncBanner';
import { TimelineRow } from './rows/TimelineRow';
import { TimelineDayHeading } from './TimelineDayHeading';
import { buildTimelineItems, type TimelineItem, type TimelineRecord } from './timelineItems';

type TimelineListProps = {
  entries: TimelineRecord[];
  limitSets: readonly LimitSet[];
  onEndReached: () => void;
};

function renderItem(
  item: TimelineItem,
  index: number,
  limitSets: readonly LimitSet[],
): ReactElement {
  if (item.type === 'day') return <TimelineDayHeading date={item.date} isFirst={index === 0} />;
  return (
    <ListCardItem isFirst={item.isFirst} isLast={item.isLast}>
      <TimelineRow entry={item.entry} limitSets={limitSets} />
    </ListCardItem>
  );
}

export function TimelineList({
  entries,
  limitSets,
  onEndReached,
}: TimelineListProps): ReactElement {
  const syncNow = useSyncNow();
  const refresh = usePressHandler(syncNow);
  const today = useToday();
  const items = useMemo(() => buildTimelineItems(entries), [entries]);

  return (
    <FlashList
      data={items}
      extraData={today}
      ListHeaderComponent={SyncBanner}
      renderItem={({ item, index }) => renderItem(item, index, limitSets)}
      keyExtractor={(item) => item.key}
      getItemType={(item) => (item.type === 'day' ? item.type : item.entry.collection)}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      refreshing={refresh.isRunning}
      onRefresh={refresh.handlePress}
      // By default a new first row is inserted above the viewport, where it is not seen.
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.xl },
});
