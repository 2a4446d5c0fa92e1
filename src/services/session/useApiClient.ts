import type { ApiClient } from '../../api/apiTypes';
import { useDataClient } from './dataClientContext';
import { useSession } from './useSession';

/** Returns the signed-in account's client, or one without a token. Use with `unwrapResponse`. */
export function useApiClient(): ApiClient {
  const { publicApi } = useDataClient();
  const session = useSession();
  return session.status === 'signedIn' ? session.account.api : publicApi;
}
