import { unzipSync } from 'fflate';
import { expect, it } from 'vitest';
import { COLLECTION_NAMES } from '../src/modules/records/collections.ts';
import { parseCsv } from './support/csv.ts';
import { createProfile, type TestProfile } from './support/profiles.ts';
import { createRecord } from './support/records.ts';
import { startTestServer } from './support/testServer.ts';
import { createUser } from './support/users.ts';

const server = await startTestServer();
const owner = await createUser(server, { name: 'Parent' });

async function downloadFiles(profile: TestProfile) {
  const response = await owner.api.get(`${profile.path}/export`).responseType('blob').expect(200);
  return unzipSync(response.body);
}

it('has a file for each collection', async () => {
  const profile = await createProfile(owner);
  for (const collection of COLLECTION_NAMES) await createRecord(profile, collection);

  const files = await downloadFiles(profile);

  for (const name of ['profile', 'members', ...COLLECTION_NAMES]) {
    expect(parseCsv(files[`${name}.csv`]), name).toHaveLength(1);
  }
});

it("holds no record of the owner's other profile", async () => {
  const profile = await createProfile(owner);
  await createRecord(await createProfile(owner), 'food-entries');

  expect(parseCsv((await downloadFiles(profile))['food-entries.csv'])).toEqual([]);
});

it.each([
  ['a known amount', 'nutrients.phe_mg', '49'],
  ['an unknown amount', 'nutrients.tyr_mg', ''],
  ['a flag', 'isCounted', 'true'],
  ["the author's name", 'author', 'Parent'],
])('writes %s to the column %s as %j', async (_, column, expectedCell) => {
  const profile = await createProfile(owner);
  await createRecord(profile, 'food-entries');

  const rows = parseCsv((await downloadFiles(profile))['food-entries.csv']);

  expect(rows).toMatchObject([{ [column]: expectedCell }]);
});

it("lists a recipe's ingredients in their own file", async () => {
  const profile = await createProfile(owner);
  const recipe = await createRecord(profile, 'custom-recipes');

  const rows = parseCsv((await downloadFiles(profile))['custom-recipes-ingredients.csv']);

  expect(rows).toMatchObject([{ recordId: recipe.id, grams: '120' }]);
});

it.each([
  ['Crème, "brûlée"\nЁж', 'Crème, "brûlée"\nЁж'],
  ['=1+1', "'=1+1"],
])('exports the food name %j as text', async (foodName, expectedCell) => {
  const profile = await createProfile(owner);
  await createRecord(profile, 'food-entries', { foodName });

  const rows = parseCsv((await downloadFiles(profile))['food-entries.csv']);

  expect(rows).toMatchObject([{ foodName: expectedCell }]);
});

it('starts a file with a UTF-8 byte order mark', async () => {
  const files = await downloadFiles(await createProfile(owner));

  expect(files['profile.csv']?.slice(0, 3)).toEqual(Uint8Array.of(0xef, 0xbb, 0xbf));
});
