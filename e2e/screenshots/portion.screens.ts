import { logFood } from '../../dev/node/api/foodEntries.ts';
import { createProfile } from '../../dev/node/api/profiles.ts';
import { DEFAULT_PROFILE_UNITS } from '../../domain/profiles/profile.ts';
import {
  getAddButton,
  getButton,
  getField,
  getFoodRow,
  getOption,
  getSearchField,
  openPortion,
  searchFood,
} from '../logging/loggingActions.ts';
import { FIXTURE_FOODS } from '../support/fixtureFoods.ts';
import { expect, test } from '../support/test.ts';
import { putLimits, putPheMaximum } from '../today/todayPage.ts';
import { captureScreen } from './support/captureScreen.ts';

test('portion and entry editor', async ({ user, profile, openPhone }) => {
  await putPheMaximum(user, profile.id, 300);
  await logFood(user, profile.id, { query: 'strawberries', grams: 200 });
  const { page } = await openPhone({ user, profile });

  await getFoodRow(page, 'Strawberries').click();
  await expect(getButton(page, 'Delete entry')).toBeAttached();
  await captureScreen(page, 'logging-entry-editor', { isFullHeight: true });
  await getButton(page, 'Back').click();

  await openPortion(page, { query: 'potatoes', name: 'Potatoes' });
  await getField(page, 'Amount').fill('120');
  await captureScreen(page, 'logging-portion');

  await getField(page, 'Amount').fill('2 1/2');
  await getOption(page, 'medium').click();
  await getButton(page, 'How much fits?').click();
  await captureScreen(page, 'logging-portion-over-limit', { isFullHeight: true });

  await getField(page, 'Amount').fill('1,200');
  await getAddButton(page).click();
  await captureScreen(page, 'logging-portion-invalid');
});

test('estimates and aspartame', async ({ user, profile, openPhone }) => {
  await putPheMaximum(user, profile.id, 300);
  const { page } = await openPhone({ user, profile });

  await searchFood(page, FIXTURE_FOODS.dietCola.query);
  await getFoodRow(page, FIXTURE_FOODS.dietCola.name).click();
  await expect(page.getByText('Contains aspartame.')).toBeVisible();
  await captureScreen(page, 'logging-portion-aspartame');

  await getButton(page, 'Back').click();
  await getSearchField(page).fill(FIXTURE_FOODS.driedPapaya.query);
  await getFoodRow(page, FIXTURE_FOODS.driedPapaya.name).click();
  await expect(getButton(page, 'Always estimate')).toBeAttached();
  await captureScreen(page, 'logging-portion-unknown');

  await getButton(page, 'Always estimate').click();
  await expect(page.getByRole('switch', { name: /^Estimate/ })).toBeChecked();
  await getField(page, 'Amount').fill('525');
  await captureScreen(page, 'logging-portion-estimate', { isFullHeight: true });

  await getButton(page, 'Add & next').click();
  await expect(getButton(page, 'Done')).toBeVisible();
  await captureScreen(page, 'logging-search-over-limit');
});

test('exchanges', async ({ user, openPhone }) => {
  const units = { ...DEFAULT_PROFILE_UNITS, exchangeSizesMg: { phe_mg: 50 } };
  const profile = await createProfile(user, { units });
  await putPheMaximum(user, profile.id, 300);
  const { page } = await openPhone({ user, profile });

  await searchFood(page, 'potato');
  await expect(getFoodRow(page, 'Potatoes')).toBeAttached();
  await captureScreen(page, 'logging-search-exchanges');

  await getFoodRow(page, 'Potatoes').click();
  await getFoodRow(page, 'Today,').click();
  await captureScreen(page, 'logging-portion-exchanges', { isFullHeight: true });
});

test('a long name with four limits', async ({ user, openPhone }) => {
  const profile = await createProfile(user, { name: 'Leo', condition: 'OA' });
  const limits = {
    protein_g: { min: null, max: 14 },
    ile_mg: { min: null, max: 620 },
    val_mg: { min: 400, max: 750 },
    met_mg: { min: null, max: 300 },
  };
  await putLimits(user, profile.id, limits, { proteinBasis: 'foodOnly' });
  const { page } = await openPhone({ user, profile });

  await searchFood(page, 'casserole');
  await page.getByRole('button', { name: /^Choose an amount/ }).click();
  await expect(getButton(page, 'How much fits?')).toBeVisible();
  await captureScreen(page, 'logging-portion-four-limits', { isFullHeight: true });
});
