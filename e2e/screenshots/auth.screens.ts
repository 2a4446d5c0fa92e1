import { fillRegistration, getBirthDate, signIn } from '../profiles/profileActions.ts';
import { pickDate } from '../support/pickers.ts';
import { expect, test } from '../support/test.ts';
import { captureScreen } from './support/captureScreen.ts';

test('sign-in and registration', async ({ user, openPhone }) => {
  const { page } = await openPhone();
  await captureScreen(page, 'auth-sign-in', { isFullHeight: true });

  await signIn(page, { email: 'nobody@example.com', password: 'wrong-password' });
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'auth-sign-in-error', { isFullHeight: true });

  await fillRegistration(page, { email: 'child@example.com', ageYears: 10 });
  await expect(page.getByText('Ask a parent or guardian')).toBeVisible();
  await captureScreen(page, 'auth-register-under-13', { isFullHeight: true });

  await pickDate(page, 'Your date of birth', getBirthDate(35));
  await page.getByRole('textbox', { name: 'Email' }).fill(user.email);
  await page.getByRole('button', { name: 'Create account' }).click();
  await expect(page.getByRole('button', { name: 'Sign in with this email' })).toBeVisible();
  await captureScreen(page, 'auth-register-email-taken', { isFullHeight: true });
});

test('password reset', async ({ user, openPhone }) => {
  const { page } = await openPhone();
  await page.getByRole('textbox', { name: 'Email' }).fill(user.email);
  await page.getByRole('button', { name: 'Forgot password?' }).click();
  await captureScreen(page, 'auth-forgot-password');

  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByRole('textbox', { name: 'Code from the email' }).fill('K7MQ 4XWP');
  await page.getByRole('textbox', { name: 'New password' }).fill('another-long-password');
  await page.getByRole('button', { name: 'Set new password' }).click();
  await expect(page.getByText('That code isn’t right')).toBeVisible();
  await captureScreen(page, 'auth-reset-password', { isFullHeight: true });
});

test('an expired session', async ({ user, profile, openPhone, runSql }) => {
  const { page, goOffline, goOnline } = await openPhone({ user, profile });
  await expect(page.getByText('Nothing logged today')).toBeVisible();
  await goOffline();
  await runSql('DELETE FROM sessions WHERE user_id = $1', [user.user.id]);

  await goOnline();

  await expect(page.getByText('Please sign in again.')).toBeVisible();
  await captureScreen(page, 'auth-session-expired', { isFullHeight: true });
});
