import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Column } from '../../components/layout/Column';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { StackHeader } from '../../components/layout/StackHeader';
import { ListCardItem } from '../../components/ListCardItem';
import { SPACING } from '../../design/tokens';
import { translate } from '../../i18n/translate';
import { useProfiles } from '../../services/data/useProfiles';
import { useSyncStatus } from '../../services/sync/useSyncStatus';
import { useUnsentItems } from '../../services/sync/useUnsentItems';
import type { UnsentItem } from '../../storage/unsentItems';
import { QueryView } from '../shared/QueryView';
import { confirmDiscard } from './confirmDiscard';
import { LostProfileBanner } from './LostProfileBanner';
import { SyncSummary } from './SyncSummary';
import { UnsentItemRow } from './UnsentItemRow';

function listFailedFirst(items: UnsentItem[]): UnsentItem[] {
  return [...items.filter((item) => item.failure), ...items.filter((item) => !item.failure)];
}

export function SyncStatusScreen(): ReactElement {
  const status = useSyncStatus();
  const { profiles } = useProfiles();
  const unsentItems = useUnsentItems();

  async function discardItem(item: UnsentItem): Promise<void> {
    const isNewProfile =
      item.collection === 'profiles' &&
      profiles.some(({ id, version }) => id === item.id && version === 0);
    const message = isNewProfile ? translate('sync.status.discardProfileMessage') : undefined;
    if (await confirmDiscard(1, message)) await unsentItems.discardItem(item);
  }

  const listHeader = (
    <Column gap="sm" style={styles.header}>
      <SyncSummary status={status} />
      {status.lostProfiles.map((profile) => (
        <LostProfileBanner
          key={profile.id}
          profile={profile}
          onDismiss={() => unsentItems.dismissLostProfile(profile.id)}
        />
      ))}
    </Column>
  );

  return (
    <ScreenLayout
      isScrollable={false}
      header={<StackHeader title={translate('sync.status.title')} />}
      footer={
        <Button
          variant="secondary"
          icon="sync-outline"
          label={translate('sync.status.syncNow')}
          onPress={status.syncNow}
        />
      }
    >
      <QueryView query={unsentItems}>
        {(items) => (
          <FlashList
            data={listFailedFirst(items)}
            keyExtractor={({ profileId, collection, id }) => `${profileId}/${collection}/${id}`}
            ListHeaderComponent={listHeader}
            contentContainerStyle={styles.list}
            renderItem={({ item, index }) => (
              <ListCardItem isFirst={index === 0} isLast={index === items.length - 1}>
                <UnsentItemRow
                  item={item}
                  onRetry={() => unsentItems.retryItem(item)}
                  onDiscard={() => discardItem(item)}
                />
              </ListCardItem>
            )}
          />
        )}
      </QueryView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.sm },
  list: { paddingBottom: SPACING.xl },
});
