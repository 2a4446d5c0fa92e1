import { useRef } from 'react';
import { listChangedNutrients } from '../../../domain/diary/limitChanges.ts';
import { findLimitSetOnDate, type LimitSet } from '../../../domain/profiles/limitSet.ts';
import { showToast } from '../../components/overlays/toastStore';
import { formatDate } from '../../i18n/formatDate';
import { translate } from '../../i18n/translate';
import { useProfileActions } from '../../services/data/useProfileActions';
import { useToday } from '../../services/diary/useToday';
import { useAccount } from '../../services/session/useAccount';
import {
  readLimitSet,
  readProfileFields,
  type ProfileFormValues,
  type ValidProfileFormValues,
} from './profileFormValues';

function hasEditedProfile(
  values: ValidProfileFormValues,
  initialValues: ProfileFormValues,
): boolean {
  const { birthDate, condition } = initialValues;
  if (birthDate === null || condition === null) return true;
  const initialFields = readProfileFields({ ...initialValues, birthDate, condition });
  return JSON.stringify(readProfileFields(values)) !== JSON.stringify(initialFields);
}

function hasEditedLimits(values: ProfileFormValues, initialValues: ProfileFormValues): boolean {
  if (values.effectiveFrom !== initialValues.effectiveFrom) return true;
  return listChangedNutrients(readLimitSet(values), readLimitSet(initialValues)).length > 0;
}

/**
 * Returns a function that saves the form and resolves to the profile's id. It writes only the edited
 * records, because another member may have changed the others while the form was open.
 */
export function useSaveProfileForm(
  profileId: string | undefined,
  limitSets: readonly LimitSet[],
): (values: ValidProfileFormValues, initialValues: ProfileFormValues) => Promise<string> {
  const today = useToday();
  const { records } = useAccount();
  const { saveProfile } = useProfileActions();
  // Remembers a created profile, so that a retry after a failed limit write creates no second one.
  const profileIdRef = useRef(profileId);

  return async function saveProfileForm(values, initialValues) {
    if (profileIdRef.current === undefined || hasEditedProfile(values, initialValues)) {
      profileIdRef.current = await saveProfile(readProfileFields(values), profileIdRef.current);
    }

    const limitSet = readLimitSet(values);
    const replacedLimitSet = findLimitSetOnDate(limitSets, limitSet.effectiveFrom) ?? null;
    const changesLimits = listChangedNutrients(limitSet, replacedLimitSet).length > 0;
    if (changesLimits && hasEditedLimits(values, initialValues)) {
      await records.saveRecords(profileIdRef.current, [
        { collection: 'limit-sets', fields: limitSet },
      ]);
      // Today keeps showing the current limits, which would look like a failed save.
      if (limitSet.effectiveFrom > today) {
        showToast({
          message: translate('limits.scheduled', { date: formatDate(limitSet.effectiveFrom) }),
        });
      }
    }
    return profileIdRef.current;
  };
}
