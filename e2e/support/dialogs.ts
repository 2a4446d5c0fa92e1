import type { Page } from '@playwright/test';

export async function confirmDialog(page: Page, buttonName: string): Promise<void> {
  await page.getByRole('alertdialog').getByRole('button', { name: buttonName }).click();
}
