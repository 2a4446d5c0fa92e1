import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { PageHeader } from '../../components/layout/PageHeader';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { StackHeader } from '../../components/layout/StackHeader';
import { ListCard } from '../../components/ListCard';
import { SkeletonCard } from '../../components/SkeletonCard';
import { translate } from '../../i18n/translate';
import type { StackScreenProps } from '../../navigation/routeTypes';
import { useActiveProfile } from '../../services/data/useActiveProfile';
import { useProfileActions } from '../../services/data/useProfileActions';
import { useProfiles } from '../../services/data/useProfiles';
import { useCurrentUser } from '../../services/session/useCurrentUser';
import { useSyncNow } from '../../services/sync/useSyncNow';
import { SyncBanner } from '../shared/SyncBanner';
import { ProfileRow } from './ProfileRow';
import { SettingsButton } from './SettingsButton';

export function ProfilePickerScreen({
  navigation,
}: StackScreenProps<'ProfilePicker'>): ReactElement {
  const user = useCurrentUser();
  const { profiles, status } = useProfiles();
  const activeProfile = useActiveProfile();
  const { selectProfile } = useProfileActions();
  const syncNow = useSyncNow();
  const Header = activeProfile ? StackHeader : PageHeader;

  async function openProfile(profileId: string): Promise<void> {
    if (profileId === activeProfile?.id) navigation.popTo('Tabs', { screen: 'Today' });
    else await selectProfile(profileId);
  }

  return (
    <ScreenLayout
      onRefresh={syncNow}
      header={
        <Header
          title={translate('profiles.picker.title')}
          subtitle={translate('profiles.signedInAs', { email: user.email })}
          action={<SettingsButton />}
        />
      }
      footer={
        <>
          <Button
            icon="add"
            label={translate('profiles.picker.add')}
            onPress={() => navigation.navigate('NewProfile')}
          />
          <Button
            variant="secondary"
            label={translate('profiles.picker.acceptInvite')}
            onPress={() => navigation.navigate('AcceptInvite')}
          />
        </>
      }
    >
      <SyncBanner />
      {profiles.length > 0 && (
        <ListCard>
          {profiles.map((profile) => (
            <ProfileRow
              key={profile.id}
              profile={profile}
              isSelected={profile.id === activeProfile?.id}
              onPress={() => openProfile(profile.id)}
            />
          ))}
        </ListCard>
      )}
      {status === 'loading' && <SkeletonCard rowCount={2} />}
      {status === 'error' && (
        <ErrorState
          title={translate('profiles.picker.loadFailedTitle')}
          message={translate('profiles.picker.loadFailedMessage')}
          onRetry={syncNow}
        />
      )}
      {status === 'ready' && profiles.length === 0 && (
        <EmptyState
          icon="people-outline"
          title={translate('profiles.picker.emptyTitle')}
          message={translate('profiles.picker.emptyMessage')}
        />
      )}
    </ScreenLayout>
  );
}
