import { putRecord } from '../../dev/node/api/records.ts';
import { buildCustomFood, buildSnapshot } from '../../domain/foods/testing/foodFactories.ts';
import { expect, test } from '../support/test.ts';
import { getMealCard } from '../today/todayPage.ts';
import {
  expectServerEntries,
  fillFields,
  getButton,
  getField,
  getFoodRow,
  getOption,
  getSearchField,
  logPortion,
  openOwnFoods,
  openPortion,
  searchFood,
  submitEntry,
} from './loggingActions.ts';

test('recognizes offline a barcode that was added from its label', async ({
  user,
  profile,
  openPhone,
}) => {
  const { page, goOffline } = await openPhone({ user, profile });
  async function typeBarcode(barcode: string) {
    await getButton(page, 'Scan barcode').click();
    await getField(page, 'Or type the barcode').fill(barcode);
    await getButton(page, 'Look up').click();
  }

  await typeBarcode('0042563008123');
  await fillFields(page, { Name: 'Rice thins', Phenylalanine: '40' });
  await getButton(page, 'Save').click();
  await submitEntry(page);
  await goOffline();
  await typeBarcode('042563008123');

  await expect(page.getByRole('heading', { name: 'Rice thins' })).toBeVisible();
});

test('logs part of a medical formula as protein equivalent', async ({
  user,
  profile,
  openPhone,
}) => {
  const { page } = await openPhone({ user, profile });
  await searchFood(page, 'Berry drink');
  await getButton(page, 'Custom food').click();
  await page.getByRole('switch', { name: /^Medical formula/ }).click();
  await getOption(page, 'Per serving').click();
  await getOption(page, 'Serving in ml').click();
  await fillFields(page, { 'Serving size': '240', 'Protein equivalent': '20', Phenylalanine: '0' });
  await getButton(page, 'Save').click();

  await getOption(page, 'ml').click();
  await getField(page, 'Amount').fill('180');
  await submitEntry(page);

  await expect(getMealCard(page, 'Formula')).toContainText('180 of 240 ml');
  await expectServerEntries(user, profile.id).toMatchObject([
    { nutrients: { protein_g: 0, protein_equivalent_g: 15, phe_mg: 0, leu_mg: null } },
  ]);
});

test('correcting a custom food leaves its old entry unchanged', async ({
  user,
  profile,
  openPhone,
}) => {
  await putRecord(
    user,
    profile.id,
    'custom-foods',
    buildCustomFood({ phe_mg: 20 }, { name: 'Bun' }),
  );
  const bun = { query: 'bun', name: 'Bun' };
  const { page } = await openPhone({ user, profile });
  await logPortion(page, bun, '100');

  await openPortion(page, bun);
  await getButton(page, 'Edit this food').click();
  await getField(page, 'Phenylalanine').fill('50');
  await getButton(page, 'Save').click();
  await expect(page.getByTestId('effect-phe_mg')).toContainText('50 mg');
  await submitEntry(page);

  await expect(getFoodRow(page, 'Bun')).toContainText(['20 mg', '50 mg']);
});

test('logs 150 g of a recipe that cooks down to 600 g as a quarter of it', async ({
  user,
  profile,
  openPhone,
}) => {
  const { page } = await openPhone({ user, profile });
  await openOwnFoods(page);
  await getButton(page, 'Add food or recipe').click();
  await getFoodRow(page, 'Recipe').click();
  for (const [name, grams] of Object.entries({ Potatoes: '1000', Carrots: '20' })) {
    await getButton(page, 'Add ingredient').click();
    await getSearchField(page).fill(name);
    await getFoodRow(page, name).click();
    await getField(page, 'Amount').fill(grams);
    await getButton(page, 'Add to recipe').click();
  }
  await fillFields(page, { Name: 'Mash', 'Cooked weight (optional)': '600' });
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'My foods' })).toBeVisible();
  await getButton(page, 'Back').click();

  await getFoodRow(page, 'Mash').click();
  await getOption(page, 'g').click();
  await getField(page, 'Amount').fill('150');
  await submitEntry(page);

  await expectServerEntries(user, profile.id).toMatchObject([
    { kind: 'recipe', nutrients: { phe_mg: (750 + 12) / 4 } },
  ]);
});

test('uses a cooked weight that is added from Portion', async ({ user, profile, openPhone }) => {
  await putRecord(user, profile.id, 'custom-recipes', {
    name: 'Mash',
    ingredients: [{ ...buildSnapshot({ phe_mg: 75 }), grams: 1000 }],
    servingCount: 4,
    finalAmount: null,
    baseUnit: 'g',
  });
  const { page } = await openPhone({ user, profile });
  await openPortion(page, { query: 'mash', name: 'Mash' });
  await getOption(page, 'g').click();
  await getField(page, 'Amount').fill('100');
  await expect(page.getByTestId('effect-phe_mg')).toContainText('75 mg');

  await getButton(page, 'Add the cooked weight').click();
  await getField(page, 'Cooked weight (optional)').fill('500');
  await getButton(page, 'Save').click();

  await expect(page.getByTestId('effect-phe_mg')).toContainText('150 mg');
  await expect(page.getByText('This recipe has no cooked weight.')).toBeHidden();
});

test('Undo restores a deleted custom food', async ({ user, profile, openPhone }) => {
  await putRecord(user, profile.id, 'custom-foods', buildCustomFood({}, { name: 'Bun' }));
  const { page } = await openPhone({ user, profile });
  await openOwnFoods(page);
  await getFoodRow(page, 'Bun').click();

  await getButton(page, 'Delete food').click();
  await expect(page.getByText('care team can see them')).toBeVisible();
  await getButton(page, 'Undo').click();

  await expect(getFoodRow(page, 'Bun')).toBeVisible();
});
