import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import * as v from 'valibot';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormPasswordField } from '../../components/forms/FormPasswordField';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { PlumMark } from '../../components/PlumMark';
import { usePressHandler } from '../../components/usePressHandler';
import { SPACING } from '../../design/tokens';
import { translate } from '../../i18n/translate';
import type { StackScreenProps } from '../../navigation/routeTypes';
import { useSession } from '../../services/session/useSession';
import { useSessionActions } from '../../services/session/useSessionActions';
import { createRequestSubmitter } from '../shared/createRequestSubmitter';
import { createNextFieldProps } from './createNextFieldProps';
import { currentPasswordSchema, emailSchema } from './credentialSchemas';
import { FormEmailField } from './FormEmailField';

const signInSchema = v.object({ email: emailSchema, password: currentPasswordSchema });

export function SignInScreen({ navigation, route }: StackScreenProps<'SignIn'>): ReactElement {
  const session = useSession();
  const { signIn } = useSessionActions();
  const form = useForm({
    resolver: standardSchemaResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });
  const { control, formState, getValues, reset, setFocus } = form;
  const isSessionExpired = session.status === 'signedOut' && session.reason === 'expired';
  const submitError = formState.errors.root?.message;

  // Registration returns here with an address that already has an account.
  useEffect(() => {
    if (route.params) reset({ email: route.params.email, password: '' });
  }, [route.params, reset]);

  // The button and the keyboard's return key share one handler, so they cannot both submit.
  const submission = usePressHandler(createRequestSubmitter(form, signIn));

  return (
    <ScreenLayout>
      <Column gap="sm" style={styles.introduction}>
        <PlumMark />
        <AppText variant="headline" role="heading" maxFontSizeMultiplier={1.4}>
          {translate('auth.headline')}
        </AppText>
        {!isSessionExpired && <AppText variant="lead">{translate('auth.tagline')}</AppText>}
      </Column>
      {isSessionExpired && <Banner message={translate('auth.sessionExpired')} />}
      <Card style={styles.form}>
        <FormEmailField
          control={control}
          name="email"
          {...createNextFieldProps(() => setFocus('password'))}
        />
        <Column>
          <FormPasswordField
            control={control}
            name="password"
            label={translate('auth.password')}
            enterKeyHint="go"
            onSubmitEditing={submission.handlePress}
          />
          <Button
            variant="link"
            label={translate('auth.forgotPassword')}
            onPress={() => navigation.navigate('ForgotPassword', { email: getValues('email') })}
            style={styles.forgotPassword}
          />
        </Column>
        {submitError ? <Banner tone="error" message={submitError} /> : null}
        <Button
          label={translate('auth.signIn')}
          isBusy={submission.isRunning}
          onPress={submission.handlePress}
        />
      </Card>
      <Row gap="xxs" justify="center" wrap>
        <AppText color="secondaryText">{translate('auth.newHere')}</AppText>
        <Button
          variant="link"
          label={translate('auth.register.link')}
          onPress={() => navigation.navigate('Register', { email: getValues('email') })}
        />
      </Row>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  introduction: {
    paddingTop: SPACING.xxl,
    paddingBottom: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  form: { padding: SPACING.lg },
  forgotPassword: { alignSelf: 'flex-end', marginBottom: -SPACING.xs },
});
