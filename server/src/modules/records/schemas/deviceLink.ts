import { z } from 'zod';
import { ACTIVITY_METRICS } from '../../../../../domain/activity/dailyActivity.ts';
import {
  ACTIVITY_PROVIDERS,
  DEVICE_LINK_KINDS,
  DEVICE_LINK_STATUSES,
  type DeviceLink,
} from '../../../../../domain/activity/deviceLink.ts';
import { instantSchema } from '../../../http/fieldSchemas.ts';

export const deviceLinkSchema = z.object({
  kind: z.enum(DEVICE_LINK_KINDS),
  status: z.enum(DEVICE_LINK_STATUSES),
  lastSyncAt: instantSchema.nullable().default(null),
  provider: z.enum(ACTIVITY_PROVIDERS).nullable().default(null),
  missingMetrics: z.array(z.enum(ACTIVITY_METRICS)).max(ACTIVITY_METRICS.length).default([]),
}) satisfies z.ZodType<DeviceLink>;
