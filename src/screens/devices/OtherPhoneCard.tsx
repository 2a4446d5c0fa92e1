import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { translate } from '../../i18n/translate';
import { useRecordWriter } from '../../services/data/useRecordWriter';
import type { LocalDeviceLink } from '../../services/health/healthStoreLink';
import { useCurrentUser } from '../../services/session/useCurrentUser';
import { useMemberName } from '../shared/useMemberName';
import { DeviceCard } from './DeviceCard';
import { LinkActions } from './LinkActions';

/** Offers no "Sync now": this phone's health store can hold someone else's data. */
export function OtherPhoneCard({ link }: { link: LocalDeviceLink }): ReactElement {
  const user = useCurrentUser();
  const getMemberName = useMemberName();
  const { deleteRecord } = useRecordWriter();

  function describeOrigin(): string {
    if (link.status === 'revoked') return translate('devices.otherPhone.revoked');
    if (link.authorUserId === user.id) return translate('devices.otherPhone.connectedByYou');
    return translate('devices.otherPhone.connectedBy', { name: getMemberName(link.authorUserId) });
  }

  return (
    <DeviceCard provider={link.provider} link={link}>
      <AppText variant="secondary">{describeOrigin()}</AppText>
      <LinkActions link={link} onDisconnect={() => deleteRecord('device-links', link.id)} />
    </DeviceCard>
  );
}
