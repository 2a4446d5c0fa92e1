import { expect, test } from '../support/test.ts';

async function listResetCodes(backend, email) {
  const messages = await (await fetch(backend.environment.MAIL_INBOX_URL)).json();
  return messages
    .filter(({ recipients }) => recipients.includes(email))
    .map(({ source }) => /code is (\w{4} \w{4})/.exec(source)?.[1]);
}

async function requestResetCode(page, backend, email) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Forgot password?' }).click();
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect.poll(() => listResetCodes(backend, email)).toHaveLength(1);
  return (await listResetCodes(backend, email))[0];
}

test('an emailed code resets a forgotten password', async ({
  user,
  profile,
  backend,
  openPhone,
}) => {
  const { page } = await openPhone();
  const code = await requestResetCode(page, backend, user.email);

  await page.getByRole('textbox', { name: 'Code from the email' }).fill(code);
  await page.getByRole('textbox', { name: 'New password' }).fill('another-long-password');
  await page.getByRole('button', { name: 'Set new password' }).click();

  await expect(page.getByRole('button', { name: profile.name })).toBeVisible();
});

test('"Send a new code" sends a second email', async ({ user, backend, openPhone }) => {
  const { page } = await openPhone();
  await requestResetCode(page, backend, user.email);

  await page.getByRole('button', { name: 'Send a new code' }).click();

  await expect.poll(() => listResetCodes(backend, user.email)).toHaveLength(2);
});
