import { createProfile } from '../../dev/node/api/profiles.ts';
import { putRecord } from '../../dev/node/api/records.ts';
import {
  connectFitbit,
  connectHealthStore,
  getDeviceCard,
  openDevices,
  sendGrantRequest,
} from '../devices/devicesPage.ts';
import { confirmDialog } from '../support/dialogs.ts';
import { expect, test } from '../support/test.ts';
import { captureDialog } from './support/captureDialog.ts';
import { captureScreen } from './support/captureScreen.ts';

async function captureWhenVisible(page, text, screenName) {
  await expect(page.getByText(text).first()).toBeVisible();
  await captureScreen(page, screenName, { isFullHeight: true });
}

test('devices: connecting', async ({ user, profile, openPhone }) => {
  const { page } = await openPhone({ user, profile });
  await openDevices(page);
  await captureWhenVisible(page, 'Connect Fitbit', 'devices-empty');

  await page.getByRole('button', { name: 'Connect Apple Health' }).click();
  await page.getByRole('radio', { name: 'someone else' }).click();
  await captureScreen(page, 'devices-ownership-refused');
  await page.getByRole('radio', { name: 'It’s Maya’s' }).click();
  await captureScreen(page, 'devices-ownership');
  await page.getByRole('button', { name: 'Continue' }).click();

  await page.getByRole('button', { name: 'Connect Fitbit' }).click();
  await expect(page.getByText('Whose Fitbit account is it?')).toBeVisible();
  await captureScreen(page, 'devices-vendor-ownership');
  await page.getByRole('button', { name: 'Close' }).last().click();

  await connectFitbit(page, profile.id);
  await expect(getDeviceCard(page, 'Fitbit')).toContainText('Last synced');
  await expect(page.getByText('pending')).toHaveCount(0);
  await captureWhenVisible(page, 'Latest readings', 'devices-connected');

  await page.getByRole('button', { name: 'Disconnect Apple Health' }).click();
  await confirmDialog(page, 'Disconnect');
  await captureWhenVisible(page, 'imported days', 'devices-disconnected');
  await captureDialog(page, 'imported days', 'devices-remove-days-dialog');
});

test('devices: problems', async ({ user, profile, backend, openPhone }) => {
  const { page, setDevSwitch } = await openPhone({ user, profile });
  const syncProvider = (name) => page.getByRole('button', { name: `Sync now: ${name}` }).click();
  await setDevSwitch('Health store has no data', true);
  await openDevices(page);
  await connectHealthStore(page);
  await connectFitbit(page, profile.id, { toggledCheckboxes: ['Sleep', 'Health metrics'] });
  await expect(page.getByText('No recent resting heart rate or sleep data')).toBeVisible();
  await captureWhenVisible(page, 'No data received', 'devices-no-data-and-partial');

  await setDevSwitch('Health permission denied', true);
  await sendGrantRequest(backend, 'DELETE', profile.id);
  await syncProvider('Apple Health');
  await syncProvider('Fitbit');
  await expect(page.getByText('Permission is off')).toBeVisible();
  await captureWhenVisible(page, 'Access has ended', 'devices-revoked');

  await setDevSwitch('Health permission denied', false);
  await setDevSwitch('Health store read fails', true);
  await syncProvider('Apple Health');
  await captureWhenVisible(page, 'The last sync didn’t finish', 'devices-read-failed');

  await captureDialog(page, 'Disconnect Apple Health', 'devices-disconnect-dialog');
});

test('devices: unavailable', async ({ user, profile, openPhone }) => {
  await putRecord(user, profile.id, 'device-links', {
    kind: 'healthStore',
    provider: 'appleHealth',
    status: 'connected',
    lastSyncAt: new Date().toISOString(),
    missingMetrics: [],
  });
  const { page, setDevSwitch, goOffline } = await openPhone({ user, profile });
  await page.route('**/google-health', (route) => route.fulfill({ json: { isConfigured: false } }));
  await setDevSwitch('Health store is Health Connect', true);
  await setDevSwitch('Health store needs an update', true);
  await openDevices(page);
  await expect(page.getByText('Not set up on this server')).toBeVisible();
  await captureWhenVisible(page, 'needs to be installed or updated', 'devices-update-required');

  await page.getByRole('button', { name: 'Back' }).click();
  await setDevSwitch('Health store unavailable', true);
  await goOffline();
  await openDevices(page);
  await expect(page.getByText('isn’t available on this phone')).toBeVisible();
  await captureWhenVisible(page, 'Needs connection', 'devices-unavailable-offline');
});

test('devices: a phone linked to a sibling, and a failed Fitbit import', async ({
  user,
  profile,
  openPhone,
}) => {
  const sibling = await createProfile(user, { name: 'Leo' });
  await putRecord(user, sibling.id, 'device-links', {
    kind: 'vendor',
    provider: 'googleHealth',
    status: 'error',
    lastSyncAt: new Date().toISOString(),
    missingMetrics: [],
  });
  const { page } = await openPhone({ user, profile });
  await openDevices(page);
  await connectHealthStore(page);
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Switch profile' }).click();
  await page.getByRole('button', { name: /^Leo/ }).click();

  await openDevices(page);

  await expect(page.getByText('Fitbit didn’t answer last time')).toBeVisible();
  await captureWhenVisible(page, 'connected to Maya’s profile', 'devices-linked-elsewhere');
});
