import { buildFoodEntry, logFood } from '../../dev/node/api/foodEntries.ts';
import { findFood } from '../../dev/node/api/foods.ts';
import { addCaregiver, createProfile } from '../../dev/node/api/profiles.ts';
import { putRecord } from '../../dev/node/api/records.ts';
import { sendRequest, type ApiCaller } from '../../dev/node/api/sendRequest.ts';
import { toInstant } from '../../domain/dates/localDate.ts';
import { createPortionContent } from '../../domain/foods/createEntry.ts';
import { applyEstimates } from '../../domain/foods/estimates.ts';
import { createCatalogSnapshot } from '../../domain/foods/snapshots.ts';
import { buildGramPortion, buildSnapshot } from '../../domain/foods/testing/foodFactories.ts';
import { DEFAULT_PROFILE_UNITS } from '../../domain/profiles/profile.ts';
import { openProfileRow, signIn } from '../profiles/profileActions.ts';
import { expect, test } from '../support/test.ts';
import {
  getDateDaysAgo,
  getSummaryCard,
  getWeekDay,
  markDay,
  putLimits,
  putPheMaximum,
} from '../today/todayPage.ts';
import { captureScreen } from './support/captureScreen.ts';

function logFormula(member: ApiCaller, profileId: string) {
  const snapshot = buildSnapshot(
    { kcal: 70, protein_g: 0, phe_mg: 0, protein_equivalent_g: 11.5 },
    { baseUnit: 'ml' },
  );
  return putRecord(member, profileId, 'food-entries', {
    ...createPortionContent(
      { ...snapshot, foodName: 'Formula pouch' },
      { amount: 174, unit: 'ml', servingLabel: null },
    ),
    meal: 'formula',
    localDate: getDateDaysAgo(0),
    loggedAt: new Date().toISOString(),
  });
}

test('a shared PKU day and its sheets', async ({ user, profile, createUser, openPhone }) => {
  const caregiver = await createUser({ name: 'Sam' });
  await addCaregiver(user, profile.id, caregiver);
  await putLimits(user, profile.id, {
    phe_mg: { min: null, max: 300 },
    protein_equivalent_g: { min: 40, max: null },
  });
  for (const [index, grams] of [130, 140, 120, 170, 145].entries()) {
    await logFood(user, profile.id, {
      query: 'rice crackers',
      grams,
      localDate: getDateDaysAgo(index + 1),
    });
  }
  await logFood(user, profile.id, { query: 'banana', grams: 118 });
  await logFood(caregiver, profile.id, { query: 'apple', grams: 125 });
  await logFood(user, profile.id, { query: 'potatoes', grams: 150, meal: 'lunch' });
  await logFormula(user, profile.id);
  const { page } = await openPhone({ user, profile });
  await expect(getSummaryCard(page)).toContainText('Synced');
  await captureScreen(page, 'today-usual', { isFullHeight: true });

  await page.getByRole('button', { name: /^Phenylalanine/ }).click();
  await captureScreen(page, 'today-contributors');
  await page.getByRole('button', { name: 'Close' }).last().click();

  await page.getByRole('button', { name: 'Breakfast options' }).click();
  await captureScreen(page, 'today-meal-options');
  await page.getByRole('button', { name: 'Copy this meal' }).click();
  await captureScreen(page, 'today-copy-meal');
  await page.getByRole('button', { name: 'Close' }).last().click();

  await page.getByRole('button', { name: 'Copy this day' }).click();
  await captureScreen(page, 'today-copy-day');
  await page.getByRole('button', { name: 'Close' }).last().click();

  await getWeekDay(page, 6).click();
  await expect(page.getByText('Nothing logged on this day')).toBeVisible();
  await captureScreen(page, 'today-past-empty');
});

test('an over-limit, incomplete OA day, offline', async ({ user, openPhone }) => {
  const profile = await createProfile(user, { name: 'Leo', condition: 'OA' });
  await putLimits(
    user,
    profile.id,
    {
      protein_g: { min: null, max: 14 },
      ile_mg: { min: null, max: 920 },
      val_mg: { min: null, max: 750 },
      met_mg: { min: null, max: 500 },
    },
    { proteinBasis: 'foodOnly' },
  );
  await logFood(user, profile.id, { query: 'cheddar', grams: 58, meal: 'lunch' });
  await logFood(user, profile.id, { query: 'casserole', grams: 60, meal: 'lunch' });
  await logFood(user, profile.id, { query: 'papaya', grams: 30, meal: 'snack' });
  const { page, goOffline } = await openPhone({ user, profile });
  await expect(getSummaryCard(page)).toContainText('incomplete');
  await goOffline();
  await captureScreen(page, 'today-over-limit', { isFullHeight: true });

  await page.getByRole('button', { name: 'Review' }).click();
  await captureScreen(page, 'today-review');

  await page.getByRole('button', { name: 'Close' }).last().click();
  await page.getByRole('button', { name: 'Snack options' }).click();
  await page.getByRole('button', { name: 'Delete this meal' }).click();
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  await captureScreen(page, 'today-undo-toast');
});

test('an empty MSUD day, then a sick day', async ({ user, openPhone }) => {
  const profile = await createProfile(user, { name: 'Ana', condition: 'MSUD' });
  await putLimits(user, profile.id, {
    leu_mg: { min: null, max: 600 },
    ile_mg: { min: 350, max: 500 },
    val_mg: { min: 400, max: 600 },
  });
  await logFood(user, profile.id, { query: 'banana', grams: 120, localDate: getDateDaysAgo(1) });
  await logFood(user, profile.id, {
    query: 'potatoes',
    grams: 150,
    localDate: getDateDaysAgo(1),
    meal: 'lunch',
  });
  await putRecord(user, profile.id, 'emergency-cards', {
    conditionDetails: 'Classic MSUD',
    sickDayPlan: 'Start the sick-day formula from the clinic’s sheet, and call the metabolic team.',
    contacts: [{ name: 'Metabolic team', phone: '555 0100' }],
  });
  const { page } = await openPhone({ user, profile });
  await expect(page.getByRole('button', { name: 'Copy all of yesterday' })).toBeVisible();
  await captureScreen(page, 'today-empty', { isFullHeight: true });

  await getWeekDay(page, 1).click();
  await page.getByRole('button', { name: 'Mark this day' }).click();
  await captureScreen(page, 'today-mark-day');
  await page.getByRole('dialog').getByRole('button', { name: 'Sick day' }).click();
  await expect(page.getByText('Start the sick-day formula')).toBeVisible();
  await captureScreen(page, 'today-sick-day', { isFullHeight: true });
});

test('exchanges, estimates, uncounted food and a limit change', async ({
  user,
  createUser,
  openPhone,
}) => {
  const profile = await createProfile(user, {
    name: 'Maximiliana Featherstonehaugh',
    trackedNutrients: ['phe_mg', 'tyr_mg', 'protein_g', 'total_protein_g', 'kcal'],
    units: { ...DEFAULT_PROFILE_UNITS, exchangeSizesMg: { phe_mg: 50 } },
  });
  const caregiver = await createUser({ name: 'Sam' });
  await addCaregiver(user, profile.id, caregiver);
  await putPheMaximum(user, profile.id, 300);
  await putPheMaximum(caregiver, profile.id, 350, { effectiveFrom: getDateDaysAgo(0) });
  const papaya = await findFood(user, 'papaya');
  await putRecord(user, profile.id, 'food-entries', {
    ...buildFoodEntry(papaya, 80),
    ...createPortionContent(applyEstimates(createCatalogSnapshot(papaya)), buildGramPortion(80)),
  });
  await putRecord(user, profile.id, 'food-entries', {
    ...buildFoodEntry(await findFood(user, 'apple'), 125),
    isCounted: false,
  });
  const { page } = await openPhone({ user, profile });
  await expect(getSummaryCard(page)).toContainText('estimate');
  await captureScreen(page, 'today-exchanges', { isFullHeight: true });
});

test('a deleted limit', async ({ user, profile, openPhone }) => {
  const effectiveFrom = getDateDaysAgo(2);
  await putPheMaximum(user, profile.id, 300);
  const { id } = await putPheMaximum(user, profile.id, 350, { effectiveFrom });
  const { page, goOffline, goOnline } = await openPhone({ user, profile });
  await expect(getSummaryCard(page)).toContainText('350');

  await goOffline();
  await sendRequest(user, 'DELETE', `/profiles/${profile.id}/limit-sets/${id}`);
  await goOnline();

  await expect(page.getByText('were deleted.')).toBeVisible();
  await captureScreen(page, 'today-deleted-limit');
});

test('a profile without a limit', async ({ user, profile, openPhone }) => {
  await logFood(user, profile.id, { query: 'banana', grams: 118 });
  const { page } = await openPhone({ user, profile });
  await expect(page.getByRole('button', { name: 'Set a limit' })).toBeVisible();
  await captureScreen(page, 'today-no-limit');

  await markDay(page, 'Not fully logged');
  await captureScreen(page, 'today-not-fully-logged', { isFullHeight: true });

  await markDay(page, 'Sick day');
  await expect(page.getByRole('button', { name: 'Fill in the card' })).toBeVisible();
  await captureScreen(page, 'today-sick-day-without-card', { isFullHeight: true });
});

test('a long food name, at lunchtime', async ({ user, profile, openPhone }) => {
  const localDate = getDateDaysAgo(1);
  const lunch = { localDate: getDateDaysAgo(2), meal: 'lunch' } as const;
  await putPheMaximum(user, profile.id, 300);
  await logFood(user, profile.id, { query: 'potatoes', grams: 90, ...lunch });
  await logFood(user, profile.id, { query: 'apple', grams: 60, ...lunch });
  await putRecord(user, profile.id, 'food-entries', {
    ...buildFoodEntry(await findFood(user, 'banana'), 120, { localDate }),
    foodName:
      'Grandmother’s low-protein blueberry and cinnamon pancakes with maple syrup and a spoonful of coconut cream on the side',
  });
  const { page } = await openPhone({ user, profile, now: new Date(toInstant(localDate, '12:15')) });
  await expect(page.getByRole('button', { name: 'Copy yesterday’s lunch' })).toBeVisible();
  await captureScreen(page, 'today-repeat-meal', { isFullHeight: true });
});

test('a profile whose first pull has not completed', async ({ user, profile, openPhone }) => {
  const { page, goOffline } = await openPhone();
  await page.route('**/changes*', (route) => route.abort());
  await signIn(page, user);
  await page.getByRole('button', { name: profile.name }).click();
  await expect(page.getByText('Getting Maya’s diary')).toBeVisible();
  await captureScreen(page, 'today-first-sync');

  await goOffline();
  await expect(page.getByText('isn’t on this phone yet')).toBeVisible();
  await captureScreen(page, 'today-first-sync-offline');

  await openProfileRow(page, 'Limits and units');
  await expect(page.getByText('This opens once')).toBeVisible();
  await captureScreen(page, 'profiles-limits-first-sync');

  await page.getByRole('button', { name: 'Back' }).click();
  await openProfileRow(page, 'Care team');
  await expect(page.getByText('The care team appears once')).toBeVisible();
  await captureScreen(page, 'care-team-first-sync');
});
