import type { LocalRecord } from '../../storage/recordTypes';
import type { Account } from '../session/account';

/** The local setting that names the one link which this phone's health store feeds. */
export const PHONE_LINK_SETTING = 'healthStoreLink';

export type PhoneLinkKey = { profileId: string; linkId: string };

export type LocalDeviceLink = LocalRecord<'device-links'>;

/** Returns null if this phone has no link, or if a member has since removed it. */
export async function findPhoneLink(account: Account): Promise<LocalDeviceLink | null> {
  const key = account.state.getState().settings[PHONE_LINK_SETTING] as PhoneLinkKey | undefined;
  return key ? account.records.getRecord(key.profileId, 'device-links', key.linkId) : null;
}
