import type { SyncError, SyncProgress } from '../../state/accountState';
import { listPushableProfileIds } from '../../storage/outbox';
import { listServerProfiles } from '../../storage/profileStore';
import { pullChanges } from './pullChanges';
import { pullProfileList } from './pullProfileList';
import { pushChanges } from './pushChanges';
import type { SyncContext } from './syncContext';
import { isConnectionError, toSyncError } from './syncErrors';

export type SyncResult = Pick<SyncProgress, 'hasSyncFailed' | 'accountError' | 'profileErrors'> & {
  /** The server's `Retry-After`, or 0. */
  retryAfterSeconds: number;
};

/** Runs one step. Only a connection error is thrown, because it would fail every later step too. */
async function runStep(step: Promise<void>): Promise<SyncError | null> {
  try {
    await step;
    return null;
  } catch (error) {
    if (isConnectionError(error)) throw error;
    return toSyncError(error);
  }
}

/** Lists the profiles, pushes, then pulls, `firstProfileId` first. Never rejects. */
export async function runSync(
  context: SyncContext,
  firstProfileId: string | null,
): Promise<SyncResult> {
  const profileErrors: Record<string, SyncError> = {};
  let accountError: SyncError | null = null;

  async function syncProfiles(profileIds: string[], step: typeof pushChanges): Promise<void> {
    profileIds.sort((a, b) => Number(b === firstProfileId) - Number(a === firstProfileId));
    for (const profileId of profileIds) {
      const error = await runStep(step(context, profileId));
      if (error) profileErrors[profileId] ??= error;
    }
  }

  try {
    accountError = await runStep(pullProfileList(context));
    await syncProfiles(await listPushableProfileIds(context.database), pushChanges);
    const profileIds = (await listServerProfiles(context.database)).map(({ id }) => id);
    await syncProfiles(profileIds, pullChanges);

    const hasSyncFailed = accountError !== null || Object.keys(profileErrors).length > 0;
    return { hasSyncFailed, accountError, profileErrors, retryAfterSeconds: 0 };
  } catch (error) {
    const failure = { hasSyncFailed: true, profileErrors };
    return isConnectionError(error)
      ? { ...failure, accountError, retryAfterSeconds: error.retryAfterSeconds }
      : { ...failure, accountError: toSyncError(error), retryAfterSeconds: 0 };
  }
}
