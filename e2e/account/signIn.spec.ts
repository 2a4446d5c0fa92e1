import { randomUUID } from 'node:crypto';
import { expect, test } from '../support/test.ts';
import { fillRegistration, signIn } from '../profiles/profileActions.ts';

test('acceptance check 1: registration under 13 is blocked', async ({ openPhone }) => {
  const { page } = await openPhone();

  await fillRegistration(page, { email: `${randomUUID()}@example.com`, ageYears: 10 });
  await page.getByRole('button', { name: 'Create account' }).click();

  await expect(page.getByText('Ask a parent or guardian to set up your profile.')).toBeVisible();
});

test('registration leads to the profile picker', async ({ openPhone }) => {
  const { page } = await openPhone();

  await fillRegistration(page, { email: `${randomUUID()}@example.com`, ageYears: 35 });
  await page.getByRole('button', { name: 'Create account' }).click();

  await expect(page.getByText('Who are you counting for?')).toBeVisible();
});

test('registration with a taken email leads back to sign-in', async ({ user, openPhone }) => {
  const { page } = await openPhone();
  await fillRegistration(page, { email: user.email, ageYears: 35 });
  await page.getByRole('button', { name: 'Create account' }).click();

  await page.getByRole('button', { name: 'Sign in with this email' }).click();

  await page.getByRole('button', { name: 'Forgot password?' }).waitFor();
  await expect(page.getByRole('textbox', { name: 'Email' })).toHaveValue(user.email);
});

test('sign-in ignores the letter case of the email address', async ({
  user,
  profile,
  openPhone,
}) => {
  const { page } = await openPhone();

  await signIn(page, { email: ` ${user.email.toUpperCase()} `, password: user.password });

  await expect(page.getByRole('button', { name: profile.name })).toBeVisible();
});

test('sign-in can be retried after a wrong password', async ({ user, openPhone }) => {
  const { page } = await openPhone();
  await signIn(page, { email: user.email, password: 'wrong-password' });
  await expect(page.getByText('That email and password don’t match.')).toBeVisible();

  await signIn(page, user);

  await expect(page.getByRole('button', { name: 'Add profile' })).toBeVisible();
});
