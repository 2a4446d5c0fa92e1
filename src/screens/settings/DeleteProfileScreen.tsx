import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { unwrapResponse } from '../../api/unwrapResponse';
import { Banner } from '../../components/Banner';
import { FormScreen } from '../../components/forms/FormScreen';
import { PageHeader } from '../../components/layout/PageHeader';
import { ListCard } from '../../components/ListCard';
import { showToast } from '../../components/overlays/toastStore';
import { translate } from '../../i18n/translate';
import type { StackScreenProps } from '../../navigation/routeTypes';
import { useActiveProfile } from '../../services/data/useActiveProfile';
import { useProfileActions } from '../../services/data/useProfileActions';
import { useApiClient } from '../../services/session/useApiClient';
import { useSyncNow } from '../../services/sync/useSyncNow';
import { createRequestSubmitter } from '../shared/createRequestSubmitter';
import { ExportRow } from './ExportRow';
import { deletionConfirmationSchema, FormDeletionField } from './FormDeletionField';

const profileDeletionSchema = v.object({ confirmation: deletionConfirmationSchema });

export function DeleteProfileScreen({
  navigation,
  route,
}: StackScreenProps<'DeleteProfile'>): ReactElement {
  const { profileId, name } = route.params;
  const api = useApiClient();
  const isActiveProfile = useActiveProfile()?.id === profileId;
  const { eraseProfile } = useProfileActions();
  const syncNow = useSyncNow();
  const form = useForm({
    resolver: standardSchemaResolver(profileDeletionSchema),
    defaultValues: { confirmation: '' },
  });

  async function deleteProfile(): Promise<void> {
    // The server must know a profile that was created offline before it can delete it.
    await syncNow();
    await unwrapResponse(api.DELETE('/profiles/{profileId}', { params: { path: { profileId } } }));
    await eraseProfile(profileId);
    showToast({ message: translate('settings.deleteProfile.done', { name }) });
    // Erasing the active profile replaces the whole navigator with the Profile Picker.
    if (!isActiveProfile) navigation.goBack();
  }

  return (
    <FormScreen
      title={translate('settings.deleteProfile.title')}
      subtitle={name}
      isDestructive
      submitLabel={translate('settings.deleteProfile.title')}
      submitError={form.formState.errors.root?.message}
      onSubmit={createRequestSubmitter(form, deleteProfile)}
    >
      <PageHeader title={translate('settings.deleteProfile.headline', { name })} />
      <Banner
        tone="error"
        icon="warning-outline"
        message={translate('settings.deleteProfile.warning')}
      />
      <ListCard>
        <ExportRow
          title={translate('settings.deletion.export')}
          profileId={profileId}
          profileName={name}
        />
      </ListCard>
      <FormDeletionField control={form.control} name="confirmation" />
    </FormScreen>
  );
}
