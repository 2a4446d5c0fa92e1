import { addCaregiver, createProfile } from '../../dev/node/api/profiles.ts';
import { openSettings, refuseLimitSets, saveLimitOffline } from '../account/accountActions.ts';
import { getBirthDate, openProfileRow } from '../profiles/profileActions.ts';
import { confirmDialog } from '../support/dialogs.ts';
import { expect, test } from '../support/test.ts';
import { captureScreen } from './support/captureScreen.ts';

async function captureSubscreen(page, buttonName, screenName) {
  await page.getByRole('button', { name: buttonName }).click();
  await expect(page.getByRole('heading', { name: buttonName }).first()).toBeVisible();
  await captureScreen(page, screenName);
  await page.getByRole('button', { name: 'Back' }).click();
}

test('care team, research and settings', async ({ user, profile, createUser, openPhone }) => {
  await addCaregiver(user, profile.id, await createUser({ name: 'Sam' }));
  await addCaregiver(user, profile.id, await createUser({ name: 'Rosa' }));
  const { page } = await openPhone({ user, profile });

  await openProfileRow(page, 'Care team');
  await expect(page.getByText('Count together')).toBeVisible();
  await captureScreen(page, 'account-care-team', { isFullHeight: true });
  await page.getByRole('button', { name: 'Invite a caregiver' }).click();
  await expect(page.getByTestId('invite-code')).toBeVisible();
  await captureScreen(page, 'account-care-team-invite');
  await page.getByRole('button', { name: 'Back' }).click();

  await openProfileRow(page, 'Research');
  await page.getByRole('switch').click();
  await confirmDialog(page, 'I agree');
  await expect(page.getByText('Agreed by you')).toBeVisible();
  await captureScreen(page, 'account-research', { isFullHeight: true });
  await page.getByRole('button', { name: 'Back' }).click();

  await openSettings(page);
  await captureScreen(page, 'account-settings', { isFullHeight: true });
  await captureSubscreen(page, 'Your name', 'account-name');
  await captureSubscreen(page, 'Change password', 'account-password');
  await captureSubscreen(page, 'Data credits', 'account-credits');
  await captureSubscreen(page, 'Delete profile', 'account-delete-profile');
  await captureSubscreen(page, 'Delete account', 'account-delete-account');
});

test('an owner under 18', async ({ createUser, openPhone }) => {
  const birthDate = getBirthDate(15);
  const user = await createUser({ name: 'Maya', birthDate });
  const { page } = await openPhone({ user, profile: await createProfile(user, { birthDate }) });

  await openProfileRow(page, 'Care team');
  await expect(page.getByRole('button', { name: 'Invite a guardian' })).toBeVisible();
  await captureScreen(page, 'account-care-team-under-18');
  await page.getByRole('button', { name: 'Back' }).click();

  await openProfileRow(page, 'Research');
  await expect(page.getByRole('switch')).toBeDisabled();
  await captureScreen(page, 'account-research-under-18');
});

test('sync status', async ({ user, profile, openPhone }) => {
  const phone = await openPhone({ user, profile });
  const { page } = phone;
  await saveLimitOffline(phone);
  await openSettings(page);
  await page.getByRole('button', { name: 'Sync status' }).click();
  await expect(page.getByText('Limits', { exact: true })).toBeVisible();
  await captureScreen(page, 'account-sync-pending');

  await refuseLimitSets(page);
  await phone.goOnline();
  await expect(page.getByRole('button', { name: 'Discard' })).toBeVisible();
  await captureScreen(page, 'account-sync-failed');
});

test('password reset', async ({ openPhone }) => {
  const { page } = await openPhone();
  await page.getByRole('textbox', { name: 'Email' }).fill('dana@example.org');
  await page.getByRole('button', { name: 'Forgot password?' }).click();
  await captureScreen(page, 'account-forgot-password');
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByText('Check your email')).toBeVisible();
  await captureScreen(page, 'account-reset-password');
});
