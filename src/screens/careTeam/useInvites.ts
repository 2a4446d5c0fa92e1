import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { InviteRole } from '../../../domain/invites/invite.ts';
import type { components } from '../../api/schema';
import { unwrapResponse } from '../../api/unwrapResponse';
import { useApiClient } from '../../services/session/useApiClient';

export type Invite = components['schemas']['Invite'];

type Invites = {
  query: UseQueryResult<Invite[]>;
  createInvite: (role: InviteRole) => Promise<void>;
  revokeInvite: (code: string) => Promise<void>;
};

/** Lists the open invites, again whenever `memberCount` changes, since joining uses a code up. */
export function useInvites(profileId: string, memberCount: number): Invites {
  const api = useApiClient();
  const params = { path: { profileId } };
  const query = useQuery({
    queryKey: ['invites', profileId, memberCount],
    queryFn: async () =>
      (await unwrapResponse(api.GET('/profiles/{profileId}/invites', { params }))).items,
    staleTime: 0,
  });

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
