import { describe, expect, it } from 'vitest';
import { SCOPE_PREFIX } from '../../../dev/node/doubles/googleHealth/doubleState.ts';
import { runPendingJobs } from '../support/jobs.ts';
import { addMember, createProfile } from '../support/profiles.ts';
import {
  ALL_SCOPES,
  connectAccount,
  grantConsent,
  listLinks,
  postConnection,
  postImport,
  startAuthorization,
  startVendorServer,
} from './vendor.ts';

const { server, createWearer, createConnectedWearer } = await startVendorServer();

it('requests offline access to exactly three read-only scopes, with PKCE', async () => {
  const url = await startAuthorization((await createWearer()).profile);

  expect(Object.fromEntries(url.searchParams)).toMatchObject({
    access_type: 'offline',
    prompt: 'consent',
    code_challenge_method: 'S256',
    scope: ALL_SCOPES.map((scope) => SCOPE_PREFIX + scope).join(' '),
  });
});

describe('GET /google-health/callback', () => {
  it('redirects to the app', async () => {
    const wearer = await createWearer();
    const { state, code } = await grantConsent(wearer);

    const response = await server.api.get('/google-health/callback').query({ state, code });

    expect(response.status).toBe(302);
    expect(response.headers.location).toBe(`plumtally://google-health?state=${state}&code=${code}`);
  });

  it('links nothing', async () => {
    const wearer = await createWearer();

    await server.api
      .get('/google-health/callback')
      .query(await grantConsent(wearer))
      .expect(302);

    expect(await listLinks(wearer.profile)).toEqual([]);
  });

  it('returns to the app without a code when the user cancels', async () => {
    const response = await server.api.get('/google-health/callback?state=s&error=access_denied');

    expect(response.headers.location).toBe('plumtally://google-health?state=s');
  });
});

describe('POST /profiles/:profileId/google-health/connection', () => {
  it('creates a connected vendor link', async () => {
    const { profile } = await createConnectedWearer();

    expect(await listLinks(profile)).toMatchObject([
      { kind: 'vendor', provider: 'googleHealth', status: 'connected', missingMetrics: [] },
    ]);
  });

  it('accepts a state only once', async () => {
    const wearer = await createWearer();
    const parameters = await grantConsent(wearer);
    await postConnection(wearer.profile, parameters).expect(204);

    const response = await postConnection(wearer.profile, parameters);

    expect(response.body.message).toContain('state is unknown, used or expired');
  });

  it('refuses a member who did not start the flow', async () => {
    const wearer = await createWearer();
    const caregiver = await addMember(server, wearer.profile);

    const response = await postConnection(wearer.profile, await grantConsent(wearer), caregiver);

    expect(response.body.code).toBe('vendor_authorization_invalid');
  });

  it('refuses a state that was issued for another profile', async () => {
    const wearer = await createWearer();
    const otherProfile = await createProfile(wearer.profile.owner);

    const response = await postConnection(otherProfile, await grantConsent(wearer));

    expect(response.body.code).toBe('vendor_authorization_invalid');
  });

  it('refuses an expired state', async () => {
    const wearer = await createWearer();
    const parameters = await grantConsent(wearer);
    await server.pool.query('UPDATE google_health_authorizations SET expires_at = now()');

    const response = await postConnection(wearer.profile, parameters);

    expect(response.body.code).toBe('vendor_authorization_invalid');
  });

  it('refuses a code that Google does not accept', async () => {
    const wearer = await createWearer();
    const { state } = await grantConsent(wearer);

    const response = await postConnection(wearer.profile, { state, code: 'unknown' });

    expect(response.body.code).toBe('vendor_authorization_invalid');
  });

  it.each([
    ['an account without a health profile', { hasHealthProfile: false }, 'vendor_account_missing'],
    ['a grant without scopes', { scopes: [] }, 'vendor_permission_missing'],
  ])('refuses and revokes %s', async (_title, consent, expectedCode) => {
    const wearer = await createWearer();

    const response = await postConnection(wearer.profile, await grantConsent(wearer, consent));

    expect(response.body.code).toBe(expectedCode);
    expect(wearer.account.refreshTokens).toEqual([]);
    expect(await listLinks(wearer.profile)).toEqual([]);
  });

  it("refuses another profile's Google account", async () => {
    const { account } = await createConnectedWearer();
    const { profile } = await createWearer();

    const response = await postConnection(profile, await grantConsent({ profile, account }));

    expect(response.body.code).toBe('vendor_account_in_use');
  });

  it('leaves a profile connected when another is refused its Google account', async () => {
    const { profile: firstProfile, account } = await createConnectedWearer();
    const { profile } = await createWearer();

    await postConnection(profile, await grantConsent({ profile, account })).expect(409);

    await runPendingJobs(server);
    await postImport(firstProfile).expect(204);
    expect(await listLinks(firstProfile)).toMatchObject([{ status: 'connected' }]);
  });

  it('keeps the grant and one link when the same account connects again', async () => {
    const wearer = await createConnectedWearer();

    await connectAccount(wearer);

    await runPendingJobs(server);
    await postImport(wearer.profile).expect(204);
    expect(await listLinks(wearer.profile)).toMatchObject([{ status: 'connected' }]);
  });

  it('revokes the previous account when another replaces it', async () => {
    const { profile, account: previousAccount } = await createConnectedWearer();

    await connectAccount({ profile, account: (await createWearer()).account });

    await runPendingJobs(server);
    expect(previousAccount.refreshTokens).toEqual([]);
  });
});
