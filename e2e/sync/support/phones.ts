import { expect } from '@playwright/test';
import { sendRequest } from '../../../dev/node/api/sendRequest.ts';
import { signInUser, type ApiUser } from '../../../dev/node/api/users.ts';
import {
  createSimulatedPhone,
  type SimulatedPhone,
} from '../../../dev/node/simulatedPhone/simulatedPhone.ts';
import type { NetworkServices } from '../../../src/api/apiClient.ts';
import type { ChangePage } from '../../../src/storage/changePages.ts';
import { buildFoodEntry } from '../../../dev/testing/factories.ts';

const SETTLE_TIMEOUT_MS = 240_000;

/** Returns a phone on which `user` has signed in and synced once. */
export async function signInPhone(user: ApiUser, network: Partial<NetworkServices> = {}) {
  const phone = createSimulatedPhone({ apiUrl: user.apiUrl, fetch, ...network });
  await phone.client.signIn({ email: user.email, password: user.password });
  await phone.account.sync.syncNow();
  return phone;
}

/** Saves entries without syncing, and returns their ids. */
export function saveEntries(phone: SimulatedPhone, profileId: string, entryCount: number) {
  const write = { collection: 'food-entries' as const, fields: buildFoodEntry() };
  return phone.account.records.saveRecords(profileId, Array(entryCount).fill(write));
}

/** Retries as the app's scheduler would, until each phone in turn has synced without a failure. */
export async function syncUntilSettled(...phones: SimulatedPhone[]) {
  for (const phone of phones) {
    await expect
      .poll(() => phone.account.sync.syncNow(), { intervals: [20], timeout: SETTLE_TIMEOUT_MS })
      .toMatchObject({ hasSyncFailed: false });
  }
}

/** Reads the profile's live records from the server, without the app's code. */
export async function listServerRecords(user: ApiUser, profileId: string) {
  const caller = await signInUser(user.apiUrl, user);
  const items: ChangePage['items'] = [];
  let page = { cursor: '', hasMore: true };
  while (page.hasMore) {
    const path = `/profiles/${profileId}/changes?cursor=${page.cursor}`;
    const nextPage = await sendRequest<ChangePage>(caller, 'GET', path);
    items.push(...nextPage.items);
    page = nextPage;
  }
  return items.filter(({ record }) => record !== null);
}

/** Asserts that the server holds exactly the entries `ids`, and each phone the same copies. */
export async function expectEntriesEverywhere(
  ids: string[],
  { user, profileId, phones }: { user: ApiUser; profileId: string; phones: SimulatedPhone[] },
) {
  const serverItems = await listServerRecords(user, profileId);
  expect(serverItems.map(({ id }) => id).sort()).toEqual([...ids].sort());

  const expectedEntries = Object.fromEntries(
    serverItems.map(({ id, record }) => [id, { ...record, syncState: 'synced' }]),
  );
  for (const phone of phones) {
    const entries = await phone.account.records.listRecords(profileId, 'food-entries');
    expect(entries).toHaveLength(ids.length);
    expect(Object.fromEntries(entries.map((entry) => [entry.id, entry]))).toEqual(expectedEntries);
  }
}
