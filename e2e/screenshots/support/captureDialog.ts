import { expect, type Page } from '@playwright/test';
import { confirmDialog } from '../../support/dialogs.ts';
import { captureScreen } from './captureScreen.ts';

/** Opens a confirmation dialog with the button `buttonName`, captures it and cancels it. */
export async function captureDialog(
  page: Page,
  buttonName: string | RegExp,
  screenName: string,
): Promise<void> {
  await page.getByRole('button', { name: buttonName }).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(page, screenName);
  await confirmDialog(page, 'Cancel');
}
