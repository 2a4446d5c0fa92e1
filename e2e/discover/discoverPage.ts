import type { Locator, Page } from '@playwright/test';
import { runServerCommand } from '../../dev/node/support/apiServer.ts';
import type { Backend } from '../../dev/node/support/backend.ts';
import type { Environment } from '../../dev/node/support/childProcess.ts';

export { seedRecords as seedSamplePlaces } from '../../dev/node/seed/places.seeder.ts';

/** The fixture catalog lacks the recipes' ingredients. Use only with `isolatedEnvironment`. */
export async function importBuiltInCatalog({ environment }: Backend): Promise<void> {
  await runServerCommand(['importFoods', '--datasets', 'usdaSr28'], environment);
}

/** Returns the server settings for one behavior of the loopback partner. */
export function getPartnerSettings(
  { environment }: Backend,
  behavior: 'up' | 'down' | 'slow' | 'malformed',
): Environment {
  return { RECIPE_PARTNER_FEED_URL: new URL(behavior, environment.RECIPE_PARTNER_FEED_URL).href };
}

export async function openNearby(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Discover' }).click();
}

export async function openRecipes(page: Page): Promise<void> {
  await openNearby(page);
  await page.getByRole('radio', { name: 'Recipes' }).click();
}

export async function searchCity(page: Page, city: string): Promise<void> {
  await page.getByRole('searchbox', { name: 'City or postcode' }).fill(city);
  await page.getByRole('button', { name: 'Search', exact: true }).click();
}

export async function searchRecipes(page: Page, query: string): Promise<void> {
  await page.getByRole('searchbox', { name: 'Search recipes' }).fill(query);
}

/** Returns the row of a place or the card of a recipe. */
export function getListItem(page: Page, name: string): Locator {
  return page.getByRole('button', { name });
}
