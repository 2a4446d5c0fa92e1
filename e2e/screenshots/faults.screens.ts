import { logFood } from '../../dev/node/api/foodEntries.ts';
import { sendRequest } from '../../dev/node/api/sendRequest.ts';
import { openSettings } from '../account/accountActions.ts';
import { openRecordsPane, putLabResult } from '../labs/labsPage.ts';
import { getButton } from '../medications/medicationsPage.ts';
import { openProfileRow } from '../profiles/profileActions.ts';
import { expect, test } from '../support/test.ts';
import { getSummaryCard, getWeekDay, putPheMaximum } from '../today/todayPage.ts';
import { captureScreen } from './support/captureScreen.ts';
import { sendServerError } from './support/routes.ts';

test('storage that is slow, then unreadable', async ({ user, profile, openPhone }) => {
  const { page, setDevSwitch } = await openPhone({ user, profile });
  await expect(page.getByText('Nothing logged today')).toBeVisible();
  await getWeekDay(page, 1).click();

  await setDevSwitch('Storage is blocked', true);
  await getButton(page, 'Previous week').click();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'faults-today-loading');

  await page.getByRole('tab', { name: 'Trends' }).click();
  await expect(page.getByRole('heading', { name: 'Trends' })).toBeVisible();
  await captureScreen(page, 'faults-trends-loading');

  await openProfileRow(page, 'Emergency card');
  await expect(page.getByRole('heading', { name: 'Emergency card' })).toBeVisible();
  await captureScreen(page, 'faults-page-loading');

  await setDevSwitch('Storage queries fail', true);
  await setDevSwitch('Storage is blocked', false);
  await expect(page.getByRole('heading', { name: 'This couldn’t be opened' })).toBeVisible();
  await captureScreen(page, 'faults-page-error');

  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Today' }).click();
  await expect(page.getByRole('heading', { name: 'This couldn’t be opened' })).toBeVisible();
  await captureScreen(page, 'faults-today-error');
});

test('a save on full storage', async ({ user, profile, openPhone }) => {
  const { page, setDevSwitch } = await openPhone({ user, profile });
  await expect(page.getByText('Nothing logged today')).toBeVisible();
  await getButton(page, 'Mood/Symptom').click();
  await page.getByRole('radio', { name: 'Good' }).click();

  await setDevSwitch('Storage is full', true);
  await getButton(page, 'Save').click();

  await expect(page.getByText('nothing was changed')).toBeVisible();
  await captureScreen(page, 'faults-save-failed');
});

test('a launch with an unreadable secure store', async ({ user, profile, openPhone }) => {
  const { page, restartApp } = await openPhone({ user, profile });
  await page.addInitScript(() => {
    Storage.prototype.getItem = () => {
      throw new Error('Simulated secure store failure');
    };
  });

  await restartApp();

  await expect(page.getByText('can’t open its storage')).toBeVisible();
  await captureScreen(page, 'faults-storage-unavailable');
});

test('a screen that throws', async ({ user, profile, openPhone }) => {
  const expectedError = /Simulated camera view exception/;
  const { page, setDevSwitch } = await openPhone({ user, profile, expectedError });
  await setDevSwitch('Camera view throws', true);

  await getButton(page, 'Food').first().click();
  await getButton(page, 'Scan barcode').click();

  await expect(getButton(page, 'Reopen Plumtally')).toBeVisible();
  await captureScreen(page, 'faults-recovery');
});

test('a server that fails', async ({ user, profile, openPhone }) => {
  await putPheMaximum(user, profile.id, 300);
  await logFood(user, profile.id, { query: 'banana', grams: 118 });
  const { page, restartApp } = await openPhone({ user, profile });
  await expect(getSummaryCard(page)).toBeVisible();

  await page.route('**/profiles', sendServerError);
  await restartApp();
  await expect(page.getByText('can’t sync right now')).toBeVisible();
  await captureScreen(page, 'faults-today-server-error');

  await openSettings(page);
  await getButton(page, 'Sync status').click();
  await expect(getButton(page, 'Sync now')).toBeVisible();
  await captureScreen(page, 'faults-sync-server-error');
});

test('a record that is deleted while it is open', async ({ user, profile, openPhone }) => {
  const { id } = await putLabResult(user, profile.id, 3);
  const { page, goOffline, goOnline } = await openPhone({ user, profile });
  await openRecordsPane(page, 'Labs');
  await getButton(page, /240 µmol/).click();

  await goOffline();
  await sendRequest(user, 'DELETE', `/profiles/${profile.id}/lab-results/${id}`);
  await goOnline();

  await expect(page.getByText('This has been deleted')).toBeVisible();
  await captureScreen(page, 'faults-deleted-record');
});

test('changes that the server forbids', async ({ user, profile, openPhone }) => {
  const { page } = await openPhone({ user, profile });
  await page.route('**/mood-symptom-entries/*', (route) =>
    route.fulfill({ status: 403, json: { code: 'forbidden', message: 'injected' } }),
  );
  await getButton(page, 'Mood/Symptom').click();
  await page.getByRole('radio', { name: 'Good' }).click();

  await getButton(page, 'Save').click();

  await expect(page.getByText('weren’t allowed for this profile').last()).toBeVisible();
  await captureScreen(page, 'faults-sync-forbidden');
});

test('a pull onto full storage', async ({ user, profile, openPhone }) => {
  const { page, setDevSwitch, goOffline, goOnline } = await openPhone({ user, profile });
  await expect(page.getByText('Nothing logged today')).toBeVisible();
  await goOffline();
  await logFood(user, profile.id, { query: 'banana', grams: 118 });
  await setDevSwitch('Storage is full', true);

  await goOnline();

  await expect(page.getByText('couldn’t store the latest changes')).toBeVisible();
  await captureScreen(page, 'faults-sync-storage');
});
