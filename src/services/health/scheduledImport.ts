import { ACTIVITY_METRICS } from '../../../domain/activity/dailyActivity.ts';
import type { DeviceLink } from '../../../domain/activity/deviceLink.ts';
import type { HealthSource } from '../../platform/health/HealthSource';
import type { DataClient } from '../session/sessionTypes';
import { findPhoneLink } from './healthStoreLink';
import { importHealthData } from './importHealthData';

const FOREGROUND_INTERVAL_MS = 3_600_000;
const BACKGROUND_INTERVAL_MS = 24 * 3_600_000;

function isImportDue(link: DeviceLink, isBackground: boolean): boolean {
  if (link.lastSyncAt === null || link.status !== 'connected') return true;
  // The user can be returning from the system's permission settings.
  if (!isBackground && link.missingMetrics.length === ACTIVITY_METRICS.length) return true;
  const elapsedMs = Math.abs(Date.now() - Date.parse(link.lastSyncAt));
  return elapsedMs >= (isBackground ? BACKGROUND_INTERVAL_MS : FOREGROUND_INTERVAL_MS);
}

/** Needs no mounted component, so that the background task can call it. */
export async function importHealthDataIfDue(
  client: DataClient,
  healthSource: HealthSource,
  options: { isBackground: boolean },
): Promise<void> {
  const account = await client.getAccount();
  const link = account && (await findPhoneLink(account));
  if (!link || !isImportDue(link, options.isBackground)) return;

  // The pull comes first, so that a link which another member removed is not restored.
  await account.sync.syncNow();
  await importHealthData(account, healthSource, options);
  await account.sync.syncNow();
}
