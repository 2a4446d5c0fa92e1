import { useState, type ReactElement } from 'react';
import { toLocalDate } from '../../../domain/dates/localDate.ts';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { ActionSheet } from '../../components/overlays/ActionSheet';
import { formatDate } from '../../i18n/formatDate';
import { formatRoleName } from '../../i18n/formatProfile';
import { translate } from '../../i18n/translate';
import { useCurrentUser } from '../../services/session/useCurrentUser';
import type { LocalProfile, Member } from '../../storage/recordTypes';
import { useMemberActions } from './useMemberActions';

type MemberRowProps = { profile: LocalProfile; member: Member };

export function MemberRow({ profile, member }: MemberRowProps): ReactElement {
  const user = useCurrentUser();
  const { transferOwnership, removeMember } = useMemberActions(profile);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { name, role } = member;
  const canManage = profile.role === 'owner' && role !== 'owner';
  const month = formatDate(toLocalDate(new Date(member.addedAt)), 'monthYear');

  return (
    <>
      <ListRow
        leading={<Avatar name={name} />}
        title={member.userId === user.id ? translate('careTeam.you', { name }) : name}
        subtitle={translate('careTeam.since', { month })}
        trailing={
          <Badge label={formatRoleName(role)} tone={role === 'owner' ? 'accent' : 'neutral'} />
        }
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
