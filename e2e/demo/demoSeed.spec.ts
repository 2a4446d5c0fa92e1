import { listProfiles } from '../../dev/node/api/profiles.ts';
import { pullToEnd } from '../../dev/node/api/records.ts';
import { seedDemoData } from '../../dev/node/seed/seedDemoData.ts';
import { expect, test } from '../support/test.ts';

test('seeding twice changes no profile', async ({ demo, backend }) => {
  // A profile's counter advances with every write to the profile or to one of its records.
  const profileIds = Object.values(demo.profiles).map((profile) => profile.id);
  const readCursors = () => Promise.all(profileIds.map((id) => pullToEnd(demo.owner, id)));
  const cursorsBefore = await readCursors();

  await seedDemoData(backend.apiUrl, backend.environment);

  expect(await readCursors()).toEqual(cursorsBefore);
});

test('the second test login is a caregiver of the PKU profile only', async ({ demo }) => {
  expect(await listProfiles(demo.caregiver)).toMatchObject([
    { condition: 'PKU', role: 'caregiver' },
  ]);
});
