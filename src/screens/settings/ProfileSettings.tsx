import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { unwrapResponse } from '../../api/unwrapResponse';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { requestConfirmation } from '../../components/overlays/confirmationStore';
import { SectionLabel } from '../../components/SectionLabel';
import { usePressHandler } from '../../components/usePressHandler';
import { joinDetails } from '../../i18n/joinDetails';
import { translate } from '../../i18n/translate';
import { usePlatformServices } from '../../platform/PlatformServices';
import { useToday } from '../../services/diary/useToday';
import { useAccount } from '../../services/session/useAccount';
import { syncAndCountUnsentItems } from '../../services/sync/syncAndCountUnsentItems';
import type { LocalProfile } from '../../storage/recordTypes';
import { showErrorToast } from '../shared/describeError';

function confirmIncompleteExport(): Promise<boolean> {
  return requestConfirmation({
    title: translate('settings.export.unsentTitle'),
    message: translate('settings.export.unsentMessage'),
    confirmLabel: translate('settings.export.unsentConfirm'),
  });
}

export function ProfileSettings({ profile }: { profile: LocalProfile }): ReactElement {
  const navigation = useNavigation();
  const account = useAccount();
  const today = useToday();
  const { sharing } = usePlatformServices();
  const { id: profileId, name, units } = profile;

  async function shareExport(): Promise<void> {
    const unsentCount = await syncAndCountUnsentItems(account, profileId);
    if (unsentCount > 0 && !(await confirmIncompleteExport())) return;
    const archive = await unwrapResponse(
      account.api.GET('/profiles/{profileId}/export', {
        params: { path: { profileId } },
        parseAs: 'arrayBuffer',
      }),
    );
    await sharing.shareFile({
      name: `Plumtally ${name} ${today}.zip`,
      mimeType: 'application/zip',
      content: new Uint8Array(archive),
    });
  }

  const dataExport = usePressHandler(() => shareExport().catch(showErrorToast));

  return (
    <>
      <SectionLabel label={translate('settings.profileSection', { name })} />
      <ListCard>
        <ListRow
          icon="options-outline"
          title={translate('settings.units')}
          subtitle={joinDetails(units.weight, units.lab)}
          onPress={() => navigation.navigate('LimitsAndUnits')}
        />
        <ListRow
          icon="download-outline"
          tone="blue"
          title={translate('settings.export.title')}
          subtitle={translate(
            dataExport.isRunning ? 'settings.export.preparing' : 'settings.export.detail',
          )}
          onPress={dataExport.handlePress}
        />
        {profile.role === 'owner' && (
          <ListRow
            icon="trash-outline"
            tone="error"
            title={translate('settings.deleteProfile.title')}
            onPress={() => navigation.navigate('DeleteProfile', { profileId, name })}
          />
        )}
      </ListCard>
    </>
  );
}
