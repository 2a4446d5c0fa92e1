import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useEffect, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { toLocalDate } from '../../../domain/dates/localDate.ts';
import { canHoldAccount } from '../../../domain/profiles/age.ts';
import { MAX_PERSON_NAME_LENGTH } from '../../../domain/profiles/profile.ts';
import { Button } from '../../components/Button';
import {
  createOptionalTextSchema,
  createRequiredPastDateSchema,
} from '../../components/forms/fieldSchemas';
import { FormDateField } from '../../components/forms/FormDateField';
import { FormPasswordField } from '../../components/forms/FormPasswordField';
import { FormScreen } from '../../components/forms/FormScreen';
import { FormTextField } from '../../components/forms/FormTextField';
import { useUnsavedChangesGuard } from '../../components/forms/useUnsavedChangesGuard';
import { translate } from '../../i18n/translate';
import type { StackScreenProps } from '../../navigation/routeTypes';
import { usePlatformServices } from '../../platform/PlatformServices';
import { useToday } from '../../services/diary/useToday';
import { useSessionActions } from '../../services/session/useSessionActions';
import { createRequestSubmitter } from '../shared/createRequestSubmitter';
import { ScreenIntroduction } from '../shared/ScreenIntroduction';
import { createNextFieldProps } from './createNextFieldProps';
import { emailSchema, newPasswordSchema, PASSWORD_RULE } from './credentialSchemas';
import { FormEmailField } from './FormEmailField';

const registrationSchema = v.object({
  name: v.pipe(
    createOptionalTextSchema(MAX_PERSON_NAME_LENGTH),
    v.transform((name) => name || undefined),
  ),
  email: emailSchema,
  password: newPasswordSchema,
  birthDate: v.pipe(
    createRequiredPastDateSchema(),
    v.check(
      (birthDate) => canHoldAccount(birthDate, toLocalDate(new Date())),
      translate('errors.codes.under_minimum_age'),
    ),
  ),
});

export function RegisterScreen({ navigation, route }: StackScreenProps<'Register'>): ReactElement {
  const today = useToday();
  const { apiUrl, links } = usePlatformServices();
  const { register } = useSessionActions();
  const form = useForm({
    resolver: standardSchemaResolver(registrationSchema),
    defaultValues: { name: '', email: route.params.email, password: '', birthDate: null },
  });
  const { control, formState, getValues, setFocus, trigger } = form;
  const { leaveScreen } = useUnsavedChangesGuard(formState.isDirty);
  const birthDate = useWatch({ control, name: 'birthDate' });
  const isEmailTaken = formState.errors.email?.type === 'email_taken';

  // A child learns of the age limit before filling in the other fields.
  useEffect(() => {
    if (birthDate !== null) void trigger('birthDate');
  }, [birthDate, trigger]);

  function returnToSignIn(): void {
    leaveScreen(() => navigation.popTo('SignIn', { email: getValues('email') }));
  }

  return (
    <FormScreen
      title={translate('auth.register.title')}
      submitLabel={translate('auth.register.submit')}
      fieldErrors={formState.isSubmitted ? formState.errors : {}}
      submitError={formState.errors.root?.message}
      onSubmit={createRequestSubmitter(form, register, { email_taken: 'email' })}
    >
      <ScreenIntroduction
        icon="person-outline"
        title={translate('auth.register.headline')}
        message={translate('auth.register.explanation')}
      />
      <FormDateField
        control={control}
        name="birthDate"
        label={translate('auth.register.birthDate')}
        maximumDate={today}
        isBirthDate
      />
      <FormTextField
        control={control}
        name="name"
        label={translate('auth.register.optionalName')}
        hint={translate('auth.register.nameHint')}
        autoComplete="given-name"
        autoCapitalize="words"
        {...createNextFieldProps(() => setFocus('email'))}
      />
      <FormEmailField
        control={control}
        name="email"
        {...createNextFieldProps(() => setFocus('password'))}
      />
      {isEmailTaken && (
        <Button
          variant="secondary"
          isCompact
          label={translate('auth.register.signInInstead')}
          onPress={returnToSignIn}
        />
      )}
      <FormPasswordField
        control={control}
        name="password"
        label={translate('auth.password')}
        hint={PASSWORD_RULE}
        autoComplete="new-password"
      />
      <Button
        variant="link"
        label={translate('auth.register.privacyNotice')}
        onPress={() => links.openWebPage(`${apiUrl}/privacy`)}
      />
    </FormScreen>
  );
}
