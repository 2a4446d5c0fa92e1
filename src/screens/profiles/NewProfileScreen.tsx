import type { ReactElement } from 'react';
import { translate } from '../../i18n/translate';
import { ProfileForm } from '../profileEditor/ProfileForm';

export function NewProfileScreen(): ReactElement {
  return (
    <ProfileForm title={translate('profiles.editor.newTitle')} limitSets={[]} hasIdentityFields />
  );
}
