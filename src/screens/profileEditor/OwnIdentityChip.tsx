import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { isPresumedPatient } from '../../../domain/invites/invite.ts';
import { Chip } from '../../components/Chip';
import { Row } from '../../components/layout/Row';
import { translate } from '../../i18n/translate';
import { useProfiles } from '../../services/data/useProfiles';
import { useCurrentUser } from '../../services/session/useCurrentUser';
import type { ProfileFormValues } from './profileFormValues';

/** Copies the account's name and birth date into the form, unless the user has a profile already. */
export function OwnIdentityChip(): ReactElement | null {
  const user = useCurrentUser();
  const { profiles } = useProfiles();
  const { setValue } = useFormContext<ProfileFormValues>();
  if (profiles.some((profile) => isPresumedPatient(user, profile))) return null;

  function fillIdentity(): void {
    const options = { shouldDirty: true };
    setValue('name', user.name ?? '', options);
    setValue('birthDate', user.birthDate, options);
  }

  return (
    <Row>
      <Chip
        icon="person-outline"
        label={translate('profiles.editor.ownProfile')}
        onPress={fillIdentity}
      />
    </Row>
  );
}
