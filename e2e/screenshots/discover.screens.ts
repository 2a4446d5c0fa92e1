import { logFood } from '../../dev/node/api/foodEntries.ts';
import {
  getListItem,
  getPartnerSettings,
  importBuiltInCatalog,
  openNearby,
  openRecipes,
  searchCity,
  searchRecipes,
  seedSamplePlaces,
} from '../discover/discoverPage.ts';
import { expect, test } from '../support/test.ts';
import { putPheMaximum } from '../today/todayPage.ts';
import { captureScreen } from './support/captureScreen.ts';

test('nearby', async ({ backend, user, profile, openPhone }) => {
  await seedSamplePlaces({ serverEnvironment: backend.environment });
  const { page, setDevSwitch, goOffline } = await openPhone({ user, profile });
  await openNearby(page);
  await expect(getListItem(page, 'Sample Market')).toBeVisible();
  await captureScreen(page, 'nearby-list', { isFullHeight: true });

  await getListItem(page, 'Sample Kitchen').click();
  await expect(page.getByRole('button', { name: 'Directions' })).toBeVisible();
  await captureScreen(page, 'nearby-place');
  await page.getByRole('button', { name: 'Close' }).last().click();

  await setDevSwitch('Location permission denied', true);
  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(page.getByText('Location is off for Plumtally')).toBeVisible();
  await captureScreen(page, 'nearby-denied');

  await searchCity(page, 'london');
  await expect(getListItem(page, 'Sample Pantry')).toBeVisible();
  await captureScreen(page, 'nearby-city');

  await setDevSwitch('Map has no key', true);
  await searchCity(page, 'Omaha, NE');
  await expect(page.getByText('No places listed within')).toBeVisible();
  await captureScreen(page, 'nearby-empty-without-map');

  await searchCity(page, 'Nowhereville');
  await expect(page.getByText('Check the spelling')).toBeVisible();
  await captureScreen(page, 'nearby-unknown-city');

  // A route that is never fulfilled keeps the request pending.
  await page.route('**/places?city=Rome*', () => undefined);
  await searchCity(page, 'Rome');
  await expect(page.getByLabel('Loading')).toBeVisible();
  await captureScreen(page, 'nearby-loading');

  await page.route('**/places?*', (route) =>
    route.fulfill({ status: 500, json: { code: 'internal_error', message: 'failed' } }),
  );
  await searchCity(page, 'Paris');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'nearby-error');

  await goOffline();
  await expect(page.getByText('Needs connection')).toBeVisible();
  await captureScreen(page, 'nearby-offline');
});

test.describe('on the built-in catalog', () => {
  test.use({ isolatedEnvironment: {} });

  test('recipes', async ({ backend, user, profile, openPhone }) => {
    await putPheMaximum(user, profile.id, 300);
    await logFood(user, profile.id, { query: 'rice crackers', grams: 120 });
    await importBuiltInCatalog(backend);
    const { page } = await openPhone({ user, profile });
    await openRecipes(page);
    await expect(getListItem(page, 'Blueberry tapioca pots')).toBeVisible();
    await expect(page.getByText('Phenylalanine today')).toBeVisible();
    await captureScreen(page, 'recipes-list', { isFullHeight: true });

    await page.getByRole('checkbox', { name: 'Fits today' }).click();
    await searchRecipes(page, 'apple');
    await expect(getListItem(page, 'Baked cinnamon apples')).toBeVisible();
    await captureScreen(page, 'recipes-filtered');

    await getListItem(page, 'Baked cinnamon apples').click();
    await expect(page.getByRole('heading', { name: 'Ingredients' })).toBeVisible();
    await captureScreen(page, 'recipes-detail', { isFullHeight: true });
  });
});

test('recipes without the partner', async ({ backend, user, profile, openPhone, startServer }) => {
  const { url } = await startServer(getPartnerSettings(backend, 'down'));
  const { page } = await openPhone({ user, profile, apiUrl: url });
  await openRecipes(page);
  await searchRecipes(page, 'lasagna');
  await expect(page.getByText('Needs connection')).toBeVisible();
  await captureScreen(page, 'recipes-empty-partner-down');
});
