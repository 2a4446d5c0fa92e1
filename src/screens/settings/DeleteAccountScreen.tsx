import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { DELETION_CONFIRMATION } from '../../../domain/accounts/deletionConfirmation.ts';
import { unwrapResponse } from '../../api/unwrapResponse';
import { Banner } from '../../components/Banner';
import { FormPasswordField } from '../../components/forms/FormPasswordField';
import { FormScreen } from '../../components/forms/FormScreen';
import { PageHeader } from '../../components/layout/PageHeader';
import { showToast } from '../../components/overlays/toastStore';
import { translate } from '../../i18n/translate';
import { useApiClient } from '../../services/session/useApiClient';
import { useSessionActions } from '../../services/session/useSessionActions';
import { useSyncNow } from '../../services/sync/useSyncNow';
import { currentPasswordSchema } from '../auth/credentialSchemas';
import { createRequestSubmitter } from '../shared/createRequestSubmitter';
import { deletionConfirmationSchema, FormDeletionField } from './FormDeletionField';
import { OwnedProfiles } from './OwnedProfiles';

const accountDeletionSchema = v.object({
  password: currentPasswordSchema,
  confirmation: deletionConfirmationSchema,
});

export function DeleteAccountScreen(): ReactElement {
  const api = useApiClient();
  const { signOut } = useSessionActions();
  const syncNow = useSyncNow();
  const form = useForm({
    resolver: standardSchemaResolver(accountDeletionSchema),
    defaultValues: { password: '', confirmation: '' },
  });

  async function deleteAccount({ password }: { password: string }): Promise<void> {
    // Pending entries in other people's profiles outlive the account, so they are sent first.
    await syncNow();
    await unwrapResponse(
      api.DELETE('/account', { body: { password, confirmation: DELETION_CONFIRMATION } }),
    );
    await signOut();
    showToast({ message: translate('settings.deleteAccount.done') });
  }

  return (
    <FormScreen
      title={translate('settings.deleteAccount.title')}
      isDestructive
      submitLabel={translate('settings.deleteAccount.title')}
      submitError={form.formState.errors.root?.message}
      onSubmit={createRequestSubmitter(form, deleteAccount, { incorrect_password: 'password' })}
    >
      <PageHeader title={translate('settings.deleteAccount.headline')} />
      <Banner
        tone="error"
        icon="warning-outline"
        message={translate('settings.deleteAccount.warning')}
      />
      <OwnedProfiles />
      <FormPasswordField
        control={form.control}
        name="password"
        label={translate('auth.password')}
      />
      <FormDeletionField control={form.control} name="confirmation" />
    </FormScreen>
  );
}
