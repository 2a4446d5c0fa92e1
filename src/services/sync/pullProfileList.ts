import { ApiError } from '../../api/ApiError';
import type { ApiClient } from '../../api/apiTypes';
import { unwrapResponse } from '../../api/unwrapResponse';
import { listServerProfiles, storeProfileList } from '../../storage/profileStore';
import type { ServerProfile } from '../../storage/recordTypes';
import { omitMetadata } from '../../storage/writableFields';
import { putProfile } from './sendOutboxItem';
import type { SyncContext } from './syncContext';
import { isForbidden, isPermanentRefusal } from './syncErrors';

/**
 * Re-sends a profile, or an edit of it, that a restore from backup lost. Returns null when the
 * server refuses, as it does for a deleted or foreign id.
 */
async function recoverProfile(
  api: ApiClient,
  profile: ServerProfile,
): Promise<ServerProfile | null> {
  try {
    const fields = omitMetadata('profiles', profile);
    return await putProfile(api, profile.id, fields, { recoveredVersion: profile.fieldsVersion });
  } catch (error) {
    if (error instanceof ApiError && (isForbidden(error) || isPermanentRefusal(error))) return null;
    throw error;
  }
}

/** Only the owner re-creates an unlisted profile, because whoever creates it becomes its owner. */
function isRecoveryNeeded(known: ServerProfile, listed: ServerProfile | undefined): boolean {
  return listed ? listed.fieldsVersion < known.fieldsVersion : known.role === 'owner';
}

/** Stores the profiles that the user can reach, and erases the records of the others. */
export async function pullProfileList({ api, database }: SyncContext): Promise<void> {
  // Read before the request, so that a profile acknowledged meanwhile does not count as lost.
  const knownProfiles = await listServerProfiles(database);
  const { items } = await unwrapResponse(api.GET('/profiles'));

  const profilesById = new Map<string, ServerProfile>(items.map((item) => [item.id, item]));
  for (const profile of knownProfiles) {
    if (!isRecoveryNeeded(profile, profilesById.get(profile.id))) continue;
    const recoveredProfile = await recoverProfile(api, profile);
    if (recoveredProfile) profilesById.set(profile.id, recoveredProfile);
  }
  const lostProfiles = knownProfiles.filter(({ id }) => !profilesById.has(id));
  await storeProfileList(database, [...profilesById.values()], lostProfiles);
}
