import type { ReactElement } from 'react';
import { MAX_MEMBER_COUNT } from '../../../domain/invites/invite.ts';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { StackHeader } from '../../components/layout/StackHeader';
import { ListCard } from '../../components/ListCard';
import { OfflineState } from '../../components/OfflineState';
import { SectionLabel } from '../../components/SectionLabel';
import { translate } from '../../i18n/translate';
import { useCurrentProfile } from '../../services/data/useCurrentProfile';
import { useMembers } from '../../services/data/useMembers';
import { useSyncNow } from '../../services/sync/useSyncNow';
import { InviteSection } from './InviteSection';
import { MemberRow } from './MemberRow';
import { useMemberActions } from './useMemberActions';

export function CareTeamScreen(): ReactElement {
  const profile = useCurrentProfile();
  const members = useMembers();
  const syncNow = useSyncNow();
  const { leaveProfile } = useMemberActions(profile);
  const isOwner = profile.role === 'owner';
  const header = <StackHeader title={translate('careTeam.title')} subtitle={profile.name} />;

  if (members.length === 0) {
    return (
      <ScreenLayout header={header}>
        <OfflineState message={translate('careTeam.notSynced')} onRetry={syncNow} />
      </ScreenLayout>
    );
  }

  return (
    <ScreenLayout header={header} onRefresh={syncNow}>
      {isOwner && <InviteSection profile={profile} members={members} />}
      <SectionLabel
        label={translate('careTeam.members')}
        detail={translate('careTeam.memberCount', {
          count: members.length,
          maxCount: MAX_MEMBER_COUNT,
        })}
      />
      <ListCard>
        {members.map((member) => (
          <MemberRow key={member.userId} profile={profile} member={member} />
        ))}
      </ListCard>
      <Banner message={translate(`careTeam.notes.${profile.role}`, { name: profile.name })} />
      {!isOwner && (
        <Button
          variant="dangerLink"
          label={translate('careTeam.leave.action')}
          onPress={leaveProfile}
        />
      )}
    </ScreenLayout>
  );
}
