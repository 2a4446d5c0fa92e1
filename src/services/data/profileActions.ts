import type { ProfileFields } from '../../../domain/profiles/profile.ts';
import type { SecureStore } from '../../platform/secureStore/SecureStore';
import type { AccountStateStore } from '../../state/accountState';
import { ACTIVE_PROFILE_KEY } from '../../state/storedSession';
import { enqueueChanges, type LocalChange } from '../../storage/outbox';
import { eraseProfileData, markProfileCreatedLocally } from '../../storage/profileStore';
import { pullProfileList } from '../sync/pullProfileList';
import type { SyncContext } from '../sync/syncContext';
import type { SyncEngine } from '../sync/syncEngine';

/** Each action resolves after the account's state shows its effect. */
export type ProfileActions = {
  selectProfile(profileId: string | null): Promise<void>;
  /** Creates a profile, or with `profileId` edits one. Works offline. Returns the id. */
  saveProfile(fields: ProfileFields, profileId?: string): Promise<string>;
  /** Fetches the profile list, or throws `ApiError`. New profiles' records follow afterwards. */
  refreshProfiles(): Promise<void>;
  /** Erases this phone's copy of a profile, unsent items included. The server is not told. */
  eraseProfile(profileId: string): Promise<void>;
  withdrawResearchConsent(profileId: string): Promise<void>;
};

type ProfileActionDependencies = {
  context: SyncContext;
  state: AccountStateStore;
  sync: SyncEngine;
  secureStore: SecureStore;
  reloadSnapshot(): Promise<void>;
};

export function createProfileActions(dependencies: ProfileActionDependencies): ProfileActions {
  const { context, state, sync, secureStore, reloadSnapshot } = dependencies;
  const { database, createUuid } = context;

  async function saveChange(change: LocalChange, { isNewProfile = false } = {}): Promise<void> {
    await database.write(async (transaction) => {
      if (isNewProfile) await markProfileCreatedLocally(transaction, change.id);
      return [await enqueueChanges(transaction, change.id, [change], createUuid)];
    });
    await reloadSnapshot();
  }

  return {
    async selectProfile(profileId) {
      state.setState({ activeProfileId: profileId });
      if (profileId === null) await secureStore.deleteItem(ACTIVE_PROFILE_KEY);
      else await secureStore.setItem(ACTIVE_PROFILE_KEY, profileId);
    },

    async saveProfile(fields, id = createUuid()) {
      const isNewProfile = !state.getState().profiles.some((profile) => profile.id === id);
      await saveChange({ collection: 'profiles', id, fields }, { isNewProfile });
      return id;
    },

    async refreshProfiles() {
      await pullProfileList(context);
      await reloadSnapshot();
      void sync.syncNow();
    },

    async eraseProfile(profileId) {
      // A response that is already in flight would store the profile again.
      const isLost = state.getState().lostProfiles.some(({ id }) => id === profileId);
      if (!isLost) await sync.waitForCurrentSync();
      await eraseProfileData(database, profileId);
      await reloadSnapshot();
    },

    withdrawResearchConsent: (profileId) =>
      saveChange({ collection: 'research-consent', id: profileId, fields: null }),
  };
}
