import type { ActivityProvider, DeviceLink } from '../../../domain/activity/deviceLink.ts';
import { formatTimestamp } from '../../i18n/formatDate';
import { translate } from '../../i18n/translate';

export function formatProviderName(provider: ActivityProvider | null): string {
  return translate(provider ? `devices.providers.${provider}` : 'devices.otherProvider');
}

export function describeLastSync({ lastSyncAt }: DeviceLink): string {
  return lastSyncAt
    ? translate('devices.lastSync', { time: formatTimestamp(lastSyncAt) })
    : translate('devices.neverSynced');
}

/** Returns null when the last sync brought every metric. `advice` names the next step. */
export function describeMissingMetrics(
  { missingMetrics }: DeviceLink,
  advice: string,
): { title?: string; message: string } | null {
  const [first, second, third] = missingMetrics.map((metric) =>
    translate(`devices.metrics.${metric}`),
  );
  if (!first) return null;
  if (third) {
    const message = `${translate('devices.noData')} ${advice}`;
    return { title: translate('devices.noDataTitle'), message };
  }
  const metrics = second ? translate('devices.metricPair', { first, second }) : first;
  return { message: `${translate('devices.partial', { metrics })} ${advice}` };
}
