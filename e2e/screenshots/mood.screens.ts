import { confirmDialog } from '../support/dialogs.ts';
import { expect, test } from '../support/test.ts';
import { captureDialog } from './support/captureDialog.ts';
import { captureScreen } from './support/captureScreen.ts';

test('mood and symptoms', async ({ user, profile, openPhone }) => {
  const { page } = await openPhone({ user, profile });
  await page.getByRole('button', { name: 'Mood/Symptom' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Choose a mood or a symptom')).toBeVisible();
  await captureScreen(page, 'mood-empty-error');

  await page.getByRole('button', { name: 'More…' }).click();
  await page.getByRole('searchbox').fill('pain');
  await captureScreen(page, 'mood-more-symptoms');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('radio', { name: 'Low' }).click();
  await page.getByRole('checkbox', { name: 'Headache' }).click();
  await page.getByRole('radio', { name: 'Severe' }).click();
  await page.getByRole('checkbox', { name: 'Tiredness' }).click();
  await page.getByLabel('Note').fill('After swimming');
  await captureScreen(page, 'mood-editor', { isFullHeight: true });

  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(page, 'mood-emergency-offer');

  await confirmDialog(page, 'Not now');
  await page.getByRole('button', { name: /After swimming/ }).click();
  await expect(page.getByRole('button', { name: 'Delete entry' })).toBeVisible();
  await captureScreen(page, 'mood-saved-entry', { isFullHeight: true });
  await captureDialog(page, 'Delete entry', 'mood-delete-dialog');
});
