import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { StackHeader } from '../../components/layout/StackHeader';
import { SectionLabel } from '../../components/SectionLabel';
import { translate } from '../../i18n/translate';
import { useCurrentProfile } from '../../services/data/useCurrentProfile';
import { useDeviceLinks } from '../../services/health/useDeviceLinks';
import { useSyncNow } from '../../services/sync/useSyncNow';
import { QueryScreen } from '../shared/QueryScreen';
import { HealthStoreCard } from './HealthStoreCard';
import { LatestReadingsCard } from './LatestReadingsCard';
import { OtherPhoneCard } from './OtherPhoneCard';
import { VendorCard } from './VendorCard';

export function DevicesScreen(): ReactElement {
  const profile = useCurrentProfile();
  const linksQuery = useDeviceLinks();
  const syncNow = useSyncNow();
  const title = translate('devices.title');

  return (
    <QueryScreen title={title} query={linksQuery} needsCompleteProfile>
      {(links) => (
        <ScreenLayout
          header={<StackHeader title={title} subtitle={profile.name} />}
          onRefresh={syncNow}
        >
          <LatestReadingsCard />
          <SectionLabel label={translate('devices.sections.thisPhone')} />
          <HealthStoreCard links={links} />
          {links.otherPhoneLinks.length > 0 && (
            <SectionLabel label={translate('devices.sections.otherPhones')} />
          )}
          {links.otherPhoneLinks.map((link) => (
            <OtherPhoneCard key={link.id} link={link} />
          ))}
          <SectionLabel label={translate('devices.sections.accounts')} />
          <VendorCard link={links.vendorLink} />
          <AppText variant="caption">{translate('devices.note')}</AppText>
        </ScreenLayout>
      )}
    </QueryScreen>
  );
}
