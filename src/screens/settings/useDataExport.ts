import { unwrapResponse } from '../../api/unwrapResponse';
import { requestConfirmation } from '../../components/overlays/confirmationStore';
import { usePressHandler } from '../../components/usePressHandler';
import { translate } from '../../i18n/translate';
import { usePlatformServices } from '../../platform/PlatformServices';
import { useToday } from '../../services/diary/useToday';
import { useAccount } from '../../services/session/useAccount';
import { syncAndCountUnsentItems } from '../../services/sync/syncAndCountUnsentItems';
import { showErrorToast } from '../shared/describeError';

type DataExport = { startExport: () => void; isExporting: boolean };

function confirmIncompleteExport(): Promise<boolean> {
  return requestConfirmation({
    title: translate('settings.export.unsentTitle'),
    message: translate('settings.export.unsentMessage'),
    confirmLabel: translate('settings.export.unsentConfirm'),
  });
}

/** Downloads the profile's zip archive and opens the share sheet. Shows its own failure. */
export function useDataExport(profileId: string, profileName: string): DataExport {
  const account = useAccount();
  const today = useToday();
  const { sharing } = usePlatformServices();

  async function shareArchive(): Promise<void> {
    const unsentCount = await syncAndCountUnsentItems(account, profileId);
    if (unsentCount > 0 && !(await confirmIncompleteExport())) return;
    const archive = await unwrapResponse(
      account.api.GET('/profiles/{profileId}/export', {
        params: { path: { profileId } },
        parseAs: 'arrayBuffer',
      }),
    );
    await sharing.shareFile({
      name: `Plumtally ${profileName} ${today}.zip`,
      mimeType: 'application/zip',
      content: new Uint8Array(archive),
    });
  }

  const { handlePress, isRunning } = usePressHandler(() => shareArchive().catch(showErrorToast));
  return { startExport: handlePress, isExporting: isRunning };
}
