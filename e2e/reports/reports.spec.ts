import { logFood } from '../../dev/node/api/foodEntries.ts';
import { putRecord } from '../../dev/node/api/records.ts';
import { countReports, createReport } from '../../dev/node/api/reports.ts';
import { buildMedication } from '../../domain/medications/testing/medicationFactories.ts';
import { getPresetRange } from '../../domain/reports/reportRange.ts';
import { putLabResult } from '../labs/labsPage.ts';
import { confirmDialog } from '../support/dialogs.ts';
import { pickDate } from '../support/pickers.ts';
import { expect, test } from '../support/test.ts';
import { getDateDaysAgo } from '../today/todayPage.ts';
import { clickCreate, logPendingMood, openReports, readSharedPdf } from './reportsPage.ts';

test('acceptance check 11: a 30-day report holds intake, labs and medications of that range only', async ({
  user,
  profile,
  openPhone,
}) => {
  await logFood(user, profile.id, {
    query: 'rice crackers',
    grams: 125,
    localDate: getDateDaysAgo(29),
  });
  await logFood(user, profile.id, {
    query: 'bananas raw',
    grams: 1554,
    localDate: getDateDaysAgo(30),
  });
  await putLabResult(user, profile.id, 29, { value: 284 });
  await putLabResult(user, profile.id, 30, { value: 913 });
  for (const [name, stopDate] of [
    ['Sapropterin', null],
    ['Amoxicillin', getDateDaysAgo(30)],
  ] as const) {
    const fields = { name, startDate: getDateDaysAgo(60), stopDate, revisions: [] };
    await putRecord(user, profile.id, 'medications', buildMedication(fields));
  }
  const { page } = await openPhone({ user, profile });
  await openReports(page);
  await expect(page.getByRole('switch', { name: /Daily intake 1 day logged/ })).toBeChecked();
  await page.getByRole('switch', { name: /Food diary/ }).click();

  const text = await readSharedPdf(page, () => clickCreate(page));

  expect(text).toContain('Phenylalanine no limit 250.0 mg');
  expect(text).toMatch(/Phenylalanine 284 .mol\/L/);
  expect(text).toContain('Sapropterin 100 mg');
  expect(text).toContain('Rice crackers');
  expect(text).not.toMatch(/Bananas|777|913|Amoxicillin/);
  await expect(page.getByText(/^Made .* by you$/)).toBeVisible();
});

test.describe('an earlier report', () => {
  test.beforeEach(async ({ user, profile }) => {
    const range = getPresetRange('month', getDateDaysAgo(10));
    await createReport(user, profile.id, { ...range, sections: ['labs'] });
  });

  test('can be shared again', async ({ user, profile, openPhone }) => {
    const { page } = await openPhone({ user, profile });
    await openReports(page);

    const text = await readSharedPdf(page, () =>
      page.getByRole('button', { name: /^Share report/ }).click(),
    );

    expect(text).toContain(profile.name);
  });

  test('can be deleted', async ({ user, profile, openPhone }) => {
    const { page } = await openPhone({ user, profile });
    await openReports(page);

    await page.getByRole('button', { name: /^Delete report/ }).click();
    await confirmDialog(page, 'Delete');

    await expect(page.getByText('No reports yet')).toBeVisible();
  });
});

test('a pending entry is announced before the report is created', async ({
  user,
  profile,
  openPhone,
}) => {
  const { page } = await openPhone({ user, profile });
  await logPendingMood(page);
  await openReports(page);

  await clickCreate(page);

  await expect(page.getByRole('alertdialog')).toContainText('1 change is still pending');
  const text = await readSharedPdf(page, () =>
    page.getByRole('button', { name: 'Create anyway' }).click(),
  );
  expect(text).toContain('No mood or symptoms');
});

test('a retry after a lost response stores one report', async ({ user, profile, openPhone }) => {
  const { page } = await openPhone({ user, profile });
  await openReports(page);
  await page.route('**/reports/*', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await clickCreate(page);
  await expect(page.getByRole('alert')).toContainText('No connection');

  await readSharedPdf(page, () => clickCreate(page));

  expect(await countReports(user, profile.id)).toBe(1);
});

test('a custom range is used once it is valid', async ({ user, profile, openPhone }) => {
  const { page } = await openPhone({ user, profile });
  await openReports(page);
  await page.getByRole('radio', { name: 'Custom' }).click();

  await pickDate(page, 'From', '2020-03-01');
  await expect(page.getByText('A report can cover up to two years')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Create PDF' })).toBeDisabled();

  await pickDate(page, 'To', '2020-03-07');
  const text = await readSharedPdf(page, () => clickCreate(page));
  expect(text).toContain('Mar 1, 2020 – Mar 7, 2020 (7 days)');
});

test('the screen recovers when the connection returns', async ({ user, profile, openPhone }) => {
  const { page, goOffline, goOnline } = await openPhone({ user, profile });
  await expect(page.getByText('Nothing logged today')).toBeVisible();
  await goOffline();
  await openReports(page);
  await expect(page.getByText('Needs connection')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Create PDF' })).toBeDisabled();

  await goOnline();

  await expect(page.getByText('No reports yet')).toBeVisible();
});
