import type { Credentials } from '../api/apiTypes';
import type { SecureStore } from '../platform/secureStore/SecureStore';

/** The secure store key of the signed-in user's `Credentials`, as JSON. */
export const SESSION_KEY = 'session';

/** The secure store key of the id of the profile that was last open. */
export const ACTIVE_PROFILE_KEY = 'activeProfileId';

export async function readStoredSession(secureStore: SecureStore): Promise<Credentials | null> {
  return JSON.parse((await secureStore.getItem(SESSION_KEY)) ?? 'null');
}

export function writeStoredSession(
  secureStore: SecureStore,
  credentials: Credentials,
): Promise<void> {
  return secureStore.setItem(SESSION_KEY, JSON.stringify(credentials));
}

export async function deleteStoredSession(secureStore: SecureStore): Promise<void> {
  await secureStore.deleteItem(SESSION_KEY);
  await secureStore.deleteItem(ACTIVE_PROFILE_KEY);
}
