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

  test('a recipe found with "Fits today" is logged as one serving', async ({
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
    await page.getByRole('checkbox', { name: 'Fits today' }).click();

    await page.getByRole('button', { name: 'a serving (est.)' }).click();
    await page.getByRole('button', { name: 'Log', exact: true }).click();
    await getAddButton(page).click();

    await expect
      .poll(() => listRecords(user, profile.id, 'food-entries'))
      .toMatchObject([{ kind: 'recipe', amount: 1, unit: 'serving', nutrients: { phe_mg: 19.5 } }]);
  });
});

test('servings of a partner’s recipe count toward the day', async ({
  user,
  profile,
  openPhone,
}) => {
  const { page } = await openPhone({ user, profile });
  await openRecipes(page);
  await searchRecipes(page, 'sample');
  await getListItem(page, 'Sample carrot soup').click();

  await page.getByRole('button', { name: 'Log', exact: true }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('1 1/2');
  await getAddButton(page).click();

  await expect(getSummaryCard(page)).toContainText('57');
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
