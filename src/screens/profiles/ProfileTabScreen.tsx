import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { PageHeader } from '../../components/layout/PageHeader';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SPACING } from '../../design/tokens';
import { translate } from '../../i18n/translate';
import { useCurrentProfile } from '../../services/data/useCurrentProfile';
import { useCurrentUser } from '../../services/session/useCurrentUser';
import { SyncBanner } from '../shared/SyncBanner';
import { ProfileRow } from './ProfileRow';
import { SettingsButton } from './SettingsButton';
import { useProfileMenu } from './useProfileMenu';

export function ProfileTabScreen(): ReactElement {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const profile = useCurrentProfile();
  const menuGroups = useProfileMenu();

  return (
    <ScreenLayout
      header={
        <PageHeader
          title={translate('common.tabs.profile')}
          subtitle={translate('profiles.signedInAs', { email: user.email })}
          action={<SettingsButton />}
        />
      }
    >
      <SyncBanner />
      <ListCard>
        <ProfileRow
          profile={profile}
          trailing={
            <Button
              variant="secondary"
              isCompact
              label={translate('profiles.tab.switch')}
              accessibilityLabel={translate('profiles.tab.switchLabel')}
              onPress={() => navigation.navigate('ProfilePicker')}
              style={styles.switchButton}
            />
          }
        />
      </ListCard>
      {menuGroups.map((items, index) => (
        <ListCard key={index}>
          {items.map(({ route, ...row }) => (
            <ListRow key={route} {...row} onPress={() => navigation.navigate(route)} />
          ))}
        </ListCard>
      ))}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  switchButton: { marginVertical: SPACING.xxs },
});
