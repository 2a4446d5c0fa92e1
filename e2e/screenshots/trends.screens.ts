import { logFood } from '../../dev/node/api/foodEntries.ts';
import { putRecord } from '../../dev/node/api/records.ts';
import { expect, test } from '../support/test.ts';
import { getDateDaysAgo, putLimits } from '../today/todayPage.ts';
import { getTrendCard, openTrends, touchChart } from '../trends/trendsPage.ts';
import { captureScreen } from './support/captureScreen.ts';

test('trends with six months of data', async ({ demo, openPhone }) => {
  const { page } = await openPhone({ user: demo.owner, profile: demo.profiles.PKU });
  await openTrends(page);
  await expect(page.getByText(/of 2\d days over/)).toBeVisible();
  await expect(page.getByText('Still fetching')).toHaveCount(0);
  await captureScreen(page, 'trends-30-days', { isFullHeight: true });

  await getTrendCard(page, 'Steps').scrollIntoViewIfNeeded();
  await captureScreen(page, 'trends-steps');

  await page.getByRole('radio', { name: '6 months' }).click();
  await expect(page.getByText(/of 1\d\d days over/)).toBeVisible();
  await captureScreen(page, 'trends-6-months', { isFullHeight: true });

  await page.getByRole('button', { name: 'Mood and sleep. Change' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'trends-compare-sheet');

  await page.getByRole('button', { name: 'Phenylalanine · µmol/L' }).click();
  await touchChart(getTrendCard(page, 'Phenylalanine and sleep'), 0.5);
  await captureScreen(page, 'trends-lab-correlation');
});

test('trends with marked days', async ({ user, profile, openPhone }) => {
  await putLimits(user, profile.id, { phe_mg: { min: 150, max: 300 } });
  const gramsByDaysAgo = { 0: 60, 1: 120, 2: 175, 3: 50, 5: 110, 6: 40 };
  for (const [daysAgo, grams] of Object.entries(gramsByDaysAgo)) {
    await logFood(user, profile.id, {
      query: 'rice crackers',
      grams,
      localDate: getDateDaysAgo(Number(daysAgo)),
    });
  }
  await logFood(user, profile.id, { query: 'papaya', grams: 30, localDate: getDateDaysAgo(5) });
  await putRecord(user, profile.id, 'day-statuses', {
    localDate: getDateDaysAgo(6),
    status: 'sick',
  });
  const { page } = await openPhone({ user, profile });

  await openTrends(page);
  await page.getByRole('radio', { name: '7 days' }).click();
  await touchChart(getTrendCard(page, 'Phenylalanine intake'), 0.3);
  await expect(page.getByText('at least 220 mg')).toBeVisible();
  await captureScreen(page, 'trends-7-days', { isFullHeight: true });
});

test('trends without data', async ({ user, profile, openPhone }) => {
  const { page } = await openPhone({ user, profile });
  await openTrends(page);
  await expect(page.getByText('No food logged in these days.')).toBeVisible();
  await captureScreen(page, 'trends-empty', { isFullHeight: true });
});
