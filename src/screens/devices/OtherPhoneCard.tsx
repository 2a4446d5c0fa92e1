import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { translate } from '../../i18n/translate';
import { useRecordWriter } from '../../services/data/useRecordWriter';
import type { LocalDeviceLink } from '../../services/health/healthStoreLink';
import { useMemberName } from '../shared/useMemberName';
import { DeviceCard } from './DeviceCard';
import { LinkActions } from './LinkActions';

/** Offers no "Sync now": this phone's health store holds someone else's data. */
export function OtherPhoneCard({ link }: { link: LocalDeviceLink }): ReactElement {
  const getMemberName = useMemberName();
  const { deleteRecord } = useRecordWriter();

  return (
    <DeviceCard provider={link.provider} link={link}>
      <AppText variant="secondary">
        {link.status === 'revoked'
          ? translate('devices.otherPhone.revoked')
          : translate('devices.otherPhone.connectedBy', { name: getMemberName(link.authorUserId) })}
      </AppText>
      <LinkActions link={link} onDisconnect={() => deleteRecord('device-links', link.id)} />
    </DeviceCard>
  );
}
