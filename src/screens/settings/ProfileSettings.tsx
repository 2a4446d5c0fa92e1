import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { joinDetails } from '../../i18n/joinDetails';
import { translate } from '../../i18n/translate';
import type { LocalProfile } from '../../storage/recordTypes';
import { ExportRow } from './ExportRow';
import { UnitsSheet } from './UnitsSheet';

export function ProfileSettings({ profile }: { profile: LocalProfile }): ReactElement {
  const navigation = useNavigation();
  const [isUnitsSheetOpen, setIsUnitsSheetOpen] = useState(false);
  const { id: profileId, name, units } = profile;

  return (
    <>
      <SectionLabel label={translate('settings.profileSection', { name })} />
      <ListCard>
        <ListRow
          icon="options-outline"
          title={translate('settings.units.title')}
          subtitle={joinDetails(units.weight, units.lab)}
          onPress={() => setIsUnitsSheetOpen(true)}
        />
        <ExportRow
          title={translate('settings.export.title')}
          profileId={profileId}
          profileName={name}
        />
        {profile.role === 'owner' && (
          <ListRow
            icon="trash-outline"
            tone="error"
            title={translate('settings.deleteProfile.title')}
            onPress={() => navigation.navigate('DeleteProfile', { profileId, name })}
          />
        )}
      </ListCard>
      {isUnitsSheetOpen && (
        <UnitsSheet profile={profile} onClose={() => setIsUnitsSheetOpen(false)} />
      )}
    </>
  );
}
