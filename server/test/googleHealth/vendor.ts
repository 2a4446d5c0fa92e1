import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { afterAll } from 'vitest';
import {
  createDoubleEnvironment,
  createGoogleHealthDouble,
} from '../../../dev/node/doubles/googleHealth/doubleServer.ts';
import { getOrCreateAccount } from '../../../dev/node/doubles/googleHealth/doubleState.ts';
import { createProfile, type TestProfile } from '../support/profiles.ts';
import { startTestServer } from '../support/testServer.ts';
import { createUser } from '../support/users.ts';

export const ALL_SCOPES = [
  'activity_and_fitness.readonly',
  'health_metrics_and_measurements.readonly',
  'sleep.readonly',
];

type ConsentOptions = { scopes?: string[]; hasHealthProfile?: boolean };

/** Starts the double, and a server whose Google endpoints all point at it, until the file ends. */
export async function startVendorServer() {
  const double = createGoogleHealthDouble();
  await once(double.httpServer.listen(0, '127.0.0.1'), 'listening');
  afterAll(() => double.httpServer.close().closeAllConnections());
  const doubleUrl = `http://127.0.0.1:${(double.httpServer.address() as AddressInfo).port}`;
  const server = await startTestServer({
    ...createDoubleEnvironment(doubleUrl, 'http://127.0.0.1'),
    LOG_LEVEL: 'debug',
  });

  /** Returns a new profile and a Google account that is not yet connected to it. */
  async function createWearer() {
    const profile = await createProfile(await createUser(server));
    return { profile, account: getOrCreateAccount(double.state, randomUUID()) };
  }

  async function createConnectedWearer() {
    const wearer = await createWearer();
    await connectAccount(wearer);
    return wearer;
  }

  return { server, double, createWearer, createConnectedWearer };
}

type Wearer = { profile: TestProfile; account: { id: string } };

export async function startAuthorization(profile: TestProfile, user = profile.owner) {
  const response = await user.api.post(`${profile.path}/google-health/authorizations`).expect(201);
  return new URL(response.body.url);
}

/** Submits the double's consent page, and returns the parameters of its redirect. */
export async function grantConsent(
  { profile, account }: Wearer,
  { scopes = ALL_SCOPES, hasHealthProfile = true }: ConsentOptions = {},
  user = profile.owner,
) {
  const body = new URLSearchParams({ account: account.id, decision: 'allow' });
  for (const scope of scopes) body.append('scope', scope);
  if (!hasHealthProfile) body.set('hasNoHealthProfile', 'on');
  const consentUrl = await startAuthorization(profile, user);
  const response = await fetch(consentUrl, { method: 'POST', body, redirect: 'manual' });
  return Object.fromEntries(new URL(response.headers.get('Location') ?? '').searchParams);
}

export function postConnection(profile: TestProfile, body: object, user = profile.owner) {
  return user.api.post(`${profile.path}/google-health/connection`).send(body);
}

export async function connectAccount(
  wearer: Wearer,
  options?: ConsentOptions,
  user = wearer.profile.owner,
) {
  await postConnection(wearer.profile, await grantConsent(wearer, options, user), user).expect(204);
}

export function postImport({ owner, path }: TestProfile) {
  return owner.api.post(`${path}/google-health/imports`);
}

export function deleteConnection({ owner, path }: TestProfile) {
  return owner.api.delete(`${path}/google-health/connection`);
}

export async function listLinks({ owner, path }: TestProfile) {
  return (await owner.api.get(`${path}/device-links`).expect(200)).body.items;
}

/** Returns the profile's daily activities, keyed by date. */
export async function getActivities({ owner, path }: TestProfile) {
  const { items } = (await owner.api.get(`${path}/daily-activities`).expect(200)).body;
  return Object.fromEntries(items.map((activity: { date: string }) => [activity.date, activity]));
}
