import type { ReactElement } from 'react';
import { translate } from '../../i18n/translate';
import type { StackScreenProps } from '../../navigation/routeTypes';
import { useCurrentProfile } from '../../services/data/useCurrentProfile';
import { useRecords } from '../../services/data/useRecords';
import { QueryScreen } from '../shared/QueryScreen';
import { ProfileForm } from './ProfileForm';

type EditProfileScreenProps =
  StackScreenProps<'ProfileEditor'> | StackScreenProps<'LimitsAndUnits'>;

/** Edits the active profile. The `LimitsAndUnits` route leaves out name, birth date and condition. */
export function EditProfileScreen({ route }: EditProfileScreenProps): ReactElement {
  const profile = useCurrentProfile();
  const query = useRecords('limit-sets');
  const hasIdentityFields = route.name === 'ProfileEditor';
  const title = translate(hasIdentityFields ? 'profiles.editor.editTitle' : 'limits.title');

  return (
    <QueryScreen title={title} query={query} needsCompleteProfile>
      {(limitSets) => (
        <ProfileForm
          title={title}
          profile={profile}
          limitSets={limitSets}
          effectiveFrom={route.params?.effectiveFrom}
          hasIdentityFields={hasIdentityFields}
        />
      )}
    </QueryScreen>
  );
}
