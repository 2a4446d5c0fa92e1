import { logFood } from '../../dev/node/api/foodEntries.ts';
import {
  getButton,
  getField,
  getFoodRow,
  getOption,
  getSearchField,
  submitEntry,
} from '../logging/loggingActions.ts';
import { expect, test } from '../support/test.ts';
import { getDateDaysAgo, putPheMaximum } from '../today/todayPage.ts';
import { captureScreen } from './support/captureScreen.ts';
import { holdRequests } from './support/routes.ts';

test('food search', async ({ user, profile, openPhone }) => {
  await putPheMaximum(user, profile.id, 300);
  for (const query of ['potatoes', 'banana', 'strawberries', 'casserole', 'papaya']) {
    await logFood(user, profile.id, { query, grams: 120, localDate: getDateDaysAgo(1) });
  }
  const { page, goOffline } = await openPhone({ user, profile });

  await getButton(page, 'Food').click();
  await getButton(page, /^Add Bananas/).click();
  await expect(getButton(page, 'Done')).toBeVisible();
  await captureScreen(page, 'logging-search-recent');

  await getButton(page, /^Add to /).click();
  await captureScreen(page, 'logging-search-meal');
  await getButton(page, 'Close').click();

  await getSearchField(page).fill('raw');
  await expect(getFoodRow(page, 'Apples')).toBeAttached();
  await captureScreen(page, 'logging-search-results');

  await getSearchField(page).fill('xylophone');
  await expect(page.getByText('No match for')).toBeVisible();
  await captureScreen(page, 'logging-search-no-match');

  await goOffline();
  await getSearchField(page).fill('potato');
  await expect(page.getByText('Showing your recent')).toBeVisible();
  await captureScreen(page, 'logging-search-offline');

  await getSearchField(page).fill('plums');
  await expect(page.getByText('isn’t on this phone')).toBeVisible();
  await captureScreen(page, 'logging-search-offline-no-match');
});

test('food search without results', async ({ user, profile, openPhone }) => {
  const { page } = await openPhone({ user, profile });
  const heldRequest = holdRequests(page, '**/foods?*');

  await getButton(page, 'Food').click();
  await expect(page.getByText('What’s on the plate?')).toBeVisible();
  await captureScreen(page, 'logging-search-empty');

  await getOption(page, 'Recent').click();
  await expect(page.getByText('No recent foods yet')).toBeVisible();
  await captureScreen(page, 'logging-search-no-recent');

  await getOption(page, 'Favorites').click();
  await expect(page.getByText('No favorites yet')).toBeVisible();
  await captureScreen(page, 'logging-search-no-favorites');

  await getOption(page, 'My foods').click();
  await expect(page.getByText('No foods of your own yet')).toBeVisible();
  await captureScreen(page, 'logging-search-filter-empty');
  await getOption(page, 'All').click();

  await getSearchField(page).fill('apple');
  const request = await heldRequest;
  await captureScreen(page, 'logging-search-loading');

  await request.abort();
  await expect(page.getByText('didn’t answer')).toBeVisible();
  await captureScreen(page, 'logging-search-error');
});

test('quick add and barcode', async ({ user, profile, openPhone }) => {
  await putPheMaximum(user, profile.id, 300);
  const { page, setDevSwitch, goOffline } = await openPhone({ user, profile });

  await getButton(page, 'Scan barcode').click();
  await expect(page.getByText('Point the camera')).toBeVisible();
  await captureScreen(page, 'logging-barcode');

  await getField(page, 'Or type the barcode').fill('4006381333931');
  await getButton(page, 'Look up').click();
  await expect(page.getByText('will be recognized next time')).toBeVisible();
  await captureScreen(page, 'logging-barcode-unknown');

  await getButton(page, 'Back').click();
  await setDevSwitch('Camera fails to start', true);
  await getButton(page, 'Scan barcode').click();
  await expect(page.getByText('The camera didn’t start')).toBeVisible();
  await captureScreen(page, 'logging-barcode-camera-failed');

  await getButton(page, 'Back').click();
  await setDevSwitch('Camera permission denied', true);
  await getButton(page, 'Scan barcode').click();
  await getField(page, 'Or type the barcode').fill('012345678900');
  await getButton(page, 'Look up').click();
  await captureScreen(page, 'logging-barcode-denied', { isFullHeight: true });

  await goOffline();
  await getField(page, 'Or type the barcode').fill('4006381333931');
  await getButton(page, 'Look up').click();
  await expect(getButton(page, 'Add it from its label')).toBeAttached();
  await captureScreen(page, 'logging-barcode-offline', { isFullHeight: true });

  await getButton(page, 'Back').click();
  await getButton(page, 'Quick add').click();
  await getOption(page, 'Protein').click();
  await getField(page, 'Protein').fill('1.5');
  await captureScreen(page, 'logging-quick-add');

  await getOption(page, 'Not measured').click();
  await captureScreen(page, 'logging-unmeasured');
});

test('a saved quick add', async ({ user, profile, openPhone }) => {
  const { page } = await openPhone({ user, profile });
  await getButton(page, 'Quick add').click();
  await getOption(page, 'Protein').click();
  await getField(page, 'Protein').fill('1.5');
  await getField(page, 'Name (optional)').fill('Party cake');
  await submitEntry(page);

  await getFoodRow(page, 'Party cake').click();

  await expect(getButton(page, 'Delete entry')).toBeVisible();
  await captureScreen(page, 'logging-quick-add-editor', { isFullHeight: true });
});
