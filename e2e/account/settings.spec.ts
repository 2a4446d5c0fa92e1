import { addCaregiver, listProfiles } from '../../dev/node/api/profiles.ts';
import { sendRequest } from '../../dev/node/api/sendRequest.ts';
import { signInUser } from '../../dev/node/api/users.ts';
import { confirmDialog } from '../support/dialogs.ts';
import { expect, test } from '../support/test.ts';
import { openSettings, saveLimitOffline } from './accountActions.ts';

const NEW_PASSWORD = 'another-long-password';

async function readResetCode(backend, email) {
  const messages = await (await fetch(backend.environment.MAIL_INBOX_URL)).json();
  const message = messages.find(({ recipients }) => recipients.includes(email));
  return /code is (\w{4} \w{4})/.exec(message?.source)?.[1];
}

async function submitAccountDeletion(page, password) {
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('DELETE');
  await page.getByRole('button', { name: 'Delete account' }).click();
}

test('signing out lasts across a restart', async ({ user, profile, openPhone }) => {
  const { page, restartApp } = await openPhone({ user, profile });
  await openSettings(page);

  await page.getByRole('button', { name: 'Sign out' }).click();
  const logout = page.waitForRequest('**/auth/logout');
  await confirmDialog(page, 'Sign out');
  await logout;
  await restartApp();

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('signing out warns about unsent items', async ({ user, profile, openPhone }) => {
  const phone = await openPhone({ user, profile });
  await saveLimitOffline(phone);
  await openSettings(phone.page);

  await phone.page.getByRole('button', { name: 'Sign out' }).click();

  await expect(phone.page.getByRole('alertdialog')).toContainText('n’t synced');
});

test('the theme override lasts across a restart', async ({ user, profile, openPhone }) => {
  const { page, restartApp } = await openPhone({ user, profile, colorScheme: 'light' });
  await openSettings(page);
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();

  await restartApp();

  await expect(page.getByRole('tablist')).toHaveCSS('background-color', 'rgb(0, 0, 0)');
});

test('the user changes their name', async ({ user, profile, openPhone }) => {
  const { page } = await openPhone({ user, profile });
  await openSettings(page);

  await page.getByRole('button', { name: 'Your name' }).click();
  await page.getByRole('textbox', { name: 'Your name' }).fill('Jo');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: 'Your name Jo' })).toBeVisible();
  expect(await sendRequest(user, 'GET', '/account')).toMatchObject({ name: 'Jo' });
});

test('the user changes their password', async ({ user, profile, openPhone }) => {
  const { page } = await openPhone({ user, profile });
  await openSettings(page);

  await page.getByRole('button', { name: 'Change password' }).click();
  await page.getByRole('textbox', { name: 'Current password' }).fill(user.password);
  await page.getByRole('textbox', { name: 'New password' }).fill(NEW_PASSWORD);
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Password changed')).toBeVisible();
  await expect(
    signInUser(user.apiUrl, { email: user.email, password: NEW_PASSWORD }),
  ).resolves.toBeDefined();
});

test('an emailed code resets a forgotten password', async ({
  user,
  profile,
  backend,
  openPhone,
}) => {
  const { page } = await openPhone();
  await page.getByRole('textbox', { name: 'Email' }).fill(user.email);
  await page.getByRole('button', { name: 'Forgot password?' }).click();
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect.poll(() => readResetCode(backend, user.email)).toBeDefined();

  await page
    .getByRole('textbox', { name: 'Code from the email' })
    .fill(await readResetCode(backend, user.email));
  await page.getByRole('textbox', { name: 'New password' }).fill(NEW_PASSWORD);
  await page.getByRole('button', { name: 'Set new password' }).click();

  await expect(page.getByRole('button', { name: profile.name })).toBeVisible();
});

test('"Export my data" shares a zip archive', async ({ user, profile, openPhone }) => {
  const { page } = await openPhone({ user, profile });
  await openSettings(page);

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export my data' }).click();

  expect((await download).suggestedFilename()).toMatch(/^Plumtally Maya .*\.zip$/);
});

test('a profile is deleted only after the typed confirmation', async ({
  user,
  profile,
  openPhone,
}) => {
  const { page } = await openPhone({ user, profile });
  await openSettings(page);
  await page.getByRole('button', { name: 'Delete profile' }).click();
  await expect(page.getByText('Delete Maya’s profile?')).toBeVisible();
  await page.getByRole('button', { name: 'Delete profile' }).click();
  await expect(page.getByRole('alert').filter({ hasText: 'Type DELETE' })).toBeVisible();

  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('delete');
  await page.getByRole('button', { name: 'Delete profile' }).click();

  await expect(page.getByText('Who are you counting for?')).toBeVisible();
  expect(await listProfiles(user)).toEqual([]);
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
  await submitAccountDeletion(page, user.password);
  await expect(page.getByText('First choose what happens')).toBeVisible();

  await page.getByRole('button', { name: 'Maya Shared with others' }).click();
  await page.getByRole('button', { name: 'Make Sam the owner' }).click();
  await confirmDialog(page, 'Make owner');
  await expect(page.getByText('Sam is now the owner')).toBeVisible();
  await submitAccountDeletion(page, user.password);

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  expect(await listProfiles(caregiver)).toMatchObject([{ role: 'owner' }]);
});
