import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { listenOnLoopback, LOOPBACK_HOST } from '../../dev/node/support/loopback.ts';
import { expect, test } from '../support/test.ts';
import { getListItem, openRecipes, searchRecipes } from './discoverPage.ts';

const FEED = [{ '@type': 'Recipe', name: 'Plum sorbet', image: '/sorbet.png' }];

const partner = createServer(async ({ url }, response) => {
  if (url === '/feed') response.end(JSON.stringify(FEED));
  else response.setHeader('Content-Type', 'image/png').end(await readFile('assets/icon.png'));
});

test.afterAll(() => partner.close().closeAllConnections());

test("shows the partner's photograph", async ({ user, profile, openPhone, startServer }) => {
  const feedUrl = `http://${LOOPBACK_HOST}:${await listenOnLoopback(partner)}/feed`;
  const { url } = await startServer({ RECIPE_PARTNER_FEED_URL: feedUrl });
  const { page } = await openPhone({ user, profile, apiUrl: url });
  await openRecipes(page);

  await searchRecipes(page, 'plum sorbet');

  const image = getListItem(page, 'Plum sorbet').locator('img');
  await expect(image).toHaveJSProperty('naturalWidth', 1024);
});
