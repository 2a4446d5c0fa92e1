import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { unwrapResponse } from '../../api/unwrapResponse';
import { FormPasswordField } from '../../components/forms/FormPasswordField';
import { FormScreen } from '../../components/forms/FormScreen';
import { useUnsavedChangesGuard } from '../../components/forms/useUnsavedChangesGuard';
import { showToast } from '../../components/overlays/toastStore';
import { translate } from '../../i18n/translate';
import { useApiClient } from '../../services/session/useApiClient';
import { createNextFieldProps } from '../auth/createNextFieldProps';
import { currentPasswordSchema, newPasswordSchema, PASSWORD_RULE } from '../auth/credentialSchemas';
import { createRequestSubmitter } from '../shared/createRequestSubmitter';
import { ScreenIntroduction } from '../shared/ScreenIntroduction';

const passwordChangeSchema = v.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});

export function ChangePasswordScreen(): ReactElement {
  const api = useApiClient();
  const form = useForm({
    resolver: standardSchemaResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const { leaveScreen } = useUnsavedChangesGuard(form.formState.isDirty);

  async function changePassword(body: v.InferOutput<typeof passwordChangeSchema>): Promise<void> {
    await unwrapResponse(api.PUT('/account/password', { body }));
    showToast({ message: translate('settings.password.saved') });
    leaveScreen();
  }

  return (
    <FormScreen
      title={translate('settings.password.title')}
      submitError={form.formState.errors.root?.message}
      onSubmit={createRequestSubmitter(form, changePassword, {
        incorrect_password: 'currentPassword',
      })}
    >
      <ScreenIntroduction
        icon="key-outline"
        tone="violet"
        title={translate('settings.password.headline')}
        message={translate('settings.password.note')}
      />
      <FormPasswordField
        control={form.control}
        name="currentPassword"
        label={translate('settings.password.current')}
        autoFocus
        {...createNextFieldProps(() => form.setFocus('newPassword'))}
      />
      <FormPasswordField
        control={form.control}
        name="newPassword"
        label={translate('settings.password.new')}
        hint={PASSWORD_RULE}
        autoComplete="new-password"
      />
    </FormScreen>
  );
}
