import { createStore } from 'zustand/vanilla';

import { createApiClient } from '../../api/apiClient';
import type { Credentials } from '../../api/apiTypes';
import { unwrapResponse } from '../../api/unwrapResponse';
import { readStoredSession, writeStoredSession } from '../../state/storedSession';
import { createSerialQueue } from '../../storage/serialQueue';
import { openSession, type OpenSession } from './sessionLifecycle';
import type { DataClient, DataServices, Session } from './sessionTypes';

export function createDataClient(services: DataServices): DataClient {
  const publicApi = createApiClient(services);
  const sessionStore = createStore<Session>(() => ({ status: 'restoring' }));
  const enqueueTransition = createSerialQueue();
  const dependencies = { services, publicApi, sessionStore, enqueueTransition };
  let session: OpenSession | null = null;

  function restoreSession(): Promise<void> {
    return enqueueTransition(async () => {
      const { status } = sessionStore.getState();
      if (status === 'signedIn' || status === 'signedOut') return;
      try {
        const credentials = await readStoredSession(services.secureStore);
        if (credentials) session = await openSession(dependencies, credentials);
        else sessionStore.setState({ status: 'signedOut', reason: null }, true);
      } catch {
        sessionStore.setState({ status: 'unavailable' }, true);
      }
    });
  }

  function startSession(credentials: Credentials): Promise<void> {
    return enqueueTransition(async () => {
      if (sessionStore.getState().status === 'signedIn') {
        throw new Error('session status must not be signedIn when a session starts');
      }
      await writeStoredSession(services.secureStore, credentials);
      session = await openSession(dependencies, credentials);
    });
  }

  return {
    sessionStore,
    publicApi,
    connectivity: services.connectivity,
    restoreSession,

    register: async (body) =>
      startSession(await unwrapResponse(publicApi.POST('/auth/register', { body }))),

    signIn: async (body) =>
      startSession(await unwrapResponse(publicApi.POST('/auth/login', { body }))),

    resetPassword: async (body) =>
      startSession(await unwrapResponse(publicApi.POST('/auth/password-reset/confirm', { body }))),

    signOut: async () => session?.end(null),

    updateSession: async ({ user, tokens }) =>
      session?.update({ ...tokens, ...(user && { user }) }),

    addSignOutListener: (listener) =>
      sessionStore.subscribe((current, previous) => {
        if (previous.status === 'signedIn' && current.status === 'signedOut') listener();
      }),

    async getAccount() {
      await restoreSession();
      const current = sessionStore.getState();
      return current.status === 'signedIn' ? current.account : null;
    },
  };
}
