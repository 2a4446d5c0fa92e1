import { clickCreate, logPendingMood, openReports } from '../reports/reportsPage.ts';
import { pickDate } from '../support/pickers.ts';
import { expect, test } from '../support/test.ts';
import { captureScreen } from './support/captureScreen.ts';
import { holdRequests } from './support/routes.ts';

test('reports with history', async ({ demo, openPhone }) => {
  const { page, goOffline } = await openPhone({ user: demo.owner, profile: demo.profiles.PKU });
  await openReports(page);
  await expect(page.getByText(/days logged/).filter({ visible: true })).toBeVisible();
  await expect(page.getByText(/^Made .* by you$/)).toBeVisible();
  await captureScreen(page, 'reports-history', { isFullHeight: true });

  await page
    .getByRole('button', { name: /^Delete report/ })
    .first()
    .click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(page, 'reports-delete');

  await page.getByRole('button', { name: 'Cancel' }).click();
  await goOffline();
  await expect(page.getByText('Needs connection')).toBeVisible();
  await captureScreen(page, 'reports-offline', { isFullHeight: true });
});

test('earlier reports that fail to load', async ({ user, profile, openPhone }) => {
  const { page } = await openPhone({ user, profile });
  const heldRequest = holdRequests(page, '**/reports');
  await openReports(page);
  await expect(page.getByText('Earlier reports')).toBeVisible();
  await captureScreen(page, 'reports-loading', { isFullHeight: true });

  await (await heldRequest).abort();
  await expect(page.getByText('We couldn’t load the earlier reports')).toBeVisible();
  await captureScreen(page, 'reports-load-error', { isFullHeight: true });
});

test('reports without records', async ({ user, profile, openPhone }) => {
  const { page } = await openPhone({ user, profile });
  await logPendingMood(page);
  await openReports(page);
  await expect(page.getByText('No reports yet')).toBeVisible();
  await captureScreen(page, 'reports-empty', { isFullHeight: true });

  await clickCreate(page);
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(page, 'reports-pending');

  const heldRequest = holdRequests(page, '**/reports/*');
  await page.getByRole('button', { name: 'Create anyway' }).click();
  await expect(page.getByText('Creating the PDF…')).toBeVisible();
  await captureScreen(page, 'reports-progress');

  await (await heldRequest).abort();
  await expect(page.getByText('No connection')).toBeVisible();
  await captureScreen(page, 'reports-error');

  await page.getByRole('radio', { name: 'Custom' }).click();
  await pickDate(page, 'From', '2020-03-01');
  await expect(page.getByText('A report can cover up to two years')).toBeVisible();
  await captureScreen(page, 'reports-custom-range-error');
});
