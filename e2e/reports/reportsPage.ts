import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { extractText } from 'unpdf';

export async function openReports(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Trends' }).click();
  await page.getByRole('button', { name: 'Reports' }).click();
}

export function clickCreate(page: Page): Promise<void> {
  return page.getByRole('button', { name: 'Create PDF' }).click();
}

/** Returns the text of the PDF that `share` passes to the share sheet, which is a download here. */
export async function readSharedPdf(page: Page, share: () => Promise<void>): Promise<string> {
  const [download] = await Promise.all([page.waitForEvent('download'), share()]);
  const { text: pages } = await extractText(new Uint8Array(await readFile(await download.path())));
  return pages.join(' ').replace(/\s+/g, ' ');
}

/** Makes the server unavailable for mood entries only, and logs one, which stays pending. */
export async function logPendingMood(page: Page): Promise<void> {
  await page.route('**/mood-symptom-entries/*', (route) =>
    route.request().method() === 'PUT' ? route.abort() : route.fallback(),
  );
  await page.getByRole('button', { name: /^Mood/ }).click();
  await page.getByRole('radio', { name: 'Good' }).click();
  await page.getByRole('button', { name: /^Save/ }).click();
  await page.getByText('pending', { exact: true }).waitFor();
  await page.getByRole('button', { name: 'Back' }).click();
}
