import { expect, it } from 'vitest';
import {
  revokeGrant,
  SCOPE_PREFIX,
  type GoogleAccount,
} from '../../../dev/node/doubles/googleHealth/doubleState.ts';
import { addDays, listDates, toLocalDate } from '../../../domain/dates/localDate.ts';
import { runJob, runPendingJobs } from '../support/jobs.ts';
import {
  connectAccount,
  getActivities,
  listLinks,
  postImport,
  startVendorServer,
} from './vendor.ts';

const { server, double, createWearer, createConnectedWearer } = await startVendorServer();
const TODAY = toLocalDate(new Date());
const RECENT_DATE = addDays(TODAY, -2);

function setRecentSteps({ days }: GoogleAccount, steps: number) {
  days.set(RECENT_DATE, { ...days.get(RECENT_DATE), steps });
}

it('imports every page of the last 30 days on first connect', async () => {
  const { profile, account } = await createConnectedWearer();

  const activities = await getActivities(profile);

  // The margins allow for the wearer's unknown time zone.
  for (const date of listDates({ from: addDays(TODAY, -27), to: addDays(TODAY, -1) })) {
    expect(activities[date]).toMatchObject({ ...account.days.get(date), source: 'googleHealth' });
  }
  expect(activities[addDays(TODAY, -32)]).toBeUndefined();
});

it('adds a nap to the night that ends on the same date', async () => {
  const wearer = await createWearer();
  wearer.account.days = new Map([[RECENT_DATE, { sleepMinutes: 480, napMinutes: 60 }]]);

  await connectAccount(wearer);

  expect((await getActivities(wearer.profile))[RECENT_DATE].sleepMinutes).toBe(540);
});

it.each([
  ['null for a day without steps', { restingHr: 60 }, null],
  ['0 for a measured 0', { steps: 0 }, 0],
])('stores %s', async (_, day, expectedSteps) => {
  const wearer = await createWearer();
  wearer.account.days = new Map().set(RECENT_DATE, day);

  await connectAccount(wearer);

  expect((await getActivities(wearer.profile))[RECENT_DATE]).toMatchObject({
    steps: expectedSteps,
    sleepMinutes: null,
  });
});

it('rewrites only the day that a late upload changed', async () => {
  const { profile, account } = await createConnectedWearer();
  const previousActivities = await getActivities(profile);
  setRecentSteps(account, 123);

  await postImport(profile).expect(204);

  expect(await getActivities(profile)).toEqual({
    ...previousActivities,
    [RECENT_DATE]: expect.objectContaining({ steps: 123 }),
  });
});

it('imports each connected profile in the daily job', async () => {
  const wearers = [await createConnectedWearer(), await createConnectedWearer()];
  for (const { account } of wearers) setRecentSteps(account, 456);

  await runJob(server, 'scheduleGoogleHealthImports');
  await runPendingJobs(server);

  for (const { profile } of wearers) {
    expect((await getActivities(profile))[RECENT_DATE].steps).toBe(456);
  }
});

it('imports only the granted metrics', async () => {
  const wearer = await createWearer();

  await connectAccount(wearer, { scopes: ['sleep.readonly'] });

  expect((await getActivities(wearer.profile))[RECENT_DATE].steps).toBeNull();
});

it('lists the metrics that were not granted as missing', async () => {
  const wearer = await createWearer();

  await connectAccount(wearer, { scopes: ['sleep.readonly'] });

  expect(await listLinks(wearer.profile)).toMatchObject([
    { status: 'connected', missingMetrics: ['steps', 'restingHr'] },
  ]);
});

it('skips a metric whose scope was withdrawn later', async () => {
  const { profile, account } = await createConnectedWearer();
  account.scopes = account.scopes.filter((scope) => scope !== `${SCOPE_PREFIX}sleep.readonly`);

  await postImport(profile).expect(204);

  expect(await listLinks(profile)).toMatchObject([{ missingMetrics: ['sleepMinutes'] }]);
});

it('marks the link revoked on invalid_grant', async () => {
  const { profile, account } = await createConnectedWearer();
  revokeGrant(account);

  await postImport(profile).expect(204);

  expect(await listLinks(profile)).toMatchObject([{ status: 'revoked' }]);
});

it('keeps the imported days on invalid_grant', async () => {
  const { profile, account } = await createConnectedWearer();
  revokeGrant(account);

  await postImport(profile).expect(204);

  expect(await getActivities(profile)).toHaveProperty(RECENT_DATE);
});

it('has no connection to import after invalid_grant', async () => {
  const { profile, account } = await createConnectedWearer();
  revokeGrant(account);
  await postImport(profile).expect(204);

  expect((await postImport(profile)).status).toBe(404);
});

it('refreshes the access token after a 401', async () => {
  const { profile, account } = await createConnectedWearer();
  account.failureStatuses = [401];
  account.accessTokens = [];

  await postImport(profile).expect(204);

  expect(account.accessTokens).toHaveLength(2);
});

it("answers 503, never Google's 401, when the refreshed token is refused too", async () => {
  const { profile, account } = await createConnectedWearer();
  account.failureStatuses = [401, 401];

  const response = await postImport(profile);

  expect([response.status, response.body.code]).toEqual([503, 'vendor_unavailable']);
  expect(await listLinks(profile)).toMatchObject([{ status: 'error' }]);
});

it.each([429, 503, 504])('retries after a %i', async (status) => {
  const { profile, account } = await createConnectedWearer();
  account.failureStatuses = [status, status];

  expect((await postImport(profile)).status).toBe(204);
});

it('connects although the first import fails', async () => {
  const wearer = await createWearer();
  wearer.account.failureStatuses = [503, 503, 503];

  await connectAccount(wearer);

  expect(await listLinks(wearer.profile)).toMatchObject([{ status: 'error', lastSyncAt: null }]);
});

it('completes a failed first import in a job', async () => {
  const wearer = await createWearer();
  wearer.account.failureStatuses = [503, 503, 503];
  await connectAccount(wearer);

  await runPendingJobs(server);

  expect(await listLinks(wearer.profile)).toMatchObject([{ status: 'connected' }]);
  expect(await getActivities(wearer.profile)).toHaveProperty(addDays(TODAY, -27));
});

it('refuses imports past the hourly limit without calling Google', async () => {
  const { profile } = await createConnectedWearer();
  for (let callCount = 1; callCount < 20; callCount++) await postImport(profile).expect(204);
  const exchangeCount = double.exchanges.length;

  expect((await postImport(profile)).status).toBe(429);
  expect(double.exchanges).toHaveLength(exchangeCount);
});
