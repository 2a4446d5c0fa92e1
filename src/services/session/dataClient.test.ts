import { unwrapResponse } from '../../api/unwrapResponse';
import { buildFoodEntry, buildRegistration } from '../../../dev/testing/factories';
import { createTestPhone } from '../../../dev/testing/testPhone';

async function createPhoneWithUnsentEntry() {
  const testPhone = await createTestPhone();
  const { phone, account, profileId } = testPhone;
  await account.records.saveRecord(profileId, 'food-entries', buildFoodEntry());
  return {
    ...testPhone,
    getSession: () => phone.client.sessionStore.getState(),
    listEntries: () => phone.account.records.listRecords(profileId, 'food-entries'),
  };
}

describe('launch', () => {
  it('restores the account, its profile and unsent items without a network', async () => {
    const { phone, profileId, listEntries } = await createPhoneWithUnsentEntry();
    phone.setOnline(false);

    await phone.restart();

    expect(phone.account.state.getState().activeProfileId).toBe(profileId);
    expect(await listEntries()).toMatchObject([{ syncState: 'pending' }]);
  });

  it('reports a database that does not open', async () => {
    const { phone, getSession } = await createPhoneWithUnsentEntry();
    phone.databaseDriver.failingStatements = /./;

    await phone.restart();

    expect(getSession().status).toBe('unavailable');
  });

  it('keeps the data of a database that did not open for a retry', async () => {
    const { phone, listEntries } = await createPhoneWithUnsentEntry();
    phone.databaseDriver.failingStatements = /./;
    await phone.restart();

    phone.databaseDriver.failingStatements = null;
    await phone.client.restoreSession();

    expect(await listEntries()).toHaveLength(1);
  });
});

describe('an expired access token', () => {
  it('is refreshed once for concurrent requests', async () => {
    const { server, account } = await createTestPhone();
    server.accounts.expireAccessTokens();

    await Promise.all([1, 2, 3].map(() => unwrapResponse(account.api.GET('/profiles'))));

    expect(server.requests.filter(({ path }) => path === '/auth/refresh')).toHaveLength(1);
  });

  it('is replaced in the stored session', async () => {
    const { server, phone, account } = await createTestPhone();
    server.accounts.expireAccessTokens();
    await account.sync.syncNow();
    server.requests.length = 0;

    await phone.restart();
    await phone.account.sync.syncNow();

    expect(server.requests.map(({ path }) => path)).not.toContain('/auth/refresh');
  });

  it.each([
    ['has no response', () => Promise.reject(new TypeError('Network request failed'))],
    ['gets 500', () => new Response('', { status: 500 })],
    ["gets a proxy's 401", () => new Response('Sign in to this network', { status: 401 })],
  ])('does not sign out when the refresh %s', async (_, handler) => {
    const { server, account, getSession } = await createPhoneWithUnsentEntry();
    server.accounts.expireAccessTokens();
    server.addRoute('POST /auth/refresh', handler);

    await account.sync.syncNow();

    expect(getSession().status).toBe('signedIn');
  });
});

describe('a refused refresh', () => {
  async function createExpiredPhone() {
    const testPhone = await createPhoneWithUnsentEntry();
    testPhone.server.accounts.endSessions();
    await testPhone.account.sync.syncNow();
    return testPhone;
  }

  it('signs out with the reason', async () => {
    const { getSession } = await createExpiredPhone();

    expect(getSession()).toEqual({ status: 'signedOut', reason: 'expired' });
  });

  it('keeps unsent items for the same account', async () => {
    const { phone, registration, listEntries } = await createExpiredPhone();

    await phone.client.signIn(registration);
    await phone.account.sync.syncNow();

    expect(await listEntries()).toMatchObject([{ syncState: 'synced' }]);
  });

  it('shows another account none of its data', async () => {
    const { phone, listEntries } = await createExpiredPhone();

    await phone.client.register(buildRegistration());

    expect(phone.account.state.getState()).toMatchObject({ profiles: [], activeProfileId: null });
    expect(await listEntries()).toEqual([]);
  });
});

describe('sign-out', () => {
  it('erases the database and every secret, even offline', async () => {
    const { phone } = await createPhoneWithUnsentEntry();
    phone.setOnline(false);

    await phone.client.signOut();

    expect([...phone.secureItems, ...phone.databaseDriver.files]).toEqual([]);
  });

  it('notifies listeners', async () => {
    const { phone } = await createTestPhone();
    const listener = jest.fn();
    phone.client.addSignOutListener(listener);

    await phone.client.signOut();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it("stops the previous account's client after another account signs in", async () => {
    const { phone, account } = await createTestPhone();
    await phone.client.signOut();
    await phone.client.register(buildRegistration());

    const request = unwrapResponse(account.api.GET('/profiles'));

    await expect(request).rejects.toMatchObject({ code: 'unauthenticated' });
  });
});

it('keeps an updated user across a restart', async () => {
  const { phone, getSession } = await createPhoneWithUnsentEntry();

  await phone.client.updateSession({ user: { ...getSession().user, name: 'Renamed' } });
  await phone.restart();

  expect(getSession().user.name).toBe('Renamed');
});
