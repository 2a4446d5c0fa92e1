import type { User } from '../../api/apiTypes';
import { useRetainedValue } from './useRetainedValue';
import { useSession } from './useSession';

/** For components that mount only while a user is signed in. */
export function useCurrentUser(): User {
  const session = useSession();
  return useRetainedValue(session.status === 'signedIn' ? session.user : null, 'user');
}
