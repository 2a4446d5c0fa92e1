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
import { holdRequests, sendServerError } from './support/routes.ts';

test('nearby', async ({ backend, user, profile, openPhone }) => {
  await seedSamplePlaces({ serverEnvironment: backend.environment });
  const { page, setDevSwitch, withDevPanel, goOffline } = await openPhone({ user, profile });
  const requestLocation = () =>
    page.getByRole('button', { name: 'Use my location' }).first().click();
  await setDevSwitch('Location permission not asked', true);
  await openNearby(page);
  await expect(page.getByText('Find places near you')).toBeVisible();
  await captureScreen(page, 'nearby-not-asked');

  await requestLocation();
  await expect(getListItem(page, 'Sample Market')).toBeVisible();
  await captureScreen(page, 'nearby-list', { isFullHeight: true });

  await getListItem(page, 'Sample Kitchen').click();
  await expect(page.getByRole('button', { name: 'Directions' })).toBeVisible();
  await captureScreen(page, 'nearby-place');
  await page.getByRole('button', { name: 'Close' }).last().click();

  await getListItem(page, 'Sample Market').click();
  await expect(page.getByText('Menus and stock change')).toBeVisible();
  await captureScreen(page, 'nearby-place-confirmed');
  await page.getByRole('button', { name: 'Close' }).last().click();

  await withDevPanel((panel) => panel.getByLabel('Latitude, longitude').clear());
  await requestLocation();
  await expect(page.getByText('We couldn’t find your location')).toBeVisible();
  await captureScreen(page, 'nearby-location-failed');

  await setDevSwitch('Location permission denied', true);
  await requestLocation();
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

  const heldRequest = holdRequests(page, '**/places?*');
  await searchCity(page, 'Rome');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'nearby-loading');

  await sendServerError(await heldRequest);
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

test('recipes that fail to load, then a partner’s', async ({ user, profile, openPhone }) => {
  const { page, goOffline, goOnline } = await openPhone({ user, profile });
  const heldRequest = holdRequests(page, '**/recipes');
  await openRecipes(page);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'recipes-loading');

  await sendServerError(await heldRequest);
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'recipes-error');

  await goOffline();
  await expect(page.getByText('Connect to the internet')).toBeVisible();
  await captureScreen(page, 'recipes-offline');

  await page.unroute('**/recipes');
  await goOnline();
  await page.getByRole('checkbox', { name: 'Fits today' }).click();
  await expect(page.getByText('We can’t tell what fits today')).toBeVisible();
  await captureScreen(page, 'recipes-fit-unknown');

  await page.getByRole('button', { name: 'Show all recipes' }).click();
  await searchRecipes(page, 'sample');
  await expect(getListItem(page, 'Sample poached pears')).toBeVisible();
  await captureScreen(page, 'recipes-partner-list');

  await getListItem(page, 'Sample poached pears').click();
  await expect(page.getByText('hasn’t checked them')).toBeVisible();
  await captureScreen(page, 'recipes-partner-detail', { isFullHeight: true });
});

test('a recipe that is withdrawn while it is open', async ({ user, profile, openPhone }) => {
  const { page, goOffline, goOnline } = await openPhone({ user, profile, now: new Date() });
  await openRecipes(page);
  await searchRecipes(page, 'sample');
  await getListItem(page, 'Sample poached pears').click();
  await goOffline();
  await page.route('**/recipes', (route) => route.fulfill({ json: { items: [], partner: null } }));
  await page.clock.fastForward('02:00');

  await goOnline();

  await expect(page.getByText('no longer available')).toBeVisible();
  await captureScreen(page, 'recipes-withdrawn');
});
