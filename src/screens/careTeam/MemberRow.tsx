import { useState, type ReactElement } from 'react';
import { toLocalDate } from '../../../domain/dates/localDate.ts';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { ActionSheet } from '../../components/overlays/ActionSheet';
import { useIsLargeTextLayout } from '../../components/useIsLargeTextLayout';
import { useIsNarrowLayout } from '../../components/useIsNarrowLayout';
import { formatDate } from '../../i18n/formatDate';
import { formatRoleName } from '../../i18n/formatProfile';
import { translate } from '../../i18n/translate';
import { useCurrentUser } from '../../services/session/useCurrentUser';
import type { LocalProfile, Member } from '../../storage/recordTypes';
import { RoleBadge } from '../shared/RoleBadge';
import { useMemberActions } from './useMemberActions';

type MemberRowProps = { profile: LocalProfile; member: Member };

export function MemberRow({ profile, member }: MemberRowProps): ReactElement {
  const user = useCurrentUser();
  const { transferOwnership, removeMember } = useMemberActions(profile);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { name, role } = member;
  const canManage = profile.role === 'owner' && role !== 'owner';
  const month = formatDate(toLocalDate(new Date(member.addedAt)), 'monthYear');
  const isNarrow = useIsNarrowLayout();
  const isLargeText = useIsLargeTextLayout();
  const roleBadge = <RoleBadge memberRole={role} />;
  const optionsButton = canManage && (
    <IconButton
      icon="ellipsis-horizontal"
      variant="plain"
      color="secondaryText"
      label={translate('careTeam.options', { name })}
      onPress={() => setIsMenuOpen(true)}
    />
  );

  return (
    <>
      <ListRow
        avatarName={name}
        title={member.userId === user.id ? translate('careTeam.you', { name }) : name}
        subtitle={translate('careTeam.since', { month })}
        badges={
          <>
            {isNarrow && roleBadge}
            {isLargeText && optionsButton}
          </>
        }
        trailing={!isNarrow && roleBadge}
        action={!isLargeText && optionsButton}
      />
      {isMenuOpen && (
        <ActionSheet
          title={name}
          subtitle={formatRoleName(role)}
          onClose={() => setIsMenuOpen(false)}
          actions={[
            {
              icon: 'key-outline',
              label: translate('careTeam.transfer.action'),
              onPress: () => transferOwnership(member),
            },
            {
              icon: 'person-remove-outline',
              label: translate('careTeam.remove.action'),
              isDestructive: true,
              onPress: () => removeMember(member),
            },
          ]}
        />
      )}
    </>
  );
}
