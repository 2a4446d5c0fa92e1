import { expect } from '../support/test.ts';

export async function openSettings(page) {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Settings' }).click();
}

export async function enterInviteCode(page, code) {
  await page.getByRole('button', { name: 'Accept invite (code)' }).click();
  await page.getByRole('textbox', { name: 'Invite code' }).fill(code);
  await page.getByRole('button', { name: 'Join' }).click();
}

/** Leaves one unsent item on the phone, and the phone offline on Today. */
export async function saveLimitOffline({ page, goOffline }) {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Limits and units' }).click();
  await page.getByRole('textbox', { name: 'Phenylalanine maximum' }).fill('300');
  await goOffline();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByText('Nothing logged today')).toBeVisible();
}

export async function refuseLimitSets(page) {
  const refusal = { status: 400, json: { code: 'invalid_request', message: 'refused' } };
  await page.route('**/limit-sets/*', (route) => route.fulfill(refusal));
}

export async function submitAccountDeletion(page, password) {
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('DELETE');
  await page.getByRole('button', { name: 'Delete account' }).click();
}
