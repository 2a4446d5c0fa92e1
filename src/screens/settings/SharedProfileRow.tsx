import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ListRow } from '../../components/ListRow';
import { ActionSheet, type SheetAction } from '../../components/overlays/ActionSheet';
import { translate } from '../../i18n/translate';
import type { LocalProfile, Member } from '../../storage/recordTypes';
import { useMemberActions } from '../careTeam/useMemberActions';

type SharedProfileRowProps = { profile: LocalProfile; otherMembers: Member[] };

export function SharedProfileRow({ profile, otherMembers }: SharedProfileRowProps): ReactElement {
  const navigation = useNavigation();
  const { transferOwnership } = useMemberActions(profile);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { id: profileId, name } = profile;

  const transferActions = otherMembers.map((member): SheetAction => ({
    icon: 'key-outline',
    label: translate('settings.deleteAccount.transferTo', { name: member.name }),
    onPress: () => transferOwnership(member),
  }));
  const deleteAction: SheetAction = {
    icon: 'trash-outline',
    label: translate('settings.deleteAccount.deleteForEveryone'),
    isDestructive: true,
    onPress: () => navigation.navigate('DeleteProfile', { profileId, name }),
  };

  return (
    <>
      <ListRow
        avatarName={name}
        title={name}
        subtitle={translate('settings.deleteAccount.sharedProfileDetail')}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <ActionSheet
          title={name}
          actions={[...transferActions, deleteAction]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
