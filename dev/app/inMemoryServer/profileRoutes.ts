import type { ProfileFields } from '../../../domain/profiles/profile.ts';
import type { User } from '../../../src/api/apiTypes';
import type { Accounts } from './accounts';
import { createRoute, InMemoryError, type InMemoryRequest, type Route } from './routing';
import {
  applyProfileDefaults,
  createStoredProfile,
  toMemberProfile,
  writeRecord,
  type StoredProfile,
} from './storedProfile';

const DEFAULT_PAGE_SIZE = 500;

type Membership = { profile: StoredProfile; user: User };

/** Runs `write` unless the user has sent the request's idempotency key before. */
function writeOnce({ profile, user }: Membership, request: InMemoryRequest, write: () => void) {
  const key = request.headers.get('Idempotency-Key');
  if (profile.idempotencyKeys.has(`${user.id}/${key}`)) return;
  if (key !== null) profile.idempotencyKeys.add(`${user.id}/${key}`);
  write();
}

function listChanges({ profile, user }: Membership, query: URLSearchParams): object {
  const limit = Number(query.get('limit') ?? DEFAULT_PAGE_SIZE);
  const changes = [...profile.records.values()]
    .filter(({ version }) => version > Number(query.get('cursor')))
    .sort((first, second) => first.version - second.version);
  const items = changes.slice(0, limit).map(({ creation, ...item }) => item);
  const hasMore = changes.length > limit;

  return {
    items,
    profile: toMemberProfile(profile, user),
    members: profile.members,
    authors: profile.members.map(({ userId, name }) => ({ userId, name })),
    cursor: String(hasMore ? items.at(-1)?.version : profile.fields.version),
    hasMore,
    isReset: false,
  };
}

export function createProfileRoutes(
  accounts: Accounts,
  profiles: Map<string, StoredProfile>,
): Route[] {
  function authorizeMember(request: InMemoryRequest): Membership {
    const user = accounts.authenticateRequest(request);
    const profile = profiles.get(request.params[0] ?? '');
    if (!profile || !toMemberProfile(profile, user)) throw new InMemoryError(403, 'forbidden');
    return { profile, user };
  }

  function updateProfile(request: InMemoryRequest, changes: Partial<StoredProfile['fields']>) {
    const { profile, user } = authorizeMember(request);
    writeOnce({ profile, user }, request, () => {
      profile.fields = { ...profile.fields, ...changes, version: profile.fields.version + 1 };
    });
    return toMemberProfile(profile, user);
  }

  function updateRecord(request: InMemoryRequest, fields: object | null) {
    const { profile, user } = authorizeMember(request);
    const [, collection = '', id = ''] = request.params;
    writeOnce({ profile, user }, request, () =>
      writeRecord(profile, user, { collection, id, fields }),
    );
    const { record, version } = profile.records.get(`${collection}/${id}`) ?? {};
    return record ?? { id, version, deleted: true };
  }

  return [
    createRoute('GET /profiles', (request) => {
      const user = accounts.authenticateRequest(request);
      const items = [...profiles.values()].flatMap((each) => toMemberProfile(each, user) ?? []);
      return { items };
    }),

    createRoute('PUT /profiles/:profileId', (request) => {
      const [id = ''] = request.params;
      const fields = applyProfileDefaults(request.body as ProfileFields);
      const user = accounts.authenticateRequest(request);
      if (!profiles.has(id)) profiles.set(id, createStoredProfile(id, fields, user));
      return updateProfile(request, fields);
    }),

    // The id stays in use, so that a later PUT cannot create the profile again.
    createRoute('DELETE /profiles/:profileId', (request) => {
      authorizeMember(request).profile.members = [];
      return new Response(null, { status: 204 });
    }),

    createRoute('DELETE /profiles/:profileId/research-consent', (request) =>
      updateProfile(request, {
        researchOptIn: false,
        researchOptInAt: null,
        researchConsentedByUserId: null,
      }),
    ),

    createRoute('GET /profiles/:profileId/changes', (request) =>
      listChanges(authorizeMember(request), request.query),
    ),

    createRoute('PUT /profiles/:profileId/:collection/:recordId', (request) =>
      updateRecord(request, request.body as object),
    ),

    createRoute('DELETE /profiles/:profileId/:collection/:recordId', (request) =>
      updateRecord(request, null),
    ),
  ];
}
