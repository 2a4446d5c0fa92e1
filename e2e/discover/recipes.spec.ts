import { listRecords } from '../../dev/node/api/records.ts';
import { getAddButton } from '../logging/loggingActions.ts';
import { expect, test } from '../support/test.ts';
import { getSummaryCard, putPheMaximum } from '../today/todayPage.ts';
import {
  getListItem,
  getPartnerSettings,
  importBuiltInCatalog,
  openRecipes,
  searchRecipes,
} from './discoverPage.ts';

test.describe('on the built-in catalog', () => {
  test.use({ isolatedEnvironment: {} });

  test('finds a recipe that fits today, scales it and logs a serving', async ({
    backend,
    user,
    profile,
    openPhone,
  }) => {
    await importBuiltInCatalog(backend);
    await putPheMaximum(user, profile.id, 25);
    const { page } = await openPhone({ user, profile });
    await openRecipes(page);

    await page.getByRole('checkbox', { name: 'Snacks' }).click();
    await expect(getListItem(page, 'Paprika butternut fries')).toBeVisible();
    await page.getByRole('checkbox', { name: 'Fits today' }).click();
    await expect(page.getByRole('button', { name: 'a serving' })).toHaveText([
      /Mango ice pops.*Phe 19.5 mg.*\(est\.\)/,
    ]);

    await getListItem(page, 'Mango ice pops').click();
    await expect(page.getByText('280 g', { exact: true })).toBeVisible();
    await page.getByRole('button', { name: 'Fewer servings' }).click();
    await expect(page.getByText('233 g', { exact: true })).toBeVisible();

    await page.getByRole('button', { name: 'Log', exact: true }).click();
    await getAddButton(page).click();
    await expect(getSummaryCard(page)).toContainText('19.5');
    await expect
      .poll(() => listRecords(user, profile.id, 'food-entries'))
      .toMatchObject([{ kind: 'recipe', amount: 1, unit: 'serving', nutrients: { phe_mg: 19.5 } }]);
  });
});

test('credits the partner, and logs servings of its recipe', async ({
  user,
  profile,
  openPhone,
}) => {
  const { page } = await openPhone({ user, profile });
  await openRecipes(page);
  await searchRecipes(page, 'sample');
  await expect(page.getByRole('heading', { name: 'From Sample Partner Kitchen' })).toBeVisible();
  await expect(getListItem(page, 'Sample poached pears')).toContainText('unknown');

  await getListItem(page, 'Sample carrot soup').click();
  await page.getByRole('button', { name: 'More servings' }).click();
  await expect(page.getByText('500 g carrots')).toBeVisible();
  await page.getByRole('button', { name: 'Log', exact: true }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('1 1/2');
  await getAddButton(page).click();

  await expect(getSummaryCard(page)).toContainText('57');
});

test('says why "Fits today" has no answer without a maximum', async ({
  user,
  profile,
  openPhone,
}) => {
  const { page } = await openPhone({ user, profile });
  await openRecipes(page);

  await page.getByRole('checkbox', { name: 'Fits today' }).click();

  await expect(page.getByText('Set a daily maximum to see how much fits.')).toBeVisible();
});

for (const behavior of ['slow', 'malformed'] as const) {
  test(`replaces the section of an uncached, ${behavior} partner`, async ({
    backend,
    user,
    profile,
    openPhone,
    startServer,
  }) => {
    const { url } = await startServer({
      ...getPartnerSettings(backend, behavior),
      RECIPE_PARTNER_TIMEOUT_MS: '500',
    });
    const { page } = await openPhone({ user, profile, apiUrl: url });
    await openRecipes(page);

    await searchRecipes(page, 'tapioca');

    await expect(getListItem(page, 'Blueberry tapioca pots')).toBeVisible();
    await expect(page.getByText('Needs connection')).toBeVisible();
  });
}
