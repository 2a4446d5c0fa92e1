import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { ListRow } from '../../components/ListRow';
import { SyncBadge } from '../../components/SyncBadge';
import { formatTimestamp } from '../../i18n/formatDate';
import { joinDetails } from '../../i18n/joinDetails';
import { translate } from '../../i18n/translate';
import { useProfileActions } from '../../services/data/useProfileActions';
import { useProfiles } from '../../services/data/useProfiles';
import { useSyncStatus } from '../../services/sync/useSyncStatus';
import { requestNavigation, type NavigationRequest } from '../../state/navigationRequestStore';
import type { UnsentItem } from '../../storage/unsentItems';
import { describeFailure, describeUnsentItem } from './describeUnsentItem';
import { getEditorRoute } from './getEditorRoute';

type UnsentItemRowProps = {
  item: UnsentItem;
  onRetry: () => Promise<void>;
  onDiscard: () => Promise<void>;
};

export function UnsentItemRow({ item, onRetry, onDiscard }: UnsentItemRowProps): ReactElement {
  const profile = useProfiles().profiles.find(({ id }) => id === item.profileId);
  const lostProfile = useSyncStatus().lostProfiles.find(({ id }) => id === item.profileId);
  const { selectProfile } = useProfileActions();
  const editorRoute = profile && getEditorRoute(item);

  async function openEditor(route: NavigationRequest): Promise<void> {
    requestNavigation(route);
    await selectProfile(item.profileId);
  }

  return (
    <Column>
      <ListRow
        title={describeUnsentItem(item)}
        subtitle={joinDetails((profile ?? lostProfile)?.name, formatTimestamp(item.queuedAt))}
        badges={<SyncBadge syncState={item.failure || lostProfile ? 'failed' : 'pending'} />}
      />
      {item.failure && !lostProfile && (
        <>
          <AppText variant="secondary" color="error">
            {describeFailure(item.failure)}
          </AppText>
          <Row gap="lg" wrap style={styles.actions}>
            {editorRoute && (
              <Button
                variant="link"
                label={translate('common.edit')}
                onPress={() => openEditor(editorRoute)}
                style={styles.firstAction}
              />
            )}
            <Button variant="link" label={translate('common.retry')} onPress={onRetry} />
            <Button
              variant="dangerLink"
              label={translate('sync.status.discard')}
              onPress={onDiscard}
            />
          </Row>
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  actions: { rowGap: 0 },
  firstAction: { justifyContent: 'flex-start' },
});
