import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Column } from '../../components/layout/Column';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { StackHeader } from '../../components/layout/StackHeader';
import { ListCardItem } from '../../components/ListCardItem';
import { requestConfirmation } from '../../components/overlays/confirmationStore';
import { SPACING } from '../../design/tokens';
import { translate } from '../../i18n/translate';
import { useProfiles } from '../../services/data/useProfiles';
import { useSyncStatus } from '../../services/sync/useSyncStatus';
import { useUnsentItems } from '../../services/sync/useUnsentItems';
import type { LostProfile } from '../../storage/accountSnapshot';
import type { UnsentItem } from '../../storage/unsentItems';
import { QueryView } from '../shared/QueryView';
import { SyncSummary } from './SyncSummary';
import { UnsentItemRow } from './UnsentItemRow';

function confirmDiscard(message: string): Promise<boolean> {
  return requestConfirmation({
    title: translate('sync.status.discardTitle'),
    message,
    confirmLabel: translate('sync.status.discard'),
    isDestructive: true,
  });
}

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
    const message = translate(
      isNewProfile ? 'sync.status.discardProfileMessage' : 'sync.status.discardMessage',
    );
    if (await confirmDiscard(message)) await unsentItems.discardItem(item);
  }

  async function dismissLostProfile({ id, unsentCount }: LostProfile): Promise<void> {
    const mayDismiss =
      unsentCount === 0 || (await confirmDiscard(translate('sync.status.discardMessage')));
    if (mayDismiss) await unsentItems.dismissLostProfile(id);
  }

  const listHeader = (
    <Column gap="sm" style={{ paddingBottom: SPACING.sm }}>
      <SyncSummary status={status} />
      {status.lostProfiles.map((lostProfile) => {
        const hasUnsentItems = lostProfile.unsentCount > 0;
        return (
          <Banner
            key={lostProfile.id}
            title={translate('sync.banner.lostProfile', { name: lostProfile.name })}
            message={translate(
              hasUnsentItems ? 'sync.status.lostProfileUnsent' : 'sync.status.lostProfileErased',
            )}
            action={{
              label: translate(hasUnsentItems ? 'sync.status.discard' : 'common.dismiss'),
              onPress: () => dismissLostProfile(lostProfile),
            }}
          />
        );
      })}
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
            contentContainerStyle={{ paddingBottom: SPACING.xl }}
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
