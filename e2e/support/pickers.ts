import type { Page } from '@playwright/test';

async function pickValue(
  page: Page,
  fieldLabel: string,
  inputLabel: string,
  value: string,
): Promise<void> {
  await page.getByRole('button', { name: `${fieldLabel}:` }).click();
  const picker = page.getByRole('dialog', { name: fieldLabel, exact: true });
  await picker.locator(`input[aria-label="${inputLabel}"]`).fill(value);
  await picker.getByRole('button', { name: 'Done' }).click();
}

/** Opens the date field labelled `fieldLabel` and chooses `date`, given as `YYYY-MM-DD`. */
export function pickDate(page: Page, fieldLabel: string, date: string): Promise<void> {
  return pickValue(page, fieldLabel, 'Date', date);
}

/** Opens the time field labelled `fieldLabel` and chooses `time`, given as `HH:mm`. */
export function pickTime(page: Page, fieldLabel: string, time: string): Promise<void> {
  return pickValue(page, fieldLabel, 'Time', time);
}
