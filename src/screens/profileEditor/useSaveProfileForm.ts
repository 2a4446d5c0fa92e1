import { useRef } from 'react';
import { listChangedNutrients } from '../../../domain/diary/limitChanges.ts';
import { findLimitSetOnDate, type LimitSet } from '../../../domain/profiles/limitSet.ts';
import { useProfileActions } from '../../services/data/useProfileActions';
import { useAccount } from '../../services/session/useAccount';
import { readLimitSet, readProfileFields, type ValidProfileFormValues } from './profileFormValues';

type SaveOptions = { hasEditedLimits: boolean };

/** Returns a function that saves the form and resolves to the profile's id. */
export function useSaveProfileForm(
  profileId: string | undefined,
  limitSets: readonly LimitSet[],
): (values: ValidProfileFormValues, options: SaveOptions) => Promise<string> {
  const { records } = useAccount();
  const { saveProfile } = useProfileActions();
  // Remembers a created profile, so that a retry after a failed limit write creates no second one.
  const profileIdRef = useRef(profileId);

  return async function saveProfileForm(values, { hasEditedLimits }) {
    const savedProfileId = await saveProfile(readProfileFields(values), profileIdRef.current);
    profileIdRef.current = savedProfileId;

    const limitSet = readLimitSet(values);
    const replacedLimitSet = findLimitSetOnDate(limitSets, limitSet.effectiveFrom) ?? null;
    // Unedited limits are not written: another member may have changed them while the form was open.
    if (hasEditedLimits && listChangedNutrients(limitSet, replacedLimitSet).length > 0) {
      await records.saveRecords(savedProfileId, [{ collection: 'limit-sets', fields: limitSet }]);
    }
    return savedProfileId;
  };
}
