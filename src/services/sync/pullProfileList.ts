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
 * A database restored from a backup lacks the profiles created since, and this phone may hold the
 * only copy. The server accepts the `PUT` in that case alone: a deleted or foreign id gets 403.
 */
async function recreateProfile(
  api: ApiClient,
  profile: ServerProfile,
): Promise<ServerProfile | null> {
  if (profile.role !== 'owner') return null;
  try {
    return await putProfile(api, profile.id, omitMetadata(profile));
  } catch (error) {
    if (error instanceof ApiError && (isForbidden(error) || isPermanentRefusal(error))) return null;
    throw error;
  }
}

/** Stores the profiles that the user can reach, and erases the records of the others. */
export async function pullProfileList({ api, database }: SyncContext): Promise<void> {
  // Read before the request, so that a profile acknowledged meanwhile does not count as lost.
  const knownProfiles = await listServerProfiles(database);
  const { items } = await unwrapResponse(api.GET('/profiles'));
  const profiles: ServerProfile[] = [...items];
  const lostProfiles: ServerProfile[] = [];

  for (const profile of knownProfiles) {
    if (items.some(({ id }) => id === profile.id)) continue;

    const recreatedProfile = await recreateProfile(api, profile);
    if (recreatedProfile) profiles.push(recreatedProfile);
    else lostProfiles.push(profile);
  }
  await storeProfileList(database, profiles, lostProfiles);
}
