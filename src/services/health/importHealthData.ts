import {
  getImportRange,
  planActivityImport,
  type ActivityReadings,
} from '../../../domain/activity/activityImport.ts';
import type { DateRange } from '../../../domain/dates/dateTypes.ts';
import { toLocalDate } from '../../../domain/dates/localDate.ts';
import type { HealthReadResult, HealthSource } from '../../platform/health/HealthSource';
import type { Account } from '../session/account';
import { findPhoneLink, type LocalDeviceLink } from './healthStoreLink';

export type ImportOutcome = HealthReadResult['status'] | 'failed' | 'notLinked';

async function saveReadings(
  { records }: Account,
  link: LocalDeviceLink,
  input: { source: string; range: DateRange; readings: ActivityReadings },
): Promise<void> {
  const { changedActivities, missingMetrics } = planActivityImport({
    ...input,
    storedActivities: await records.listRecords(link.profileId, 'daily-activities', input.range),
  });
  const lastSyncAt = new Date().toISOString();
  await records.saveRecords(link.profileId, [
    ...changedActivities.map((fields) => ({ collection: 'daily-activities' as const, fields })),
    {
      collection: 'device-links',
      id: link.id,
      fields: { ...link, status: 'connected', lastSyncAt, missingMetrics },
    },
  ]);
}

/** Reads the health store into the profile that this phone is linked to. It needs no network. */
export async function importHealthData(
  account: Account,
  healthSource: HealthSource,
  options = { isBackground: false },
): Promise<ImportOutcome> {
  const link = await findPhoneLink(account);
  if (!link) return 'notLinked';

  const range = getImportRange(link, toLocalDate(new Date()));
  const result = await healthSource
    .readActivity(range, options)
    .catch(() => ({ status: 'failed' as const }));
  // Saving a link that was disconnected during the read would restore it.
  const currentLink = await findPhoneLink(account);
  if (currentLink?.id !== link.id) return 'notLinked';

  if (result.status === 'read') {
    const { readings } = result;
    await saveReadings(account, link, { source: healthSource.provider, range, readings });
  } else if (result.status !== 'deferred') {
    const status = result.status === 'denied' ? 'revoked' : 'error';
    if (status !== currentLink.status) {
      const fields = { ...currentLink, status } as const;
      await account.records.saveRecord(link.profileId, 'device-links', fields, link.id);
    }
  }
  return result.status;
}
