import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { CODE_LENGTH, normalizeCode } from '../../../domain/invites/oneTimeCode.ts';
import { unwrapResponse } from '../../api/unwrapResponse';
import { FormScreen } from '../../components/forms/FormScreen';
import { FormTextField } from '../../components/forms/FormTextField';
import { PageHeader } from '../../components/layout/PageHeader';
import { showToast } from '../../components/overlays/toastStore';
import { TYPOGRAPHY } from '../../design/tokens';
import { translate } from '../../i18n/translate';
import type { StackScreenProps } from '../../navigation/routeTypes';
import { useProfileActions } from '../../services/data/useProfileActions';
import { useApiClient } from '../../services/session/useApiClient';
import { useSyncStatus } from '../../services/sync/useSyncStatus';
import { describeError } from '../shared/describeError';

const inviteSchema = z.object({
  code: z
    .string()
    .transform(normalizeCode)
    .pipe(z.string().length(CODE_LENGTH, translate('profiles.invite.wrongLength'))),
});

export function AcceptInviteScreen({ navigation }: StackScreenProps<'AcceptInvite'>): ReactElement {
  const api = useApiClient();
  const { refreshProfiles } = useProfileActions();
  const { syncNow } = useSyncStatus();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(inviteSchema),
    defaultValues: { code: '' },
  });

  async function acceptInvite(body: { code: string }): Promise<void> {
    try {
      const profile = await unwrapResponse(api.POST('/invites/accept', { body }));
      showToast({ message: translate('profiles.invite.joined', { name: profile.name }) });
    } catch (error) {
      setError('code', { message: describeError(error) });
      return;
    }
    // The code is used up, so a failed refresh is left to the sync engine's retries.
    await refreshProfiles().catch(syncNow);
    navigation.goBack();
  }

  return (
    <FormScreen
      title={translate('profiles.invite.title')}
      submitLabel={translate('profiles.invite.submit')}
      onSubmit={handleSubmit(acceptInvite)}
    >
      <PageHeader
        title={translate('profiles.invite.headline')}
        subtitle={translate('profiles.invite.explanation')}
      />
      <FormTextField
        control={control}
        name="code"
        label={translate('profiles.invite.code')}
        autoFocus
        autoCapitalize="characters"
        autoComplete="one-time-code"
        autoCorrect={false}
        inputStyle={styles.code}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  code: { ...TYPOGRAPHY.largeNumber, letterSpacing: 4, textAlign: 'center' },
});
