import { Client } from 'pg';
import { expect, test } from '../support/test.ts';
import { startDatabaseProxy } from './support/databaseProxy.ts';
import { injectWriteFault } from './support/faultInjection.ts';
import {
  expectEntriesEverywhere,
  saveEntries,
  signInPhone,
  syncUntilSettled,
} from './support/phones.ts';

/** Runs `injectFault` while the request is inside its transaction, blocked on the profile's row. */
async function interruptTransaction(
  { databaseUrl, profileId },
  sendRequest: () => Promise<Response>,
  injectFault: () => unknown,
) {
  const client = new Client(databaseUrl);
  await client.connect();
  await client.query('BEGIN');
  await client.query('SELECT FROM profiles WHERE id = $1 FOR UPDATE', [profileId]);

  async function interruptWhenBlocked() {
    const sql = 'SELECT FROM pg_locks WHERE pg_backend_pid() = ANY (pg_blocking_pids(pid))';
    await expect.poll(async () => (await client.query(sql)).rowCount).toBeGreaterThan(0);
    await injectFault();
  }

  const response = sendRequest();
  const [, interruption] = await Promise.allSettled([response, interruptWhenBlocked()]);
  await client.end();
  expect(interruption).toMatchObject({ status: 'fulfilled' });
  return response;
}

test('killing the server mid-request loses and doubles no entry', async ({
  backend,
  user,
  profile,
  startServer,
}) => {
  const server = await startServer();
  const target = { databaseUrl: backend.databaseUrl, profileId: profile.id };
  const fetch = injectWriteFault(
    (writeNumber) => writeNumber === 5,
    (sendRequest) => interruptTransaction(target, sendRequest, () => server.stop('SIGKILL')),
  );
  const phone = await signInPhone(user, { apiUrl: server.url, fetch });
  const ids = await saveEntries(phone, profile.id, 10);

  await phone.account.sync.syncNow();
  expect(await server.exitCode).toBeNull();
  expect(phone.account.state.getState().unsentCounts[profile.id].pendingCount).toBe(6);
  await startServer({ PORT: String(server.port) });
  await syncUntilSettled(phone);

  await expectEntriesEverywhere(ids, { user, profileId: profile.id, phones: [phone] });
});

test('a PostgreSQL outage mid-request shows an error, and loses and doubles no entry', async ({
  backend,
  user,
  profile,
  startServer,
}) => {
  const proxy = await startDatabaseProxy(backend.databaseUrl);
  const server = await startServer({ DATABASE_URL: proxy.url });
  const target = { databaseUrl: backend.databaseUrl, profileId: profile.id };
  const fetch = injectWriteFault(
    (writeNumber) => writeNumber === 5,
    (sendRequest) => interruptTransaction(target, sendRequest, () => proxy.setAvailable(false)),
  );
  const phone = await signInPhone(user, { apiUrl: server.url, fetch });
  const ids = await saveEntries(phone, profile.id, 10);

  const { profileErrors } = await phone.account.sync.syncNow();
  expect(profileErrors).toEqual({ [profile.id]: 'server' });
  proxy.setAvailable(true);
  await syncUntilSettled(phone);

  await expectEntriesEverywhere(ids, { user, profileId: profile.id, phones: [phone] });
});

test('phones converge when two instances receive every write at once', async ({
  user,
  profile,
  startServer,
}) => {
  const secondServer = await startServer();
  let requestCount = 0;
  async function fetchFromBothInstances(url: string, init: RequestInit) {
    const urls = [url, url.replace(user.apiUrl, secondServer.url)];
    if (++requestCount % 2 === 0) urls.reverse();
    const [response] = await Promise.all(
      urls.slice(0, init.method === 'PUT' ? 2 : 1).map((each) => fetch(each, init)),
    );
    return response;
  }
  const phones = await Promise.all(
    [1, 2, 3].map(() => signInPhone(user, { fetch: fetchFromBothInstances })),
  );
  const ids = await Promise.all(phones.map((phone) => saveEntries(phone, profile.id, 20)));

  const results = await Promise.all(phones.map((phone) => phone.account.sync.syncNow()));
  await syncUntilSettled(...phones);

  expect(results.filter(({ hasSyncFailed }) => hasSyncFailed)).toEqual([]);
  await expectEntriesEverywhere(ids.flat(), { user, profileId: profile.id, phones });
});
