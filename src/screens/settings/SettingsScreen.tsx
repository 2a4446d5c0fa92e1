import type { ReactElement } from 'react';
import { version } from '../../../package.json';
import { AppText } from '../../components/AppText';
import { DeleteButton } from '../../components/DeleteButton';
import { Column } from '../../components/layout/Column';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { StackHeader } from '../../components/layout/StackHeader';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { SegmentedControl } from '../../components/SegmentedControl';
import { translate } from '../../i18n/translate';
import type { StackScreenProps } from '../../navigation/routeTypes';
import { usePlatformServices } from '../../platform/PlatformServices';
import { useActiveProfile } from '../../services/data/useActiveProfile';
import { useCurrentUser } from '../../services/session/useCurrentUser';
import { useSyncStatus } from '../../services/sync/useSyncStatus';
import {
  saveThemePreference,
  THEME_PREFERENCES,
  useThemePreferenceStore,
} from '../../state/themePreference';
import { describeUnsentCount } from '../syncStatus/describeUnsentItem';
import { ProfileSettings } from './ProfileSettings';
import { SignOutButton } from './SignOutButton';

export function SettingsScreen({ navigation }: StackScreenProps<'Settings'>): ReactElement {
  const user = useCurrentUser();
  const profile = useActiveProfile();
  const syncStatus = useSyncStatus();
  const { apiUrl, links, secureStore } = usePlatformServices();
  const themePreference = useThemePreferenceStore((state) => state.preference);

  return (
    <ScreenLayout
      header={<StackHeader title={translate('settings.title')} subtitle={user.email} />}
    >
      <SectionLabel label={translate('settings.account')} />
      <ListCard>
        <ListRow
          icon="person-outline"
          title={translate('settings.name.title')}
          subtitle={user.name ?? translate('settings.name.missing')}
          onPress={() => navigation.navigate('ChangeName')}
        />
        <ListRow
          icon="key-outline"
          tone="violet"
          title={translate('settings.password.title')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <ListRow
          icon="sync-outline"
          tone="blue"
          title={translate('sync.status.title')}
          subtitle={describeUnsentCount(syncStatus)}
          onPress={() => navigation.navigate('SyncStatus')}
        />
      </ListCard>
      <SectionLabel label={translate('settings.appearance')} />
      <SegmentedControl
        label={translate('settings.appearance')}
        options={THEME_PREFERENCES.map((value) => ({
          value,
          label: translate(`settings.themes.${value}`),
        }))}
        value={themePreference}
        onChange={(preference) => saveThemePreference(secureStore, preference)}
      />
      {profile && <ProfileSettings profile={profile} />}
      <SectionLabel label={translate('settings.about')} />
      <ListCard>
        <ListRow
          icon="shield-checkmark-outline"
          tone="teal"
          title={translate('settings.privacyNotice')}
          onPress={() => links.openWebPage(`${apiUrl}/privacy`)}
        />
        <ListRow
          icon="library-outline"
          tone="neutral"
          title={translate('settings.credits.title')}
          onPress={() => navigation.navigate('DataCredits')}
        />
      </ListCard>
      <SignOutButton />
      <DeleteButton
        label={translate('settings.deleteAccount.title')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
      <Column gap="xxs">
        <AppText variant="caption" align="center">
          {translate('settings.notMedicalAdvice')}
        </AppText>
        <AppText variant="caption" align="center">
          {translate('settings.version', { version })}
        </AppText>
      </Column>
    </ScreenLayout>
  );
}
