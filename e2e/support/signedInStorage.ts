import { signInUser, type Credentials } from '../../dev/node/api/users.ts';
import { ACTIVE_PROFILE_KEY, SESSION_KEY } from '../../src/state/storedSession.ts';

/** Returns what the preview's secure store holds after a sign-in and a choice of profile. */
export async function createSignedInStorage(
  apiUrl: string,
  credentials: Credentials,
  profileId: string | undefined,
): Promise<{ name: string; value: string }[]> {
  const { accessToken, refreshToken, user } = await signInUser(apiUrl, credentials);
  return [
    { name: SESSION_KEY, value: JSON.stringify({ accessToken, refreshToken, user }) },
    ...(profileId ? [{ name: ACTIVE_PROFILE_KEY, value: profileId }] : []),
  ];
}
