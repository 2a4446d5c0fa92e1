import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { MAX_PERSON_NAME_LENGTH } from '../../../domain/profiles/profile.ts';
import { unwrapResponse } from '../../api/unwrapResponse';
import { createRequiredTextSchema } from '../../components/forms/fieldSchemas';
import { FormScreen } from '../../components/forms/FormScreen';
import { FormTextField } from '../../components/forms/FormTextField';
import { useUnsavedChangesGuard } from '../../components/forms/useUnsavedChangesGuard';
import { translate } from '../../i18n/translate';
import { useApiClient } from '../../services/session/useApiClient';
import { useCurrentUser } from '../../services/session/useCurrentUser';
import { useSessionActions } from '../../services/session/useSessionActions';
import { useSyncNow } from '../../services/sync/useSyncNow';
import { createRequestSubmitter } from '../shared/createRequestSubmitter';
import { ScreenIntroduction } from '../shared/ScreenIntroduction';

const nameSchema = v.object({
  name: createRequiredTextSchema(MAX_PERSON_NAME_LENGTH, translate('profiles.editor.nameMissing')),
});

export function ChangeNameScreen(): ReactElement {
  const api = useApiClient();
  const user = useCurrentUser();
  const { updateSession } = useSessionActions();
  const syncNow = useSyncNow();
  const form = useForm({
    resolver: standardSchemaResolver(nameSchema),
    defaultValues: { name: user.name ?? '' },
  });
  const { leaveScreen } = useUnsavedChangesGuard(form.formState.isDirty);

  async function saveName(body: { name: string }): Promise<void> {
    await updateSession({ user: await unwrapResponse(api.PUT('/account', { body })) });
    void syncNow();
    leaveScreen();
  }

  return (
    <FormScreen
      title={translate('settings.name.title')}
      submitError={form.formState.errors.root?.message}
      onSubmit={createRequestSubmitter(form, saveName)}
    >
      <ScreenIntroduction
        icon="person-outline"
        title={translate('settings.name.headline')}
        message={translate('auth.register.nameHint')}
      />
      <FormTextField
        control={form.control}
        name="name"
        label={translate('settings.name.title')}
        autoComplete="given-name"
        autoCapitalize="words"
        autoFocus
      />
    </FormScreen>
  );
}
