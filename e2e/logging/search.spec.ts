import { logFood } from '../../dev/node/api/foodEntries.ts';
import { FIXTURE_FOODS } from '../support/fixtureFoods.ts';
import { expect, test } from '../support/test.ts';
import { getDateDaysAgo, getSummaryCard, putPheMaximum } from '../today/todayPage.ts';
import {
  getButton,
  getFoodRow,
  getOption,
  getSearchField,
  openPortion,
  searchFood,
} from './loggingActions.ts';

test.beforeEach(async ({ user, profile }) => {
  await putPheMaximum(user, profile.id, 300);
  for (const query of ['banana', 'strawberries']) {
    await logFood(user, profile.id, { query, grams: 120, localDate: getDateDaysAgo(1) });
  }
});

test('keeps the added foods when the search is closed with Back', async ({
  user,
  profile,
  openPhone,
}) => {
  const { page } = await openPhone({ user, profile });
  await searchFood(page, '');

  await getButton(page, 'Add Bananas, raw, 120 g').click();
  await getButton(page, 'Add Strawberries, raw, 120 g').click();
  await expect(page.getByText('2 added · 84 mg')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getSummaryCard(page)).toContainText('84 / 300 mg');
});

test('Undo removes the entry that a chip on Today logged', async ({ user, profile, openPhone }) => {
  const { page } = await openPhone({ user, profile });

  await getButton(page, 'Add Bananas, raw, 120 g').click();
  await expect(getSummaryCard(page)).toContainText('60 / 300 mg');
  await getButton(page, 'Undo').click();

  await expect(page.getByText('Nothing logged today')).toBeVisible();
});

test('finds offline a favorite that was never logged', async ({ user, profile, openPhone }) => {
  const { riceCrackers } = FIXTURE_FOODS;
  const { page, goOffline } = await openPhone({ user, profile });
  await openPortion(page, riceCrackers);
  await getButton(page, 'Add to favorites').click();
  await expect(getButton(page, 'Remove from favorites')).toBeVisible();
  await getButton(page, 'Back').click();

  await goOffline();
  await getSearchField(page).fill('cracker');
  await getOption(page, 'Favorites').click();

  await expect(getFoodRow(page, riceCrackers.name)).toContainText('200 mg');
});
