import { useCurrentUser } from '../session/useCurrentUser';
import { isPatient } from './isPatient';
import { useCurrentProfile } from './useCurrentProfile';

/** True when the active profile describes the signed-in user. */
export function useIsPatient(): boolean {
  return isPatient(useCurrentUser(), useCurrentProfile());
}
