import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { toLocalDate } from '../../../domain/dates/localDate.ts';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { ActionSheet } from '../../components/overlays/ActionSheet';
import { formatDate } from '../../i18n/formatDate';
import { formatRoleName } from '../../i18n/formatProfile';
import { translate } from '../../i18n/translate';
import { useCurrentUser } from '../../services/session/useCurrentUser';
import type { LocalProfile, Member } from '../../storage/recordTypes';
import { RoleBadge } from '../shared/RoleBadge';
import { useMemberActions } from './useMemberActions';

type MemberRowProps = { profile: LocalProfile; member: Member };

const MIN_TRAILING_BADGE_WIDTH = 360;

export function MemberRow({ profile, member }: MemberRowProps): ReactElement {
  const user = useCurrentUser();
  const { transferOwnership, removeMember } = useMemberActions(profile);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { name, role } = member;
  const canManage = profile.role === 'owner' && role !== 'owner';
  const month = formatDate(toLocalDate(new Date(member.addedAt)), 'monthYear');
  const isNarrow = useWindowDimensions().width < MIN_TRAILING_BADGE_WIDTH;
  const roleBadge = <RoleBadge memberRole={role} />;

  return (
    <>
      <ListRow
        avatarName={name}
        title={member.userId === user.id ? translate('careTeam.you', { name }) : name}
        subtitle={translate('careTeam.since', { month })}
        badges={isNarrow && roleBadge}
        trailing={!isNarrow && roleBadge}
        action={
          canManage && (
            <IconButton
              icon="ellipsis-horizontal"
              variant="plain"
              color="secondaryText"
              label={translate('careTeam.options', { name })}
              onPress={() => setIsMenuOpen(true)}
            />
          )
        }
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
