import { putRecord } from '../../dev/node/api/records.ts';
import { DEMO_CUSTOM_FOODS, DEMO_FORMULA } from '../../dev/node/seed/demoMenu.ts';
import { buildSnapshot } from '../../domain/foods/testing/foodFactories.ts';
import {
  fillFields,
  getButton,
  getField,
  getFoodRow,
  getOption,
  getSearchField,
  openOwnFoods,
  openPortion,
} from '../logging/loggingActions.ts';
import { expect, test } from '../support/test.ts';
import { captureScreen } from './support/captureScreen.ts';

test('a new recipe and a new food', async ({ user, profile, openPhone }) => {
  const { page } = await openPhone({ user, profile });
  await openOwnFoods(page);
  await expect(page.getByText('care team can see them')).toBeVisible();
  await captureScreen(page, 'own-foods-empty');

  await getButton(page, 'Add food or recipe').click();
  await captureScreen(page, 'own-foods-add');

  await getFoodRow(page, 'Recipe').click();
  await getButton(page, 'Save').click();
  await expect(page.getByText('Add at least one ingredient')).toBeVisible();
  await captureScreen(page, 'own-foods-recipe-invalid');

  await fillFields(page, { Name: 'Potato and carrot soup', Servings: '4' });
  for (const name of ['Potatoes', 'Carrots']) {
    await getButton(page, 'Add ingredient').click();
    await getSearchField(page).fill(name);
    await getFoodRow(page, name).click();
    await getField(page, 'Amount').fill('300');
    if (name === 'Carrots') await captureScreen(page, 'own-foods-ingredient');
    await getButton(page, 'Add to recipe').click();
  }
  await expect(getButton(page, /^Remove Carrots/)).toBeVisible();
  await captureScreen(page, 'own-foods-recipe', { isFullHeight: true });
  await getButton(page, 'Save').click();

  await getButton(page, 'Add food or recipe').click();
  await getFoodRow(page, 'Food').click();
  await fillFields(page, { Name: 'Oat bar', Protein: '8', Phenylalanine: '0', Energy: '1650' });
  await getButton(page, 'Save').click();
  await expect(page.getByText('Please check the marked fields.')).toBeVisible();
  await captureScreen(page, 'own-foods-food-invalid', { isFullHeight: true });
});

test('saved foods and formula', async ({ user, profile, openPhone }) => {
  for (const food of [DEMO_FORMULA, ...Object.values(DEMO_CUSTOM_FOODS)]) {
    await putRecord(user, profile.id, 'custom-foods', food);
  }
  const { page } = await openPhone({ user, profile });
  await openOwnFoods(page);
  await expect(getFoodRow(page, DEMO_FORMULA.name)).toBeAttached();
  await captureScreen(page, 'own-foods-list');

  await getFoodRow(page, DEMO_FORMULA.name).click();
  await expect(getField(page, 'Protein equivalent')).toBeAttached();
  await captureScreen(page, 'own-foods-formula', { isFullHeight: true });

  for (let count = 0; count < 3; count += 1) await getButton(page, 'Back').click();
  await openPortion(page, { query: 'formula', name: DEMO_FORMULA.name });
  await getOption(page, 'ml').click();
  await getField(page, 'Amount').fill('90');
  await captureScreen(page, 'own-foods-formula-portion');
});

test('a recipe without a cooked weight', async ({ user, profile, openPhone }) => {
  await putRecord(user, profile.id, 'custom-recipes', {
    name: 'Mash',
    ingredients: [{ ...buildSnapshot({ protein_g: 1.7, phe_mg: 75 }), grams: 1000 }],
    servingCount: 4,
    finalAmount: null,
    baseUnit: 'g',
  });
  const { page } = await openPhone({ user, profile });

  await openPortion(page, { query: 'mash', name: 'Mash' });
  await getOption(page, 'g').click();
  await expect(getButton(page, 'Add the cooked weight')).toBeAttached();
  await captureScreen(page, 'own-foods-recipe-portion', { isFullHeight: true });

  await getButton(page, 'Add the cooked weight').click();
  await expect(getButton(page, 'Delete recipe')).toBeAttached();
  await captureScreen(page, 'own-foods-saved-recipe', { isFullHeight: true });
});
