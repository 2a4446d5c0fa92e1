import type { ReactElement } from 'react';
import type { DeviceLink } from '../../../domain/activity/deviceLink.ts';
import { Banner } from '../../components/Banner';
import { translate } from '../../i18n/translate';
import { describeMissingMetrics } from './describeLink';

type VendorNoticeProps = { link: DeviceLink; onReconnect?: () => void };

/** Explains why the vendor account delivers nothing, or only some metrics. */
export function VendorNotice({ link, onReconnect }: VendorNoticeProps): ReactElement | null {
  const action = onReconnect && { label: translate('devices.reconnect'), onPress: onReconnect };

  if (link.status === 'error') {
    return <Banner tone="error" message={translate('devices.vendor.error')} />;
  }
  if (link.status === 'revoked') {
    return (
      <Banner
        tone="error"
        title={translate('devices.vendor.revokedTitle')}
        message={translate('devices.vendor.revoked')}
        action={action}
      />
    );
  }
  const notice = describeMissingMetrics(link, translate('devices.vendor.permissionSteps'));
  return notice && <Banner {...notice} action={action} />;
}
