import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { unwrapResponse } from '../../api/unwrapResponse';
import { Button } from '../../components/Button';
import { FormPasswordField } from '../../components/forms/FormPasswordField';
import { FormScreen } from '../../components/forms/FormScreen';
import { showToast } from '../../components/overlays/toastStore';
import { translate } from '../../i18n/translate';
import type { StackScreenProps } from '../../navigation/routeTypes';
import { useApiClient } from '../../services/session/useApiClient';
import { useSessionActions } from '../../services/session/useSessionActions';
import { createRequestSubmitter } from '../shared/createRequestSubmitter';
import { showErrorToast } from '../shared/describeError';
import { ScreenIntroduction } from '../shared/ScreenIntroduction';
import { createNextFieldProps } from './createNextFieldProps';
import { newPasswordSchema, oneTimeCodeSchema, PASSWORD_RULE } from './credentialSchemas';
import { FormCodeField } from './FormCodeField';

const resetSchema = v.object({ code: oneTimeCodeSchema, newPassword: newPasswordSchema });

export function ResetPasswordScreen({ route }: StackScreenProps<'ResetPassword'>): ReactElement {
  const { email } = route.params;
  const api = useApiClient();
  const { resetPassword } = useSessionActions();
  const form = useForm({
    resolver: standardSchemaResolver(resetSchema),
    defaultValues: { code: '', newPassword: '' },
  });

  async function saveNewPassword(values: v.InferOutput<typeof resetSchema>): Promise<void> {
    await resetPassword({ email, ...values });
    showToast({ message: translate('settings.password.saved') });
  }

  async function resendCode(): Promise<void> {
    await unwrapResponse(api.POST('/auth/password-reset', { body: { email } }));
    form.resetField('code');
    showToast({ message: translate('settings.passwordReset.resent') });
  }

  return (
    <FormScreen
      title={translate('settings.passwordReset.title')}
      submitLabel={translate('settings.passwordReset.submit')}
      submitError={form.formState.errors.root?.message}
      onSubmit={createRequestSubmitter(form, saveNewPassword, { invalid_reset_code: 'code' })}
    >
      <ScreenIntroduction
        icon="mail-outline"
        tone="blue"
        title={translate('settings.passwordReset.codeHeadline')}
        message={translate('settings.passwordReset.codeExplanation', { email })}
      />
      <FormCodeField
        control={form.control}
        name="code"
        label={translate('settings.passwordReset.code')}
        {...createNextFieldProps(() => form.setFocus('newPassword'))}
      />
      <FormPasswordField
        control={form.control}
        name="newPassword"
        label={translate('settings.password.new')}
        hint={PASSWORD_RULE}
        autoComplete="new-password"
      />
      <Button
        variant="link"
        label={translate('settings.passwordReset.resend')}
        onPress={() => resendCode().catch(showErrorToast)}
      />
    </FormScreen>
  );
}
