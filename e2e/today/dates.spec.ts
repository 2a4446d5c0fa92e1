import { logFood } from '../../dev/node/api/foodEntries.ts';
import { listRecords } from '../../dev/node/api/records.ts';
import { toInstant } from '../../domain/dates/localDate.ts';
import { logPortion } from '../logging/loggingActions.ts';
import { FIXTURE_FOODS } from '../support/fixtureFoods.ts';
import { expect, test } from '../support/test.ts';
import {
  getDateDaysAgo,
  getSummaryCard,
  getWeekDay,
  chooseDay,
  putPheMaximum,
} from './todayPage.ts';

test.beforeEach(async ({ user, profile }) => {
  await putPheMaximum(user, profile.id, 300);
});

test('moves to the new day when the app stays open past midnight', async ({
  user,
  profile,
  openPhone,
}) => {
  const localDate = getDateDaysAgo(1);
  await logFood(user, profile.id, { query: 'rice crackers', grams: 50, localDate });
  const { page } = await openPhone({ user, profile, now: new Date(toInstant(localDate, '23:30')) });
  await expect(getSummaryCard(page)).toContainText('100 / 300 mg');

  await page.clock.fastForward('31:00');

  await expect(page.getByText('Nothing logged today')).toBeVisible();
  await expect(getWeekDay(page, 1)).toHaveAccessibleName(/100 mg/);
});

test('keeps last month’s day over limit after the limit is raised today', async ({
  user,
  profile,
  openPhone,
}) => {
  const localDate = getDateDaysAgo(35);
  await logFood(user, profile.id, { query: 'rice crackers', grams: 175, localDate });
  await putPheMaximum(user, profile.id, 400, { effectiveFrom: getDateDaysAgo(0) });
  const { page } = await openPhone({ user, profile });
  await expect(getSummaryCard(page)).toContainText('0 / 400 mg');

  await chooseDay(page, localDate);

  await expect(getSummaryCard(page)).toContainText('350 / 300 mg');
  await expect(getSummaryCard(page)).toContainText('over limit');
});

test('shows all seven days in a 320 wide window', async ({ user, profile, openPhone }) => {
  const { page } = await openPhone({ user, profile, viewport: { width: 320, height: 640 } });

  await expect(getWeekDay(page, 6)).toBeInViewport({ ratio: 1 });
  await expect(getWeekDay(page, 0)).toBeInViewport({ ratio: 1 });
});

test('shows only the last date after rapid date changes', async ({ user, profile, openPhone }) => {
  await logFood(user, profile.id, { query: 'banana', grams: 100, localDate: getDateDaysAgo(8) });
  await logFood(user, profile.id, {
    query: 'rice crackers',
    grams: 50,
    localDate: getDateDaysAgo(15),
  });
  const { page } = await openPhone({ user, profile });
  await expect(page.getByText('Nothing logged today')).toBeVisible();

  for (const daysAgo of [5, 3, 1]) await getWeekDay(page, daysAgo).click();
  await page.getByRole('button', { name: 'Previous week' }).click();
  await page.getByRole('button', { name: 'Previous week' }).click();

  await expect(getSummaryCard(page)).toContainText('100 / 300 mg');
  await expect(page.getByRole('group', { name: 'Breakfast' })).not.toContainText('Bananas');
});

// In both cases the UTC date differs from the phone's date, 2025-01-15.
for (const { timezoneId, instant } of [
  { timezoneId: 'Europe/Berlin', instant: '2025-01-15T00:30:00+01:00' },
  { timezoneId: 'America/New_York', instant: '2025-01-15T23:30:00-05:00' },
]) {
  test(`logs on the phone’s date at ${instant} in ${timezoneId}`, async ({
    user,
    profile,
    openPhone,
  }) => {
    const { page } = await openPhone({ user, profile, timezoneId, now: new Date(instant) });

    await logPortion(page, FIXTURE_FOODS.riceCrackers, '50');

    await expect(getWeekDay(page, 0)).toHaveAccessibleName('Wednesday, January 15, 100 mg');
    await expect
      .poll(() => listRecords(user, profile.id, 'food-entries'))
      .toMatchObject([{ localDate: '2025-01-15' }]);
  });
}
