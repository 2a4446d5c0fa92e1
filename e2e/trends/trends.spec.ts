import { logFood } from '../../dev/node/api/foodEntries.ts';
import { putLabResult, startLabResult } from '../labs/labsPage.ts';
import { expect, test } from '../support/test.ts';
import { getDateDaysAgo, putPheMaximum } from '../today/todayPage.ts';
import { getTrendCard, openTrends, putActivity, putMoodEntry, touchChart } from './trendsPage.ts';

test('acceptance check 8: a lab value of 900 with range 120–360 is flagged on the Trends chart', async ({
  user,
  profile,
  openPhone,
}) => {
  const { page } = await openPhone({ user, profile });
  await startLabResult(page, 2);
  await page.getByLabel('Value').fill('900');
  await page.getByLabel('Target from').fill('120');
  await page.getByLabel('Target up to').fill('360');
  await page.getByRole('button', { name: 'Save' }).click();

  await openTrends(page);

  const chart = getTrendCard(page, 'Labs · Phenylalanine').getByRole('img', {
    name: /1 result is out of range/,
  });
  await expect(chart).toContainText('900 · High');
});

test('acceptance check 9: five days of sleep data give "Not enough data"', async ({
  user,
  profile,
  openPhone,
}) => {
  for (const daysAgo of [1, 2, 3, 4, 5]) {
    await putActivity(user, profile.id, daysAgo, { sleepMinutes: 480 + daysAgo * 20 });
    await putMoodEntry(user, profile.id, daysAgo, { mood: daysAgo });
  }
  const { page } = await openPhone({ user, profile });

  await openTrends(page);

  const card = getTrendCard(page, 'Mood and sleep');
  await expect(card).toContainText('Not enough data');
  await expect(card).toContainText('9 more days');
});

test('monthly labs reach 14 pairs over all history', async ({ user, profile, openPhone }) => {
  for (let monthIndex = 1; monthIndex <= 14; monthIndex += 1) {
    await putLabResult(user, profile.id, monthIndex * 30, { value: 100 + monthIndex * 20 });
    await putActivity(user, profile.id, monthIndex * 30, { steps: 9000 - monthIndex * 300 });
  }
  const { page } = await openPhone({ user, profile });
  await openTrends(page);

  await page.getByRole('button', { name: 'Mood and sleep. Change' }).click();
  await page.getByRole('button', { name: 'Phenylalanine · µmol/L' }).click();
  await page.getByRole('radio', { name: 'Steps' }).click();
  await page.getByRole('switch', { name: 'Use all history' }).click();

  const card = getTrendCard(page, 'Phenylalanine and steps');
  await expect(card).toContainText('More steps are associated with lower Phenylalanine results');
  await expect(card).toContainText('r = -1 across 14 days');
});

test('the intake chart judges each day by the limit in force on it', async ({
  user,
  profile,
  openPhone,
}) => {
  await putPheMaximum(user, profile.id, 250);
  await putPheMaximum(user, profile.id, 300, { effectiveFrom: getDateDaysAgo(3) });
  for (const daysAgo of [1, 6]) {
    await logFood(user, profile.id, {
      query: 'rice crackers',
      grams: 140,
      localDate: getDateDaysAgo(daysAgo),
    });
  }
  const { page } = await openPhone({ user, profile });
  await openTrends(page);
  await page.getByRole('radio', { name: '7 days' }).click();
  const card = getTrendCard(page, 'Phenylalanine intake');

  await touchChart(card, 0.12);
  await expect(card.getByRole('status')).toContainText('over limit · max 250 mg');
  await touchChart(card, 0.8);
  await expect(card.getByRole('status')).toContainText('within limit · max 300 mg');
});

test('a day without activity data is a gap', async ({ user, profile, openPhone }) => {
  await putActivity(user, profile.id, 1, { steps: 8000 });
  await putActivity(user, profile.id, 2, { steps: 6000 });
  const { page } = await openPhone({ user, profile });
  await openTrends(page);
  const card = getTrendCard(page, 'Steps');

  await touchChart(card, 0.5);

  await expect(card.getByRole('status')).toContainText('No data');
});

test('the count of days over the limit leaves out days that were not assessed', async ({
  user,
  profile,
  openPhone,
}) => {
  await putPheMaximum(user, profile.id, 250);
  for (const [daysAgo, grams] of [
    [0, 10],
    [1, 10],
    [2, 140],
  ] as const) {
    await logFood(user, profile.id, {
      query: 'rice crackers',
      grams,
      localDate: getDateDaysAgo(daysAgo),
    });
  }
  const { page } = await openPhone({ user, profile });

  await openTrends(page);

  await expect(getTrendCard(page, 'Phenylalanine intake')).toContainText(/1\s*of 2 days over/);
});
