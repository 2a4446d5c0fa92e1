import { isPresumedPatient } from '../../../domain/invites/invite.ts';
import type { User } from '../../api/apiTypes';
import type { LocalProfile } from '../../storage/recordTypes';

/** True when `profile` describes `user`. It selects wording only, and grants nothing. */
export function isPatient(user: User, profile: LocalProfile): boolean {
  return profile.role === 'self' || (profile.role === 'owner' && isPresumedPatient(user, profile));
}
