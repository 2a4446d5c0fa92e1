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

test('the type filter applies to the list as well as the pins', async ({
  user,
  profile,
  openPhone,
}) => {
  const { page } = await openPhone({ user, profile });
  await openNearby(page);

  await page.getByRole('radio', { name: 'Stores' }).click();

  await expect(page.getByTestId('map-pin')).toHaveCount(2);
  await expect(page.getByRole('button', { name: 'Sample' })).toHaveText([/Market/, /Greengrocer/]);
});

test('offers a wider radius in an area without places', async ({ user, profile, openPhone }) => {
  const { page } = await openPhone({ user, profile });
  await openNearby(page);
  await page.getByRole('button', { name: 'Search another area' }).click();
  await searchCity(page, 'Worcester, MA');
  await expect(page.getByText('No places listed within 25 mi')).toBeVisible();

  await page.getByRole('button', { name: 'Search within 100 mi' }).click();

  await expect(getListItem(page, 'Sample Market')).toBeVisible();
});

test('searches when the connection returns', async ({ user, profile, openPhone }) => {
  const { page, goOffline, goOnline } = await openPhone({ user, profile });
  await page.getByText('Nothing logged today').waitFor();
  await goOffline();
  await openNearby(page);
  await page.getByText('Needs connection').waitFor();

  await goOnline();

  await expect(getListItem(page, 'Sample Market')).toBeVisible();
});
