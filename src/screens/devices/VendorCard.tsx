import { useState, type ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { showToast } from '../../components/overlays/toastStore';
import { translate } from '../../i18n/translate';
import type { LocalDeviceLink } from '../../services/health/healthStoreLink';
import { useVendorAccount } from '../../services/health/useVendorAccount';
import { useIsOnline } from '../../services/sync/useIsOnline';
import { showErrorToast } from '../shared/describeError';
import { formatProviderName } from './describeLink';
import { DeviceCard } from './DeviceCard';
import { LinkActions } from './LinkActions';
import { OwnershipSheet } from './OwnershipSheet';
import { RemoveDaysButton } from './RemoveDaysButton';
import { VendorNotice } from './VendorNotice';

export function VendorCard({ link }: { link: LocalDeviceLink | null }): ReactElement {
  const vendor = useVendorAccount();
  const isOnline = useIsOnline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const provider = formatProviderName('googleHealth');
  const isUnconfigured = vendor.isConfigured === false;
  const canConnect = isOnline && !isUnconfigured;
  const openSheet = () => setIsSheetOpen(true);

  async function connectVendor(): Promise<void> {
    const isConnected = await vendor.connectAccount();
    if (!isConnected) showToast({ message: translate('devices.vendor.canceled') });
  }

  async function syncVendor(): Promise<void> {
    if ((await vendor.importNow()) === 'connected') {
      showToast({ message: translate('devices.synced', { provider }) });
    }
  }

  return (
    <DeviceCard
      provider="googleHealth"
      link={link}
      description={isUnconfigured ? translate('devices.vendor.notConfigured') : undefined}
    >
      {!isOnline && (
        <Banner icon="cloud-offline-outline" message={translate('devices.vendor.offline')} />
      )}
      {link && <VendorNotice link={link} onReconnect={canConnect ? openSheet : undefined} />}
      {link && isOnline && (
        <LinkActions
          link={link}
          onSync={link.status === 'revoked' ? undefined : () => syncVendor().catch(showErrorToast)}
          onDisconnect={() => vendor.disconnectAccount().catch(showErrorToast)}
        />
      )}
      {!link && canConnect && (
        <Button
          variant="secondary"
          isCompact
          label={translate('devices.connect', { provider })}
          onPress={openSheet}
        />
      )}
      {!link && <RemoveDaysButton source="googleHealth" />}
      {isSheetOpen && (
        <OwnershipSheet
          subject="vendor"
          onConnect={connectVendor}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </DeviceCard>
  );
}
