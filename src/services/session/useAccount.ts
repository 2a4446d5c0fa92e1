import type { Account } from './account';
import { useRetainedValue } from './useRetainedValue';
import { useSession } from './useSession';

/** For components that mount only while a user is signed in. */
export function useAccount(): Account {
  const session = useSession();
  return useRetainedValue(session.status === 'signedIn' ? session.account : null, 'account');
}
