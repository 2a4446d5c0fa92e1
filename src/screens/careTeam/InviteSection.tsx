import type { ReactElement } from 'react';
import {
  isPresumedPatient,
  MAX_MEMBER_COUNT,
  type InviteRole,
} from '../../../domain/invites/invite.ts';
import { canHoldAccount, isAdult } from '../../../domain/profiles/age.ts';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { SkeletonCard } from '../../components/SkeletonCard';
import { translate } from '../../i18n/translate';
import { useToday } from '../../services/diary/useToday';
import { useCurrentUser } from '../../services/session/useCurrentUser';
import { useIsOnline } from '../../services/sync/useIsOnline';
import type { LocalProfile, Member } from '../../storage/recordTypes';
import { describeError, showErrorToast } from '../shared/describeError';
import { InviteCard } from './InviteCard';
import { useInvites } from './useInvites';

type InviteSectionProps = { profile: LocalProfile; members: Member[] };

export function InviteSection({ profile, members }: InviteSectionProps): ReactElement {
  const today = useToday();
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const { query, createInvite, revokeInvite } = useInvites(profile.id);
  const { name } = profile;

  if (!query.data && !isOnline) {
    return (
      <Banner
        icon="cloud-offline-outline"
        title={translate('sync.banner.offline')}
        message={translate('careTeam.invite.offline')}
      />
    );
  }
  if (query.isPending) return <SkeletonCard rowCount={2} />;
  if (!query.data) {
    return (
      <ErrorState
        title={translate('careTeam.invite.loadFailed')}
        message={describeError(query.error)}
        onRetry={() => query.refetch()}
      />
    );
  }

  const invites = query.data;
  const isFull = members.length >= MAX_MEMBER_COUNT;
  const isMinorOwner = !isAdult(user.birthDate, today);
  const needsGuardian = isMinorOwner && members.length === 1;
  const isPatientIncluded = [...members, ...invites].some(({ role }) => role === 'self');
  const canInvitePatient =
    canHoldAccount(profile.birthDate, today) &&
    !isPresumedPatient(user, profile) &&
    !isPatientIncluded;

  function inviteMember(role: InviteRole): Promise<void> {
    return createInvite(role).catch(showErrorToast);
  }

  const inviteButtons = (
    <>
      <Button
        variant={invites.length > 0 ? 'secondary' : 'primary'}
        isCompact
        icon="person-add-outline"
        label={translate(needsGuardian ? 'careTeam.guardian.action' : 'careTeam.invite.caregiver')}
        onPress={() => inviteMember('caregiver')}
      />
      {canInvitePatient && (
        <Button
          variant="link"
          label={translate('careTeam.invite.patient', { name })}
          onPress={() => inviteMember('self')}
        />
      )}
    </>
  );

  return (
    <>
      {isMinorOwner && <Banner message={translate('careTeam.guardian.message')} />}
      {invites.map((invite) => (
        <InviteCard
          key={invite.code}
          invite={invite}
          profileName={name}
          onRevoke={() => revokeInvite(invite.code).catch(showErrorToast)}
        />
      ))}
      {isFull && <Banner message={translate('careTeam.invite.full')} />}
      {!isFull && invites.length > 0 && inviteButtons}
      {!isFull && invites.length === 0 && (
        <EmptyState
          icon="people-outline"
          tone="blue"
          title={translate('careTeam.invite.headline')}
          message={translate('careTeam.invite.explanation', { name })}
        >
          {inviteButtons}
        </EmptyState>
      )}
    </>
  );
}
