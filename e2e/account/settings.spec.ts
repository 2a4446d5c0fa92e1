import { sendRequest } from '../../dev/node/api/sendRequest.ts';
import { signInUser } from '../../dev/node/api/users.ts';
import { confirmDialog } from '../support/dialogs.ts';
import { expect, test } from '../support/test.ts';
import { openSettings, saveLimitOffline } from './accountActions.ts';

const NEW_PASSWORD = 'another-long-password';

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

test('"Export my data" shares a zip archive', async ({ user, profile, openPhone }) => {
  const { page } = await openPhone({ user, profile });
  await openSettings(page);

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export my data' }).click();

  expect((await download).suggestedFilename()).toMatch(/^Plumtally Maya .*\.zip$/);
});
