import type { ReactElement } from 'react';
import { ListCard } from '../../components/ListCard';
import { SectionLabel } from '../../components/SectionLabel';
import { translate } from '../../i18n/translate';
import { useProfiles } from '../../services/data/useProfiles';
import { useAccountState } from '../../services/session/useAccountState';
import { SharedProfileRow } from './SharedProfileRow';
import { SoleProfileRow } from './SoleProfileRow';

/** Shows what deleting the account does to each profile that it owns. */
export function OwnedProfiles(): ReactElement {
  const profileStates = useAccountState((state) => state.profileStates);
  const ownedProfiles = useProfiles()
    .profiles.filter(({ role }) => role === 'owner')
    .map((profile) => ({
      profile,
      otherMembers: profileStates[profile.id]?.members.filter(({ role }) => role !== 'owner') ?? [],
    }));
  const sharedProfiles = ownedProfiles.filter(({ otherMembers }) => otherMembers.length > 0);
  const soleProfiles = ownedProfiles.filter(({ otherMembers }) => otherMembers.length === 0);

  return (
    <>
      {sharedProfiles.length > 0 && (
        <>
          <SectionLabel label={translate('settings.deleteAccount.sharedProfiles')} />
          <ListCard>
            {sharedProfiles.map((shared) => (
              <SharedProfileRow key={shared.profile.id} {...shared} />
            ))}
          </ListCard>
        </>
      )}
      {soleProfiles.length > 0 && (
        <>
          <SectionLabel label={translate('settings.deleteAccount.soleProfiles')} />
          <ListCard>
            {soleProfiles.map(({ profile }) => (
              <SoleProfileRow key={profile.id} profile={profile} />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}
