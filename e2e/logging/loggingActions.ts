import type { Locator, Page } from '@playwright/test';
import { listRecords } from '../../dev/node/api/records.ts';
import type { ApiCaller } from '../../dev/node/api/sendRequest.ts';
import type { Phone } from '../support/phone.ts';
import { expect } from '../support/test.ts';

type FoodChoice = { query: string; name: string };

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export function getOption(page: Page, name: string): Locator {
  return page.getByRole('radio', { name, exact: true });
}

/** Returns the list row whose title starts with `name`. */
export function getFoodRow(page: Page, name: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${name}`) });
}

export function getSearchField(page: Page): Locator {
  return page.getByRole('searchbox', { name: 'Search foods' });
}

export function getAddButton(page: Page): Locator {
  return getButton(page, /^Add to (breakfast|lunch|dinner|snack|formula)$/);
}

/** Starts on Today. */
export async function searchFood(page: Page, query: string): Promise<void> {
  await getButton(page, 'Food').click();
  await getSearchField(page).fill(query);
}

/** Starts on Today. */
export async function openPortion(page: Page, { query, name }: FoodChoice): Promise<void> {
  await searchFood(page, query);
  await getFoodRow(page, name).click();
  await expect(getField(page, 'Amount')).toBeFocused();
}

export async function submitEntry(page: Page): Promise<void> {
  await getAddButton(page).click();
  await expect(getButton(page, 'Food')).toBeVisible();
}

/** Starts and ends on Today. `amount` is in the food's default unit. */
export async function logPortion(page: Page, food: FoodChoice, amount: string): Promise<void> {
  await openPortion(page, food);
  await getField(page, 'Amount').fill(amount);
  await submitEntry(page);
}

/** Starts on Today. */
export async function openOwnFoods(page: Page): Promise<void> {
  await getButton(page, 'Food').click();
  await getOption(page, 'My foods').click();
  await getButton(page, 'Manage my foods and recipes').click();
}

export async function fillFields(page: Page, values: Record<string, string>): Promise<void> {
  for (const [label, value] of Object.entries(values)) await getField(page, label).fill(value);
}

export function simulateBarcodeScan(phone: Phone, barcode: string): Promise<void> {
  return phone.withDevPanel((panel) => panel.getByLabel('Barcode in view').fill(barcode));
}

/** Polls the profile's entries on the server, for use with a matcher. */
export function expectServerEntries(member: ApiCaller, profileId: string) {
  return expect.poll(() => listRecords(member, profileId, 'food-entries'));
}
