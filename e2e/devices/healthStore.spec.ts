import { addCaregiver } from '../../dev/node/api/profiles.ts';
import { listRecords } from '../../dev/node/api/records.ts';
import { confirmDialog } from '../support/dialogs.ts';
import { expect, test } from '../support/test.ts';
import { connectHealthStore, getDeviceCard, openDevices } from './devicesPage.ts';

test('imports 30 days, and keeps them after a disconnect until they are removed', async ({
  user,
  profile,
  openPhone,
}) => {
  const { page } = await openPhone({ user, profile });
  const pollRecords = (collection) => expect.poll(() => listRecords(user, profile.id, collection));
  await openDevices(page);

  await connectHealthStore(page);
  await expect(getDeviceCard(page, 'Apple Health')).toContainText('Last synced');
  await pollRecords('daily-activities').toHaveLength(30);

  await page.getByRole('button', { name: 'Disconnect Apple Health' }).click();
  await confirmDialog(page, 'Disconnect');
  await pollRecords('device-links').toEqual([]);

  await page.getByRole('button', { name: 'Remove 30 imported days' }).click();
  await confirmDialog(page, 'Remove');
  await pollRecords('daily-activities').toEqual([]);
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

test('marks the link revoked after a denial, and recovers in the background task', async ({
  user,
  profile,
  openPhone,
}) => {
  const { page, setDevSwitch, withDevPanel } = await openPhone({ user, profile });
  const pollLinks = () => expect.poll(() => listRecords(user, profile.id, 'device-links'));
  await setDevSwitch('Health permission denied', true);
  await openDevices(page);

  await connectHealthStore(page);
  await expect(page.getByText('Permission is off.')).toBeVisible();
  await page.getByRole('button', { name: 'Open Apple Health settings' }).click();
  await expect(page.getByText('A phone opens its health settings')).toBeVisible();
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
