import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { isPartnerRecipe } from '../../../domain/recipes/recipe.ts';
import { recipeListSchema } from '../../src/modules/recipes/recipes.schemas.ts';
import { runJob } from '../support/jobs.ts';
import { startTestServer } from '../support/testServer.ts';
import { createUser } from '../support/users.ts';

const SHORT_TIMEOUT_MS = 100;
const LONG_TIMEOUT_MS = 60_000;

let handleRequest: RequestListener;
const partnerServer = createServer((request, response) => handleRequest(request, response));
await once(partnerServer.listen(0, '127.0.0.1'), 'listening');
afterAll(() => partnerServer.close().closeAllConnections());

const server = await startTestServer({
  RECIPE_PARTNER_NAME: 'Test Kitchen',
  RECIPE_PARTNER_FEED_URL: `http://127.0.0.1:${(partnerServer.address() as AddressInfo).port}/feed`,
  RECIPE_PARTNER_TIMEOUT_MS: String(LONG_TIMEOUT_MS),
});
const user = await createUser(server);

function buildFeed(name: string, overrides: object = {}) {
  return JSON.stringify([{ '@type': 'Recipe', name, ...overrides }]);
}

function serveContent(content: string, contentType = 'application/ld+json') {
  handleRequest = (_, response) => response.setHeader('Content-Type', contentType).end(content);
}

async function getRecipes() {
  const { items, partner } = recipeListSchema.parse(
    (await user.api.get('/recipes').expect(200)).body,
  );
  const partnerRecipes = items.filter(isPartnerRecipe);
  const titles = partnerRecipes.map(({ title }) => title);
  return { partner, partnerRecipes, titles, ownCount: items.length - partnerRecipes.length };
}

function refreshFeed(timeoutMs = LONG_TIMEOUT_MS) {
  const config = { ...server.config, RECIPE_PARTNER_TIMEOUT_MS: timeoutMs };
  return runJob({ ...server, config }, 'refreshRecipeFeed');
}

const FAILURES: [string, RequestListener][] = [
  ['down', (_, response) => response.writeHead(503).end(buildFeed('Error'))],
  ['disconnecting', (request) => request.socket.destroy()],
  ['malformed', (_, response) => response.end('[{"@type": "Rec')],
  ['empty', (_, response) => response.end('[]')],
  ['oversized', (_, response) => response.end(buildFeed('Large') + ' '.repeat(6_000_000))],
  [
    'redirecting',
    ({ url }, response) =>
      url === '/feed'
        ? response.writeHead(302, { Location: '/moved' }).end()
        : response.end(buildFeed('Moved')),
  ],
];

beforeEach(async () => {
  await server.pool.query('DELETE FROM recipe_feeds');
});

describe('GET /recipes with a partner', () => {
  it('serves the feed under the partner’s name when the partner is up', async () => {
    serveContent(buildFeed('Soup'));

    expect(await getRecipes()).toMatchObject({
      titles: ['Soup'],
      partner: { name: 'Test Kitchen', fetchedAt: expect.any(String) },
    });
  });

  it('serves the cache without requesting the feed again', async () => {
    serveContent(buildFeed('Soup'));
    await refreshFeed();
    serveContent(buildFeed('Stew'));

    expect((await getRecipes()).titles).toEqual(['Soup']);
  });

  it('replaces the cache at a refresh', async () => {
    serveContent(buildFeed('Soup'));
    await refreshFeed();
    serveContent(buildFeed('Stew'));

    await refreshFeed();

    expect((await getRecipes()).titles).toEqual(['Stew']);
  });

  it.each(FAILURES)('keeps the cache when the partner is %s', async (_, handleFailure) => {
    serveContent(buildFeed('Soup'));
    await refreshFeed();
    handleRequest = handleFailure;

    await refreshFeed();

    expect((await getRecipes()).titles).toEqual(['Soup']);
  });

  it('keeps the cache when the partner is slow', async () => {
    serveContent(buildFeed('Soup'));
    await refreshFeed();
    handleRequest = (_, response) => response.write(buildFeed('Unfinished'));

    await refreshFeed(SHORT_TIMEOUT_MS);

    expect((await getRecipes()).titles).toEqual(['Soup']);
  });

  it.each(FAILURES)(
    'serves only its own recipes when the partner is %s and not cached',
    async (_, handleFailure) => {
      handleRequest = handleFailure;

      const { partner, titles, ownCount } = await getRecipes();

      expect(partner).toEqual({ name: 'Test Kitchen', fetchedAt: null });
      expect(titles).toEqual([]);
      expect(ownCount).toBeGreaterThanOrEqual(12);
    },
  );
});

describe('GET /recipes/:recipeId/image', () => {
  async function getImagePath() {
    serveContent(buildFeed('Soup', { image: '/soup.png' }));
    return String((await getRecipes()).partnerRecipes[0]?.imageUrl);
  }

  it('keeps a cached image across refreshes', async () => {
    const imagePath = await getImagePath();
    serveContent('pixels', 'image/png');
    await user.api.get(imagePath).expect(200);
    serveContent(buildFeed('Soup', { image: '/soup.png' }));
    await refreshFeed();

    const { body } = await user.api.get(imagePath);

    expect(body).toEqual({ dataUri: `data:image/png;base64,${btoa('pixels')}` });
  });

  it('returns 404 for a response that is not an image', async () => {
    const imagePath = await getImagePath();
    serveContent('<p>Sign in</p>', 'text/html');

    expect((await user.api.get(imagePath)).status).toBe(404);
  });
});
