import { openProfileRow } from '../profiles/profileActions.ts';

export function openDevices(page) {
  return openProfileRow(page, 'Devices');
}

export function getDeviceCard(page, name) {
  return page.getByRole('group', { name });
}

async function confirmOwnership(page) {
  await page.getByRole('radio', { name: 'It’s Maya’s' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
}

export async function connectHealthStore(page) {
  await page.getByRole('button', { name: 'Connect Apple Health' }).click();
  await confirmOwnership(page);
  await page.getByRole('button', { name: 'Continue' }).waitFor({ state: 'hidden' });
}

/** Answers the double's consent page for the Google account `accountId`. */
export async function connectFitbit(
  page,
  accountId,
  { toggledCheckboxes = [], buttonName = 'Allow' } = {},
) {
  await page.getByRole('button', { name: 'Connect Fitbit' }).click();
  const popupPromise = page.waitForEvent('popup');
  await confirmOwnership(page);
  const popup = await popupPromise;
  await popup.getByRole('textbox', { name: 'Account' }).fill(accountId);
  for (const name of toggledCheckboxes) await popup.getByRole('checkbox', { name }).click();
  // The app closes the popup, possibly before a click would have returned.
  await popup
    .getByRole('button', { name: buttonName })
    .evaluate((button) => void setTimeout(() => button.click()));
  await page.getByRole('button', { name: 'Continue' }).waitFor({ state: 'hidden' });
}

/** `DELETE` ends the grant as a user can at Google. Returns whether it is still active. */
export async function sendGrantRequest(backend, method, accountId) {
  const url = `${backend.environment.GOOGLE_HEALTH_API_URL}/grant?account=${accountId}`;
  return (await (await fetch(url, { method })).json()).isActive;
}
