import { confirmDialog } from '../support/dialogs.ts';
import { expect, test } from '../support/test.ts';
import { connectFitbit, getDeviceCard, openDevices, sendGrantRequest } from './devicesPage.ts';

test('names the metric whose scope was not granted', async ({ user, profile, openPhone }) => {
  const { page } = await openPhone({ user, profile });
  await openDevices(page);

  await connectFitbit(page, profile.id, { toggledCheckboxes: ['Sleep'] });

  await expect(getDeviceCard(page, 'Fitbit')).toContainText('No recent sleep data');
  await expect(page.getByText(/\d bpm/)).toBeVisible();
});

test('revokes the token on disconnect', async ({ user, profile, backend, openPhone }) => {
  const { page } = await openPhone({ user, profile });
  await openDevices(page);
  await connectFitbit(page, profile.id);
  expect(await sendGrantRequest(backend, 'GET', profile.id)).toBe(true);

  await page.getByRole('button', { name: 'Disconnect Fitbit' }).click();
  await confirmDialog(page, 'Disconnect');

  await expect(page.getByRole('button', { name: 'Connect Fitbit', exact: true })).toBeVisible();
  await expect.poll(() => sendGrantRequest(backend, 'GET', profile.id)).toBe(false);
});

test('shows a link as revoked after access ends at Google', async ({
  user,
  profile,
  backend,
  openPhone,
}) => {
  const { page } = await openPhone({ user, profile });
  await openDevices(page);
  await connectFitbit(page, profile.id);
  await expect(getDeviceCard(page, 'Fitbit')).toContainText('Last synced');

  await sendGrantRequest(backend, 'DELETE', profile.id);
  await page.getByRole('button', { name: 'Sync now: Fitbit' }).click();

  await expect(getDeviceCard(page, 'Fitbit')).toContainText('Revoked');
  await expect(page.getByRole('button', { name: 'Connect again' })).toBeVisible();
});

test('links nothing when the user cancels at Google', async ({ user, profile, openPhone }) => {
  const { page } = await openPhone({ user, profile });
  await openDevices(page);

  await connectFitbit(page, profile.id, { buttonName: 'Cancel' });

  await expect(page.getByText('Fitbit wasn’t connected').first()).toBeVisible();
  await expect(page.getByRole('button', { name: 'Disconnect Fitbit' })).toBeHidden();
});

test('says that Fitbit is not set up without a client id', async ({
  user,
  profile,
  startServer,
  openPhone,
}) => {
  const server = await startServer({ GOOGLE_HEALTH_CLIENT_ID: '' });
  const { page } = await openPhone({ user, profile, apiUrl: server.url });

  await openDevices(page);

  await expect(getDeviceCard(page, 'Fitbit')).toContainText('Not set up on this server');
  await expect(page.getByRole('button', { name: 'Connect Fitbit' })).toBeHidden();
});
