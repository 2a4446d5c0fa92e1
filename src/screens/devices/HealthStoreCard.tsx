import { useState, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { showToast } from '../../components/overlays/toastStore';
import { translate } from '../../i18n/translate';
import { usePlatformServices } from '../../platform/PlatformServices';
import { useCurrentProfile } from '../../services/data/useCurrentProfile';
import { useRecordWriter } from '../../services/data/useRecordWriter';
import { connectHealthStore } from '../../services/health/connectHealthStore';
import { importHealthData, type ImportOutcome } from '../../services/health/importHealthData';
import type { DeviceLinks } from '../../services/health/useDeviceLinks';
import { useHealthAvailability } from '../../services/health/useHealthAvailability';
import { useAccount } from '../../services/session/useAccount';
import { formatProviderName } from './describeLink';
import { DeviceCard } from './DeviceCard';
import { HealthStoreNotice } from './HealthStoreNotice';
import { LinkActions } from './LinkActions';
import { OwnershipSheet } from './OwnershipSheet';
import { RemoveDaysButton } from './RemoveDaysButton';

export function HealthStoreCard({ links }: { links: DeviceLinks }): ReactElement {
  const { phoneLink, otherPhoneLinks, otherLinkedProfileName: name } = links;
  const { healthSource } = usePlatformServices();
  const account = useAccount();
  const profile = useCurrentProfile();
  const { deleteRecord } = useRecordWriter();
  const availability = useHealthAvailability();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const provider = formatProviderName(healthSource.provider);
  const isAvailable = availability === 'available';
  const hasOtherPhone = otherPhoneLinks.some((link) => link.provider === healthSource.provider);

  // The card itself shows the other outcomes.
  function announceOutcome(outcome: ImportOutcome): void {
    if (outcome === 'read') showToast({ message: translate('devices.synced', { provider }) });
    if (outcome === 'deferred') showToast({ message: translate('devices.deferred') });
  }

  async function syncHealthStore(): Promise<void> {
    if (phoneLink?.status === 'revoked') await healthSource.requestPermission();
    announceOutcome(await importHealthData(account, healthSource));
  }

  return (
    <DeviceCard provider={healthSource.provider} link={phoneLink}>
      {availability && <HealthStoreNotice availability={availability} link={phoneLink} />}
      {name && (
        <AppText variant="secondary">
          {translate('devices.phone.linkedElsewhere', { name })}
        </AppText>
      )}
      {phoneLink && (
        <LinkActions
          link={phoneLink}
          onSync={isAvailable ? syncHealthStore : undefined}
          onDisconnect={() => deleteRecord('device-links', phoneLink.id)}
        />
      )}
      {!phoneLink && isAvailable && (
        <Button
          variant={hasOtherPhone ? 'secondary' : 'primary'}
          isCompact
          label={translate('devices.connect', { provider })}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {!phoneLink && !hasOtherPhone && <RemoveDaysButton source={healthSource.provider} />}
      {isSheetOpen && (
        <OwnershipSheet
          subject="phone"
          consequences={[
            ...(name ? [translate('devices.ownership.movesFromProfile', { name })] : []),
            ...(hasOtherPhone ? [translate('devices.ownership.replacesPhone', { provider })] : []),
          ]}
          onConnect={async () => {
            await connectHealthStore(account, healthSource, profile.id);
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </DeviceCard>
  );
}
