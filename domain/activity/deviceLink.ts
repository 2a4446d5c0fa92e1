import type { Instant } from '../dates/dateTypes.ts';
import type { ActivityMetric } from './dailyActivity.ts';

export const DEVICE_LINK_KINDS = ['healthStore', 'vendor'] as const;
export const DEVICE_LINK_STATUSES = ['connected', 'revoked', 'error'] as const;

export const ACTIVITY_PROVIDERS = ['appleHealth', 'healthConnect', 'googleHealth'] as const;
export type ActivityProvider = (typeof ACTIVITY_PROVIDERS)[number];

export type DeviceLink = {
  kind: (typeof DEVICE_LINK_KINDS)[number];
  status: (typeof DEVICE_LINK_STATUSES)[number];
  lastSyncAt: Instant | null;
  provider: ActivityProvider | null;
  /** The metrics that the last sync was not permitted to read, or found no data for. */
  missingMetrics: ActivityMetric[];
};
