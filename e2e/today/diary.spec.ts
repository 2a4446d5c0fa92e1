import { logFood } from '../../dev/node/api/foodEntries.ts';
import { addCaregiver } from '../../dev/node/api/profiles.ts';
import { listRecords, putRecord } from '../../dev/node/api/records.ts';
import { expect, test } from '../support/test.ts';
import {
  getDateDaysAgo,
  getMealCard,
  getSummaryCard,
  getWeekDay,
  markDay,
  putPheMaximum,
} from './todayPage.ts';

test.beforeEach(async ({ user, profile }) => {
  await putPheMaximum(user, profile.id, 300);
});

test('copies yesterday’s breakfast into an empty day', async ({ user, profile, openPhone }) => {
  await logFood(user, profile.id, {
    query: 'rice crackers',
    grams: 50,
    localDate: getDateDaysAgo(1),
  });
  const { page } = await openPhone({ user, profile });
  await expect(page.getByText('Nothing logged today')).toBeVisible();

  await page.getByRole('button', { name: 'Copy yesterday’s breakfast' }).click();

  await expect(getMealCard(page, 'Breakfast')).toContainText('Rice crackers');
  await expect(getSummaryCard(page)).toContainText('100 / 300 mg');
  await expect.poll(() => listRecords(user, profile.id, 'food-entries')).toHaveLength(2);
});

test('copies a meal to another meal', async ({ user, profile, openPhone }) => {
  await logFood(user, profile.id, { query: 'rice crackers', grams: 50 });
  const { page } = await openPhone({ user, profile });

  await page.getByRole('button', { name: 'Breakfast options' }).click();
  await page.getByRole('button', { name: 'Copy this meal' }).click();
  await page.getByRole('radio', { name: 'Lunch' }).click();
  await page.getByRole('button', { name: 'Copy 1 food' }).click();

  await expect(getMealCard(page, 'Lunch')).toContainText('Rice crackers');
});

test('copies a past day to today with its meals', async ({ user, profile, openPhone }) => {
  const localDate = getDateDaysAgo(3);
  await logFood(user, profile.id, { query: 'rice crackers', grams: 50, localDate });
  await logFood(user, profile.id, { query: 'banana', grams: 100, localDate, meal: 'dinner' });
  const { page } = await openPhone({ user, profile });

  await getWeekDay(page, 3).click();
  await page.getByRole('button', { name: 'Copy this day' }).click();
  await page.getByRole('button', { name: 'Copy 2 foods' }).click();

  await expect(getWeekDay(page, 0)).toBeChecked();
  await expect(getMealCard(page, 'Dinner')).toContainText('Bananas');
  await expect(getSummaryCard(page)).toContainText('150 / 300 mg');
});

test('restores a deleted meal with Undo', async ({ user, profile, openPhone }) => {
  await logFood(user, profile.id, { query: 'rice crackers', grams: 50 });
  await logFood(user, profile.id, { query: 'banana', grams: 100 });
  const { page } = await openPhone({ user, profile });

  await page.getByRole('button', { name: 'Breakfast options' }).click();
  await page.getByRole('button', { name: 'Delete this meal' }).click();
  await expect(page.getByText('Nothing logged today')).toBeVisible();
  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(getSummaryCard(page)).toContainText('150 / 300 mg');
  await expect(page.getByText('pending')).toHaveCount(0);
  expect(await listRecords(user, profile.id, 'food-entries')).toHaveLength(2);
});

test('replaces the limit with the emergency card on a sick day', async ({
  user,
  profile,
  openPhone,
}) => {
  await logFood(user, profile.id, { query: 'rice crackers', grams: 175 });
  await putRecord(user, profile.id, 'emergency-cards', {
    conditionDetails: '',
    sickDayPlan: 'Call the clinic first.',
    contacts: [],
  });
  const { page } = await openPhone({ user, profile });
  await expect(getSummaryCard(page)).toContainText('over limit');

  await markDay(page, 'Sick day');

  await expect(page.getByText('Call the clinic first.')).toBeVisible();
  await expect(getSummaryCard(page)).toContainText('350 mg');
  await expect(getSummaryCard(page)).not.toContainText(/over|left|300/);
});

test('keeps another member’s limit change dismissed after a restart', async ({
  user,
  profile,
  createUser,
  openPhone,
}) => {
  const caregiver = await createUser({ name: 'Sam' });
  await addCaregiver(user, profile.id, caregiver);
  await putPheMaximum(caregiver, profile.id, 350, { effectiveFrom: getDateDaysAgo(0) });
  const { page, restartApp } = await openPhone({ user, profile });
  const notice = page.getByText(/Sam changed the daily limits.*max 350 mg \(was max 300 mg\)/);
  await expect(notice).toBeVisible();

  await page.getByRole('button', { name: 'Dismiss' }).click();
  await expect(notice).toBeHidden();
  await restartApp();

  await expect(getSummaryCard(page)).toContainText('0 / 350 mg');
  await expect(notice).toBeHidden();
});
