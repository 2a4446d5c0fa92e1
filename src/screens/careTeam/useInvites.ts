import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { InviteRole } from '../../../domain/invites/invite.ts';
import type { components } from '../../api/schema';
import { unwrapResponse } from '../../api/unwrapResponse';
import { useApiClient } from '../../services/session/useApiClient';
import { useSyncNow } from '../../services/sync/useSyncNow';

const POLL_INTERVAL_MS = 5000;

export type Invite = components['schemas']['Invite'];

type Invites = {
  query: UseQueryResult<Invite[]>;
  createInvite: (role: InviteRole) => Promise<void>;
  revokeInvite: (code: string) => Promise<void>;
};

/** Polls while an invite is open, so that the owner sees a new member join. */
export function useInvites(profileId: string): Invites {
  const api = useApiClient();
  const syncNow = useSyncNow();
  const params = { path: { profileId } };
  const query = useQuery({
    queryKey: ['invites', profileId],
    queryFn: async () =>
      (await unwrapResponse(api.GET('/profiles/{profileId}/invites', { params }))).items,
    staleTime: 0,
    refetchInterval: ({ state }) => (state.data?.length ? POLL_INTERVAL_MS : false),
  });

  // Members arrive through sync, and a code that left the list may have added one.
  const inviteCount = query.data?.length;
  useEffect(() => {
    if (inviteCount !== undefined) void syncNow();
  }, [inviteCount, syncNow]);

  async function createInvite(role: InviteRole): Promise<void> {
    await unwrapResponse(api.POST('/profiles/{profileId}/invites', { params, body: { role } }));
    await query.refetch();
  }

  async function revokeInvite(code: string): Promise<void> {
    const path = { profileId, code };
    await unwrapResponse(
      api.DELETE('/profiles/{profileId}/invites/{code}', { params: { path } }),
    ).finally(query.refetch);
  }

  return { query, createInvite, revokeInvite };
}
