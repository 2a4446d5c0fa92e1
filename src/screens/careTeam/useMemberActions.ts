import { unwrapResponse } from '../../api/unwrapResponse';
import {
  requestConfirmation,
  type ConfirmationOptions,
} from '../../components/overlays/confirmationStore';
import { showToast } from '../../components/overlays/toastStore';
import { translate } from '../../i18n/translate';
import { useProfileActions } from '../../services/data/useProfileActions';
import { useApiClient } from '../../services/session/useApiClient';
import { useCurrentUser } from '../../services/session/useCurrentUser';
import { useSyncNow } from '../../services/sync/useSyncNow';
import type { Member } from '../../storage/recordTypes';
import { showErrorToast } from '../shared/describeError';

/** Each action asks for confirmation, and shows its own failure. */
type MemberActions = {
  transferOwnership: (member: Member) => Promise<void>;
  removeMember: (member: Member) => Promise<void>;
  leaveProfile: () => Promise<void>;
};

async function runIfConfirmed(
  confirmation: ConfirmationOptions,
  action: () => Promise<void>,
): Promise<void> {
  if (await requestConfirmation(confirmation)) await action().catch(showErrorToast);
}

export function useMemberActions(profile: { id: string; name: string }): MemberActions {
  const api = useApiClient();
  const user = useCurrentUser();
  const { eraseProfile } = useProfileActions();
  const syncNow = useSyncNow();
  const profileId = profile.id;

  async function deleteMembership(userId: string): Promise<void> {
    const path = { profileId, userId };
    await unwrapResponse(
      api.DELETE('/profiles/{profileId}/members/{userId}', { params: { path } }),
    );
  }

  function transferOwnership({ userId, name }: Member): Promise<void> {
    const confirmation = {
      title: translate('careTeam.transfer.title', { name }),
      message: translate('careTeam.transfer.message'),
      confirmLabel: translate('careTeam.transfer.action'),
    };
    return runIfConfirmed(confirmation, async () => {
      await unwrapResponse(
        api.PUT('/profiles/{profileId}/owner', {
          params: { path: { profileId } },
          body: { userId },
        }),
      );
      await syncNow();
      showToast({ message: translate('careTeam.transfer.done', { name }) });
    });
  }

  function removeMember({ userId, name }: Member): Promise<void> {
    const confirmation = {
      title: translate('careTeam.remove.title', { name }),
      message: translate('careTeam.remove.message'),
      confirmLabel: translate('careTeam.remove.confirm'),
      isDestructive: true,
    };
    return runIfConfirmed(confirmation, async () => {
      await deleteMembership(userId);
      await syncNow();
      showToast({ message: translate('careTeam.remove.done', { name }) });
    });
  }

  function leaveProfile(): Promise<void> {
    const confirmation = {
      title: translate('careTeam.leave.title', { name: profile.name }),
      message: translate('careTeam.leave.message'),
      confirmLabel: translate('careTeam.leave.confirm'),
      isDestructive: true,
    };
    return runIfConfirmed(confirmation, async () => {
      // Pending entries are sent while the membership still permits it.
      await syncNow();
      await deleteMembership(user.id);
      await eraseProfile(profileId);
    });
  }

  return { transferOwnership, removeMember, leaveProfile };
}
