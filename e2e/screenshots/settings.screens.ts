import { addCaregiver, createProfile } from '../../dev/node/api/profiles.ts';
import { sendRequest } from '../../dev/node/api/sendRequest.ts';
import {
  openSettings,
  refuseLimitSets,
  saveLimitOffline,
  submitAccountDeletion,
} from '../account/accountActions.ts';
import { expect, test } from '../support/test.ts';
import { captureDialog } from './support/captureDialog.ts';
import { captureScreen } from './support/captureScreen.ts';

async function captureSubscreen(page, buttonName, screenName) {
  await page.getByRole('button', { name: buttonName }).click();
  await expect(page.getByRole('heading', { name: buttonName }).first()).toBeVisible();
  await captureScreen(page, screenName, { isFullHeight: true });
  await page.getByRole('button', { name: 'Back' }).click();
}

test('settings', async ({ user, profile, createUser, openPhone }) => {
  await addCaregiver(user, profile.id, await createUser({ name: 'Sam' }));
  await createProfile(user, { name: 'Maximiliana Featherstonehaugh' });
  const { page } = await openPhone({ user, profile });

  await openSettings(page);
  await captureScreen(page, 'settings', { isFullHeight: true });
  await captureDialog(page, 'Sign out', 'settings-sign-out-dialog');
  await page.getByRole('button', { name: 'Units' }).click();
  await captureScreen(page, 'settings-units');
  await page.getByRole('button', { name: 'Close' }).click();
  await captureSubscreen(page, 'Your name', 'settings-name');
  await captureSubscreen(page, 'Change password', 'settings-password');
  await captureSubscreen(page, 'Data credits', 'settings-credits');
  await captureSubscreen(page, 'Sync status', 'sync-complete');
  await captureSubscreen(page, 'Delete profile', 'settings-delete-profile');

  await page.getByRole('button', { name: 'Delete account' }).click();
  await submitAccountDeletion(page, user.password);
  await expect(page.getByText('First choose what happens')).toBeVisible();
  await captureScreen(page, 'settings-delete-account', { isFullHeight: true });
  await page.getByRole('button', { name: 'Maya Shared with others' }).click();
  await captureScreen(page, 'settings-shared-profile-menu');
});

test('unsent items', async ({ user, profile, openPhone }) => {
  const phone = await openPhone({ user, profile });
  const { page } = phone;
  await saveLimitOffline(phone);
  await openSettings(page);
  await captureDialog(page, 'Sign out', 'settings-sign-out-unsent-dialog');
  await captureDialog(page, 'Export my data', 'settings-export-unsent-dialog');

  await page.getByRole('button', { name: 'Sync status' }).click();
  await expect(page.getByText('Limits', { exact: true })).toBeVisible();
  await captureScreen(page, 'sync-pending', { isFullHeight: true });

  await refuseLimitSets(page);
  await phone.goOnline();
  await expect(page.getByRole('button', { name: 'Discard' })).toBeVisible();
  await captureScreen(page, 'sync-failed', { isFullHeight: true });
  await captureDialog(page, 'Discard', 'sync-discard-dialog');

  await phone.restartApp();
  await expect(page.getByText('1 item couldn’t sync.')).toBeVisible();
  await captureScreen(page, 'sync-failed-banner');

  await sendRequest(user, 'DELETE', `/profiles/${profile.id}`);
  await phone.restartApp();
  await expect(page.getByText('Who are you counting for?')).toBeVisible();
  await page.getByRole('button', { name: 'Review' }).click();
  await expect(page.getByText('never sent')).toBeVisible();
  await captureScreen(page, 'sync-lost-profile', { isFullHeight: true });
});
