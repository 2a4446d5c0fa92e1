import { logFood } from '../../dev/node/api/foodEntries.ts';
import { FIXTURE_FOODS } from '../support/fixtureFoods.ts';
import { pickDate, pickTime } from '../support/pickers.ts';
import { expect, test } from '../support/test.ts';
import { getDateDaysAgo, getMealCard, getSummaryCard, putPheMaximum } from '../today/todayPage.ts';
import {
  expectServerEntries,
  getAddButton,
  getButton,
  getField,
  getFoodRow,
  getOption,
  logPortion,
  openPortion,
  searchFood,
  submitEntry,
} from './loggingActions.ts';

const { riceCrackers, driedPapaya, fusilli, dietCola } = FIXTURE_FOODS;

test.beforeEach(({ user, profile }) => putPheMaximum(user, profile.id, 300));

test('acceptance check 3: 50 g at 200 mg per 100 g logs 100 mg and raises the bar by 100', async ({
  user,
  profile,
  openPhone,
}) => {
  const { page } = await openPhone({ user, profile });
  await expect(getSummaryCard(page).getByText('0 / 300 mg', { exact: true })).toBeVisible();

  await openPortion(page, riceCrackers);
  await getField(page, 'Amount').fill('50');
  await getOption(page, 'Lunch').click();
  await submitEntry(page);

  await expect(getFoodRow(page, riceCrackers.name)).toContainText('100 mg');
  await expect(getSummaryCard(page)).toContainText('100 / 300 mg');
  await expectServerEntries(user, profile.id).toMatchObject([
    { meal: 'lunch', grams: 50, nutrients: { phe_mg: 100 } },
  ]);
});

test('logs the same food twice as two entries', async ({ user, profile, openPhone }) => {
  const { page } = await openPhone({ user, profile });

  await logPortion(page, riceCrackers, '10');
  await logPortion(page, riceCrackers, '10');

  await expectServerEntries(user, profile.id).toHaveLength(2);
});

test('logs a double tap as one entry', async ({ user, profile, openPhone }) => {
  const { page } = await openPhone({ user, profile });
  await openPortion(page, riceCrackers);

  await getAddButton(page).dblclick();

  await expect(getSummaryCard(page)).toContainText('200 / 300 mg');
  await expectServerEntries(user, profile.id).toHaveLength(1);
});

test('"How much fits?" fills in what is left', async ({ user, profile, openPhone }) => {
  await logFood(user, profile.id, { query: 'banana', grams: 150 });
  const { page } = await openPhone({ user, profile });
  await openPortion(page, riceCrackers);

  await getButton(page, 'How much fits?').click();
  await getButton(page, 'Use 112 g').click();

  await expect(page.getByText('1 mg left after this', { exact: true })).toBeVisible();
});

test('"Always estimate" applies to the next food', async ({ user, profile, openPhone }) => {
  const { page } = await openPhone({ user, profile });
  await openPortion(page, driedPapaya);

  await getButton(page, 'Always estimate').click();
  await page.getByRole('switch', { name: /^Estimate/ }).waitFor();
  await submitEntry(page);
  await searchFood(page, fusilli.query);

  await expect(getFoodRow(page, fusilli.name)).toContainText('(est.)');
});

test('logs a drink that is labelled per 100 ml in ml', async ({ user, profile, openPhone }) => {
  const { page } = await openPhone({ user, profile });

  await logPortion(page, dietCola, '250');

  await expect(getFoodRow(page, dietCola.name)).toContainText('250 ml');
});

test('remembers that a food is not counted', async ({ user, profile, openPhone }) => {
  const { page } = await openPhone({ user, profile });
  await openPortion(page, riceCrackers);
  await page.getByRole('switch', { name: /^Not counted/ }).click();
  await submitEntry(page);

  await getButton(page, /^Add Rice crackers/).click();

  await expectServerEntries(user, profile.id).toMatchObject([
    { isCounted: false },
    { isCounted: false },
  ]);
});

test('edits the amount, meal, date and time of an entry', async ({ user, profile, openPhone }) => {
  await logFood(user, profile.id, { query: riceCrackers.query, grams: 50 });
  const { page } = await openPhone({ user, profile });
  await getFoodRow(page, riceCrackers.name).click();

  await getField(page, 'Amount').fill('20');
  await getOption(page, 'Dinner').click();
  await getFoodRow(page, 'Today,').click();
  await pickTime(page, 'Time', '23:59');
  await pickDate(page, 'Date', getDateDaysAgo(1));
  await getButton(page, 'Save').click();

  await expectServerEntries(user, profile.id).toMatchObject([
    {
      meal: 'dinner',
      localDate: getDateDaysAgo(1),
      loggedAt: new Date(`${getDateDaysAgo(1)}T23:59:00`).toISOString(),
      nutrients: { phe_mg: 40 },
    },
  ]);
});

test('Undo returns an entry that was moved to another day', async ({
  user,
  profile,
  openPhone,
}) => {
  await logFood(user, profile.id, { query: riceCrackers.query, grams: 50 });
  const { page } = await openPhone({ user, profile });
  await getFoodRow(page, riceCrackers.name).click();
  await getFoodRow(page, 'Today,').click();
  await pickDate(page, 'Date', getDateDaysAgo(1));
  await getButton(page, 'Save').click();
  await page.getByText('Nothing logged today').waitFor();

  await getButton(page, 'Undo').click();

  await expect(getMealCard(page, 'Breakfast')).toContainText('100 mg');
});

test('Undo restores a deleted entry', async ({ user, profile, openPhone }) => {
  await logFood(user, profile.id, { query: riceCrackers.query, grams: 50 });
  const { page } = await openPhone({ user, profile });
  await getFoodRow(page, riceCrackers.name).click();

  await getButton(page, 'Delete entry').click();
  await expect(page.getByText('Nothing logged today')).toBeVisible();
  await getButton(page, 'Undo').click();

  await expect(getMealCard(page, 'Breakfast')).toContainText('100 mg');
});
