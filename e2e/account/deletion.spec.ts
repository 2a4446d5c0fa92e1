import { addCaregiver, listProfiles } from '../../dev/node/api/profiles.ts';
import { confirmDialog } from '../support/dialogs.ts';
import { expect, test } from '../support/test.ts';
import { openSettings, submitAccountDeletion } from './accountActions.ts';

test('the typed confirmation deletes a profile', async ({ user, profile, openPhone }) => {
  const { page } = await openPhone({ user, profile });
  await openSettings(page);
  await page.getByRole('button', { name: 'Delete profile' }).click();

  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('delete');
  await page.getByRole('button', { name: 'Delete profile' }).click();

  await expect(page.getByText('Who are you counting for?')).toBeVisible();
  expect(await listProfiles(user)).toEqual([]);
});

test('a profile can be exported on the way to deleting the account', async ({
  user,
  profile,
  openPhone,
}) => {
  const { page } = await openPhone({ user, profile });
  await openSettings(page);
  await page.getByRole('button', { name: 'Delete account' }).click();

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Maya Export a copy first' }).click();

  expect((await download).suggestedFilename()).toMatch(/^Plumtally Maya .*\.zip$/);
});

test('the owner of a shared profile transfers it before deleting the account', async ({
  user,
  profile,
  createUser,
  openPhone,
}) => {
  const caregiver = await createUser({ name: 'Sam' });
  await addCaregiver(user, profile.id, caregiver);
  const { page } = await openPhone({ user, profile });
  await openSettings(page);
  await page.getByRole('button', { name: 'Delete account' }).click();

  await page.getByRole('button', { name: 'Maya Shared with others' }).click();
  await page.getByRole('button', { name: 'Make Sam the owner' }).click();
  await confirmDialog(page, 'Make owner');
  await page.getByText('Sam is now the owner').waitFor();
  await submitAccountDeletion(page, user.password);

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  expect(await listProfiles(caregiver)).toMatchObject([{ role: 'owner' }]);
});
