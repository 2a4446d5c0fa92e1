import type { StoreApi } from 'zustand/vanilla';

import { createApiClient } from '../../api/apiClient';
import type { ApiClient, Credentials } from '../../api/apiTypes';
import { createTokenSource } from '../../api/tokenSource';
import { deleteStoredSession, writeStoredSession } from '../../state/storedSession';
import { eraseAccountDatabase } from '../../storage/accountDatabase';
import type { SerialQueue } from '../../storage/serialQueue';
import { openAccount } from './account';
import type { DataServices, Session } from './sessionTypes';

/** Neither method has any effect once the session has ended. */
export type OpenSession = {
  update(changes: Partial<Credentials>): Promise<void>;
  /** Ends the session. Without a reason it is a deliberate sign-out, which erases the data. */
  end(reason: 'expired' | null): Promise<void>;
};

type SessionDependencies = {
  services: DataServices;
  publicApi: ApiClient;
  sessionStore: StoreApi<Session>;
  /** Orders the writes to the stored session with the opening and closing of databases. */
  enqueueTransition: SerialQueue;
};

/** Opens the account of `initialCredentials`, and publishes it as signed in. */
export async function openSession(
  { services, publicApi, sessionStore, enqueueTransition }: SessionDependencies,
  initialCredentials: Credentials,
): Promise<OpenSession> {
  let credentials: Credentials | null = initialCredentials;

  async function updateSession(changes: Partial<Credentials>): Promise<void> {
    if (!credentials) return;
    const updatedCredentials = { ...credentials, ...changes };
    credentials = updatedCredentials;

    sessionStore.setState({ user: updatedCredentials.user });
    await enqueueTransition(() => writeStoredSession(services.secureStore, updatedCredentials));
  }

  async function endSession(reason: 'expired' | null): Promise<void> {
    if (!credentials) return;
    const { refreshToken } = credentials;
    credentials = null;

    sessionStore.setState({ status: 'signedOut', reason }, true);
    if (reason === null) {
      // A failure is harmless: no copy of the tokens remains, and the server's session expires.
      publicApi.POST('/auth/logout', { body: { refreshToken } }).catch(() => undefined);
    }
    await enqueueTransition(async () => {
      await deleteStoredSession(services.secureStore);
      await account.database.close();
      if (reason === null) await eraseAccountDatabase(services, account.userId);
    });
  }

  const tokenSource = createTokenSource({
    publicApi,
    getTokens: () => credentials,
    onRefreshed: updateSession,
    onRefused: () => endSession('expired'),
  });
  const { user } = initialCredentials;
  const account = await openAccount(services, user.id, createApiClient(services, tokenSource));
  sessionStore.setState({ status: 'signedIn', user, account }, true);

  return { update: updateSession, end: endSession };
}
