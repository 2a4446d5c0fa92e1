import type { HealthSource } from '../../platform/health/HealthSource';
import type { Account } from '../session/account';
import { findPhoneLink, PHONE_LINK_SETTING, type PhoneLinkKey } from './healthStoreLink';
import { importHealthData, type ImportOutcome } from './importHealthData';

/**
 * Links this phone to `profileId` and imports its history. The new link replaces the phone's
 * previous one, and the profile's link to another phone with the same store, whose days it would
 * otherwise overwrite in turn.
 */
export async function connectHealthStore(
  account: Account,
  healthSource: HealthSource,
  profileId: string,
): Promise<ImportOutcome> {
  const { records } = account;
  const { provider } = healthSource;
  await healthSource.requestPermission();

  const phoneLink = await findPhoneLink(account);
  if (phoneLink) await records.deleteRecords(phoneLink.profileId, 'device-links', [phoneLink.id]);
  for (const link of await records.listRecords(profileId, 'device-links')) {
    if (link.provider === provider)
      await records.deleteRecords(profileId, 'device-links', [link.id]);
  }

  const linkId = await records.saveRecord(profileId, 'device-links', {
    kind: 'healthStore',
    provider,
    status: 'connected',
    lastSyncAt: null,
    missingMetrics: [],
  });
  await account.saveSetting(PHONE_LINK_SETTING, { profileId, linkId } satisfies PhoneLinkKey);
  return importHealthData(account, healthSource);
}
