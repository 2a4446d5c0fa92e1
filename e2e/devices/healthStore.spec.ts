import { addCaregiver } from '../../dev/node/api/profiles.ts';
import { listRecords } from '../../dev/node/api/records.ts';
import { confirmDialog } from '../support/dialogs.ts';
import { expect, test } from '../support/test.ts';
import { connectHealthStore, getDeviceCard, openDevices } from './devicesPage.ts';

test('imports 30 days on the first connection', async ({ user, profile, openPhone }) => {
  const { page } = await openPhone({ user, profile });
  await openDevices(page);

  await connectHealthStore(page);

  await expect(getDeviceCard(page, 'Apple Health')).toContainText('Last synced');
  await expect.poll(() => listRecords(user, profile.id, 'daily-activities')).toHaveLength(30);
});

test('removes the days that a disconnected store imported', async ({
  user,
  profile,
  openPhone,
}) => {
  const { page } = await openPhone({ user, profile });
  const pollDays = () => expect.poll(() => listRecords(user, profile.id, 'daily-activities'));
  await openDevices(page);
  await connectHealthStore(page);
  await pollDays().toHaveLength(30);
  await page.getByRole('button', { name: 'Disconnect Apple Health' }).click();
  await confirmDialog(page, 'Disconnect');

  await page.getByRole('button', { name: 'Remove 30 imported days' }).click();
  await confirmDialog(page, 'Remove');

  await pollDays().toEqual([]);
});

test("does not connect a phone that holds someone else's data", async ({
  user,
  profile,
  openPhone,
}) => {
  const { page } = await openPhone({ user, profile });
  await openDevices(page);

  await page.getByRole('button', { name: 'Connect Apple Health' }).click();
  await page.getByRole('radio', { name: 'someone else' }).click();

  await expect(page.getByText('shouldn’t go in Maya’s record')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('links to the settings after a denial', async ({ user, profile, openPhone }) => {
  const { page, setDevSwitch } = await openPhone({ user, profile });
  await setDevSwitch('Health permission denied', true);
  await openDevices(page);

  await connectHealthStore(page);
  await page.getByRole('button', { name: 'Open Apple Health settings' }).click();

  await expect(page.getByText('Permission is off.')).toBeVisible();
  await expect(page.getByText('A phone opens its health settings')).toBeVisible();
});

test('the background task reconnects a revoked link', async ({ user, profile, openPhone }) => {
  const { page, setDevSwitch, withDevPanel } = await openPhone({ user, profile });
  const pollLinks = () => expect.poll(() => listRecords(user, profile.id, 'device-links'));
  await setDevSwitch('Health permission denied', true);
  await openDevices(page);
  await connectHealthStore(page);
  await pollLinks().toMatchObject([{ status: 'revoked' }]);
  await setDevSwitch('Health permission denied', false);

  await withDevPanel((panel) => panel.getByRole('button', { name: 'Run background task' }).click());

  await pollLinks().toMatchObject([{ status: 'connected' }]);
});

test("shows the link on another member's phone without Sync now", async ({
  user,
  profile,
  createUser,
  openPhone,
}) => {
  const caregiver = await createUser({ name: 'Sam' });
  await addCaregiver(user, profile.id, caregiver);
  const { page: ownerPage } = await openPhone({ user, profile });
  await openDevices(ownerPage);
  await connectHealthStore(ownerPage);
  await expect.poll(() => listRecords(user, profile.id, 'device-links')).toHaveLength(1);

  const { page } = await openPhone({ user: caregiver, profile });
  await openDevices(page);

  await expect(page.getByText('Connected by Dana on another phone')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Sync now' })).toBeHidden();
});
