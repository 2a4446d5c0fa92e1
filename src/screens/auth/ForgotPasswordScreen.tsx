import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { unwrapResponse } from '../../api/unwrapResponse';
import { FormScreen } from '../../components/forms/FormScreen';
import { translate } from '../../i18n/translate';
import type { StackScreenProps } from '../../navigation/routeTypes';
import { useApiClient } from '../../services/session/useApiClient';
import { createRequestSubmitter } from '../shared/createRequestSubmitter';
import { ScreenIntroduction } from '../shared/ScreenIntroduction';
import { emailSchema } from './credentialSchemas';
import { FormEmailField } from './FormEmailField';

const codeRequestSchema = v.object({ email: emailSchema });

export function ForgotPasswordScreen({
  navigation,
  route,
}: StackScreenProps<'ForgotPassword'>): ReactElement {
  const api = useApiClient();
  const form = useForm({
    resolver: standardSchemaResolver(codeRequestSchema),
    defaultValues: route.params,
  });

  async function requestCode(body: { email: string }): Promise<void> {
    await unwrapResponse(api.POST('/auth/password-reset', { body }));
    navigation.navigate('ResetPassword', body);
  }

  return (
    <FormScreen
      title={translate('settings.passwordReset.title')}
      submitLabel={translate('settings.passwordReset.sendCode')}
      submitError={form.formState.errors.root?.message}
      onSubmit={createRequestSubmitter(form, requestCode)}
    >
      <ScreenIntroduction
        icon="key-outline"
        tone="violet"
        title={translate('settings.passwordReset.headline')}
        message={translate('settings.passwordReset.explanation')}
      />
      <FormEmailField control={form.control} name="email" autoFocus />
    </FormScreen>
  );
}
