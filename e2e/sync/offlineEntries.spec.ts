import { expect, test } from '../support/test.ts';
import { dropResponse, injectWriteFault } from './support/faultInjection.ts';
import {
  expectEntriesEverywhere,
  listServerRecords,
  saveEntries,
  signInPhone,
  syncUntilSettled,
} from './support/phones.ts';

test('a save that is retried after the server stored it without answering is one entry', async ({
  user,
  profile,
}) => {
  const fetch = injectWriteFault((writeNumber) => writeNumber === 1, dropResponse);
  const phone = await signInPhone(user, { fetch });
  await saveEntries(phone, profile.id, 1);

  await syncUntilSettled(phone);

  expect(await listServerRecords(user, profile.id)).toHaveLength(1);
});

test('entries that two phones add to one day offline are both kept', async ({ user, profile }) => {
  const phones = [await signInPhone(user), await signInPhone(user)];
  const ids = [];
  for (const phone of phones) {
    phone.setOnline(false);
    ids.push(...(await saveEntries(phone, profile.id, 1)));
  }

  for (const phone of phones) phone.setOnline(true);
  for (const phone of [...phones, ...phones]) await syncUntilSettled(phone);

  await expectEntriesEverywhere(ids, { user, profileId: profile.id, phones });
});
