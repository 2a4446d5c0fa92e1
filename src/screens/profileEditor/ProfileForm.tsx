import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import type { LocalDate } from '../../../domain/dates/dateTypes.ts';
import { findLimitSetOnDate } from '../../../domain/profiles/limitSet.ts';
import { FormScreen } from '../../components/forms/FormScreen';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { useUnsavedChangesGuard } from '../../components/forms/useUnsavedChangesGuard';
import { playSaveHaptic } from '../../components/playSaveHaptic';
import { translate } from '../../i18n/translate';
import { useProfileActions } from '../../services/data/useProfileActions';
import { useToday } from '../../services/diary/useToday';
import { useCurrentUser } from '../../services/session/useCurrentUser';
import type { LocalProfile, LocalRecord } from '../../storage/recordTypes';
import { EffectiveDateField } from './EffectiveDateField';
import { IdentityFields } from './IdentityFields';
import { LimitFields } from './LimitFields';
import { LimitHistory } from './LimitHistory';
import { createProfileFormSchema } from './profileFormSchema';
import { createProfileFormValues, type ValidProfileFormValues } from './profileFormValues';
import { UnitFields } from './UnitFields';
import { useSaveProfileForm } from './useSaveProfileForm';

type ProfileFormProps = {
  title: string;
  /** Absent for a new profile. */
  profile?: LocalProfile;
  limitSets: LocalRecord<'limit-sets'>[];
  /** Opens the limits in force on this date. The default is today. */
  effectiveFrom?: LocalDate;
  hasIdentityFields: boolean;
};

export function ProfileForm({
  title,
  profile,
  limitSets,
  effectiveFrom,
  hasIdentityFields,
}: ProfileFormProps): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const user = useCurrentUser();
  const { selectProfile } = useProfileActions();
  const saveProfileForm = useSaveProfileForm(profile?.id, limitSets);
  const initialDate = effectiveFrom ?? today;
  const [initialValues] = useState(() =>
    createProfileFormValues(profile, findLimitSetOnDate(limitSets, initialDate), initialDate),
  );
  const isOwner = !profile || profile.role === 'owner';
  const form = useSchemaForm(
    createProfileFormSchema(isOwner ? user.birthDate : null, today),
    initialValues,
  );
  const { isDirty, errors } = form.formState;
  const { leaveScreen } = useUnsavedChangesGuard(isDirty);

  function returnToToday(): void {
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Today' }));
  }

  async function submitValues(values: ValidProfileFormValues): Promise<void> {
    const profileId = await saveProfileForm(values, initialValues);
    playSaveHaptic();
    if (profile) leaveScreen(returnToToday);
    else await selectProfile(profileId);
  }

  return (
    <FormProvider {...form}>
      <FormScreen
        title={title}
        subtitle={profile?.name}
        submitLabel={translate(hasIdentityFields ? 'profiles.editor.save' : 'common.save')}
        fieldErrors={errors}
        onSubmit={form.handleSubmit(submitValues)}
      >
        {hasIdentityFields && <IdentityFields profile={profile} />}
        <LimitFields />
        {profile && <EffectiveDateField limitSets={limitSets} />}
        <UnitFields />
        {!hasIdentityFields && <LimitHistory limitSets={limitSets} onDeleted={returnToToday} />}
      </FormScreen>
    </FormProvider>
  );
}
