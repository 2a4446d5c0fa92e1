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

test('logs the same food twice as two entries, and a double tap as one', async ({
  user,
  profile,
  openPhone,
}) => {
  const { page } = await openPhone({ user, profile });
  await logPortion(page, riceCrackers, '10');

  await openPortion(page, riceCrackers);
  await getAddButton(page).dblclick();

  await expect(getSummaryCard(page)).toContainText('40 / 300 mg');
  await expectServerEntries(user, profile.id).toHaveLength(2);
});

test('"How much fits?" fills in what is left', async ({ user, profile, openPhone }) => {
  await logFood(user, profile.id, { query: 'banana', grams: 150 });
  const { page } = await openPhone({ user, profile });
  await openPortion(page, riceCrackers);

  await getButton(page, 'How much fits?').click();
  await getButton(page, 'Use 112 g').click();

  await expect(page.getByText('1 mg left after this', { exact: true })).toBeVisible();
});

test('asks once whether to estimate, and labels later estimates', async ({
  user,
  profile,
  openPhone,
}) => {
  const { page } = await openPhone({ user, profile });
  await openPortion(page, driedPapaya);
  await expect(page.getByTestId('effect-phe_mg')).toContainText('unknown');

  await getButton(page, 'Always estimate').click();
  await expect(page.getByTestId('effect-phe_mg')).toContainText('62 mg');
  await submitEntry(page);
  await searchFood(page, fusilli.query);

  await expect(getFoodRow(page, fusilli.name)).toContainText('(est.)');
  await expectServerEntries(user, profile.id).toMatchObject([
    { nutrients: { phe_mg: 62 }, estimates: { phe_mg: { factor: 31 } } },
  ]);
});

test('warns about aspartame, offers no estimate, and logs the drink in ml', async ({
  user,
  profile,
  openPhone,
}) => {
  const { page } = await openPhone({ user, profile });
  await openPortion(page, dietCola);

  await expect(page.getByText('Contains aspartame.')).toBeVisible();
  await expect(getButton(page, 'Always estimate')).toBeHidden();
  await getField(page, 'Amount').fill('250');
  await submitEntry(page);

  await expect(getFoodRow(page, dietCola.name)).toContainText(/250 ml.*unknown/);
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

test('edits the amount, meal, date and time of an entry, and refuses the future', async ({
  user,
  profile,
  openPhone,
}) => {
  await logFood(user, profile.id, { query: riceCrackers.query, grams: 50 });
  const { page } = await openPhone({ user, profile });
  await getFoodRow(page, riceCrackers.name).click();

  await getField(page, 'Amount').fill('20');
  await getOption(page, 'Dinner').click();
  await getFoodRow(page, 'Today,').click();
  await pickTime(page, 'Time', '23:59');
  await getButton(page, 'Save').click();
  await expect(page.getByText('This can’t be in the future')).toBeVisible();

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

test('deletes an entry and restores it with Undo', async ({ user, profile, openPhone }) => {
  await logFood(user, profile.id, { query: riceCrackers.query, grams: 50 });
  const { page } = await openPhone({ user, profile });
  await getFoodRow(page, riceCrackers.name).click();

  await getButton(page, 'Delete entry').click();
  await expect(page.getByText('Nothing logged today')).toBeVisible();
  await getButton(page, 'Undo').click();

  await expect(getMealCard(page, 'Breakfast')).toContainText('100 mg');
});
