import { combineQueries, mapQuery, type LocalQuery } from '../data/localQuery';
import { useCurrentProfile } from '../data/useCurrentProfile';
import { useLocalSetting } from '../data/useLocalSetting';
import { useProfiles } from '../data/useProfiles';
import { useRecords } from '../data/useRecords';
import { PHONE_LINK_SETTING, type LocalDeviceLink, type PhoneLinkKey } from './healthStoreLink';

export type DeviceLinks = {
  /** The active profile's link to this phone's health store. */
  phoneLink: LocalDeviceLink | null;
  otherPhoneLinks: LocalDeviceLink[];
  vendorLink: LocalDeviceLink | null;
  /** Set when this phone's health store feeds a profile other than the active one. */
  otherLinkedProfileName: string | null;
};

export function useDeviceLinks(): LocalQuery<DeviceLinks> {
  const profile = useCurrentProfile();
  const { profiles } = useProfiles();
  const [key] = useLocalSetting<PhoneLinkKey | null>(PHONE_LINK_SETTING, null);
  const query = combineQueries({
    links: useRecords('device-links'),
    linkedProfileLinks: useRecords('device-links', { profileId: key?.profileId }),
  });

  return mapQuery(query, ({ links, linkedProfileLinks }) => {
    const isPhoneLink = ({ id }: LocalDeviceLink) => id === key?.linkId;
    const isLinkedElsewhere = key?.profileId !== profile.id && linkedProfileLinks.some(isPhoneLink);
    const linkedProfile = profiles.find(({ id }) => id === key?.profileId);
    return {
      phoneLink: links.find(isPhoneLink) ?? null,
      otherPhoneLinks: links.filter((link) => link.kind === 'healthStore' && !isPhoneLink(link)),
      vendorLink: links.find(({ provider }) => provider === 'googleHealth') ?? null,
      otherLinkedProfileName: isLinkedElsewhere ? (linkedProfile?.name ?? null) : null,
    };
  });
}
