import { expect, test } from '../support/test.ts';
import { stopMedicationThenEditNote } from './concurrentEdits.ts';
import { getButton, openRecords } from './medicationsPage.ts';

const WARNING = /Your change to Sapropterin was replaced.*It now says: 100 mg/;

test('warns when an outdated copy undoes a stop', async ({
  user,
  profile,
  createUser,
  openPhone,
}) => {
  const phone = await openPhone({ user, profile });
  const careTeam = { owner: user, caregiver: await createUser(), profileId: profile.id };

  await stopMedicationThenEditNote(phone, careTeam, 'outdated');

  await expect(phone.page.getByText(WARNING)).toBeVisible();
});

test('removes a dismissed warning', async ({ user, profile, createUser, openPhone }) => {
  const phone = await openPhone({ user, profile });
  const careTeam = { owner: user, caregiver: await createUser(), profileId: profile.id };
  await stopMedicationThenEditNote(phone, careTeam, 'outdated');

  await phone.page.getByRole('alert').getByRole('button', { name: 'Dismiss' }).click();

  await expect(phone.page.getByText(WARNING)).toBeHidden();
});

test('gives no warning when the later edit keeps the stop', async ({
  user,
  profile,
  createUser,
  openPhone,
}) => {
  const phone = await openPhone({ user, profile });
  const careTeam = { owner: user, caregiver: await createUser(), profileId: profile.id };
  await stopMedicationThenEditNote(phone, careTeam, 'current');

  await openRecords(phone.page);
  await getButton(phone.page, /Stopped medications/).click();
  await getButton(phone.page, /^Sapropterin/).click();
  await phone.page.getByText('With food').waitFor();

  await expect(phone.page.getByText(/was replaced/)).toHaveCount(0);
});
