import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { unwrapResponse } from '../../api/unwrapResponse';
import { FormScreen } from '../../components/forms/FormScreen';
import { showToast } from '../../components/overlays/toastStore';
import { translate } from '../../i18n/translate';
import type { StackScreenProps } from '../../navigation/routeTypes';
import { useProfileActions } from '../../services/data/useProfileActions';
import { useApiClient } from '../../services/session/useApiClient';
import { useSyncNow } from '../../services/sync/useSyncNow';
import { oneTimeCodeSchema } from '../auth/credentialSchemas';
import { FormCodeField } from '../auth/FormCodeField';
import { describeError } from '../shared/describeError';
import { ScreenIntroduction } from '../shared/ScreenIntroduction';

const inviteSchema = v.object({ code: oneTimeCodeSchema });

export function AcceptInviteScreen({ navigation }: StackScreenProps<'AcceptInvite'>): ReactElement {
  const api = useApiClient();
  const { refreshProfiles } = useProfileActions();
  const syncNow = useSyncNow();
  const { control, handleSubmit, setError } = useForm({
    resolver: standardSchemaResolver(inviteSchema),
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
      <ScreenIntroduction
        icon="people-outline"
        tone="blue"
        title={translate('profiles.invite.headline')}
        message={translate('profiles.invite.explanation')}
      />
      <FormCodeField control={control} name="code" label={translate('profiles.invite.code')} />
    </FormScreen>
  );
}
