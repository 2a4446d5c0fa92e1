import { expect, test } from '../support/test.ts';
import { getListItem, openNearby, searchCity, seedSamplePlaces } from './discoverPage.ts';

test.beforeEach(({ backend }) => seedSamplePlaces({ serverEnvironment: backend.environment }));

test('acceptance check 10: with location denied, a city search returns places', async ({
  user,
  profile,
  openPhone,
}) => {
  const { page, setDevSwitch } = await openPhone({ user, profile });
  await setDevSwitch('Location permission denied', true);
  await openNearby(page);

  await searchCity(page, 'BÓSTON');

  await expect(page.getByText('Near Boston, MA')).toBeVisible();
  await expect(getListItem(page, 'Sample Market')).toContainText('Low-protein options confirmed');
  await page.getByRole('button', { name: 'Boston, United Kingdom' }).click();
  await expect(page.getByText('Near Boston, United Kingdom')).toBeVisible();
  await expect(getListItem(page, 'Sample Market')).toBeHidden();
});

test('filters the list and the pins, and opens directions from a pin', async ({
  user,
  profile,
  openPhone,
}) => {
  const { page } = await openPhone({ user, profile });
  await openNearby(page);
  await expect(page.getByTestId('map-pin')).toHaveCount(5);

  await page.getByRole('radio', { name: 'Stores' }).click();
  await expect(page.getByTestId('map-pin')).toHaveCount(2);
  await expect(page.getByRole('button', { name: 'Sample' })).toHaveText([/Market/, /Greengrocer/]);
  await page.getByTestId('map-pin').last().click();

  await expect(page.getByText('1 Sample Street, Boston, 02114')).toBeVisible();
  await expect(page.getByText('Source: Sample data, not a real place, Nov 3, 2025')).toBeVisible();
  await page.getByRole('button', { name: 'Directions' }).click();
  await expect(page.getByText('A phone opens geo:42.3612,-71.0668').first()).toBeVisible();
});

test('offers a wider radius in an area without places', async ({ user, profile, openPhone }) => {
  const { page } = await openPhone({ user, profile });
  await openNearby(page);
  await page.getByRole('button', { name: 'Search another area' }).click();
  await searchCity(page, 'Worcester, MA');
  await expect(page.getByText('No places listed within 16 mi')).toBeVisible();

  await page.getByRole('button', { name: 'Search within 62 mi' }).click();

  await expect(getListItem(page, 'Sample Market')).toBeVisible();
});

test('needs a connection, and recovers when it returns', async ({ user, profile, openPhone }) => {
  const { page, goOffline, goOnline } = await openPhone({ user, profile });
  await openNearby(page);
  await expect(getListItem(page, 'Sample Market')).toBeVisible();

  await goOffline();
  await expect(page.getByText('Needs connection')).toBeVisible();
  await page.getByRole('radio', { name: 'Recipes' }).click();
  await expect(page.getByText('Connect to the internet to browse recipes.')).toBeVisible();

  await goOnline();
  await expect(getListItem(page, 'Blueberry tapioca pots')).toBeVisible();
});
