import type { ReactElement } from 'react';
import type { DeviceLink } from '../../../domain/activity/deviceLink.ts';
import { Banner } from '../../components/Banner';
import { translate } from '../../i18n/translate';
import type { HealthAvailability } from '../../platform/health/HealthSource';
import { usePlatformServices } from '../../platform/PlatformServices';
import { describeMissingMetrics, formatProviderName } from './describeLink';

type HealthStoreNoticeProps = { availability: HealthAvailability; link: DeviceLink | null };

/** Explains why this phone's health store delivers nothing, or only some metrics. */
export function HealthStoreNotice({
  availability,
  link,
}: HealthStoreNoticeProps): ReactElement | null {
  const { healthSource } = usePlatformServices();
  const provider = formatProviderName(healthSource.provider);
  const onPress = healthSource.openSettings;

  if (availability === 'unavailable') {
    return <Banner tone="neutral" message={translate('devices.phone.unavailable', { provider })} />;
  }
  if (availability === 'updateRequired') {
    return (
      <Banner
        message={translate('devices.phone.updateRequired', { provider })}
        action={{ label: translate('devices.phone.update', { provider }), onPress }}
      />
    );
  }
  if (!link) return null;
  if (link.status === 'error') {
    return <Banner tone="error" message={translate('devices.phone.error')} />;
  }

  const permissionSteps = translate(`devices.phone.permissionSteps.${healthSource.provider}`);
  const action = { label: translate('devices.phone.openSettings', { provider }), onPress };
  if (link.status === 'revoked') {
    return (
      <Banner
        tone="error"
        title={translate('devices.phone.deniedTitle')}
        message={`${translate('devices.phone.denied')} ${permissionSteps}`}
        action={action}
      />
    );
  }
  const missingMetricsNotice = describeMissingMetrics(link, permissionSteps);
  return missingMetricsNotice && <Banner {...missingMetricsNotice} action={action} />;
}
