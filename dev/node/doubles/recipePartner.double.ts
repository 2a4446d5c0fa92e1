import { createServer } from 'node:http';
import { listenOnLoopback, LOOPBACK_HOST } from '../support/loopback.ts';
import { SAMPLE_PARTNER_FEED } from './samplePartnerFeed.ts';
import type { RunningDouble } from './startDoubles.ts';

const FEED_TEXT = JSON.stringify(SAMPLE_PARTNER_FEED);

/** The path selects the behavior: `/up`, `/slow` (never ends), `/malformed`, or else down. */
export async function startDouble(): Promise<RunningDouble> {
  const server = createServer(({ url }, response) => {
    const truncatedText = FEED_TEXT.slice(0, FEED_TEXT.length / 2);
    response.setHeader('Content-Type', 'application/ld+json');
    if (url === '/up') response.end(FEED_TEXT);
    else if (url === '/slow') response.write(truncatedText);
    else if (url === '/malformed') response.end(truncatedText);
    else response.writeHead(503).end();
  });

  return {
    environment: {
      RECIPE_PARTNER_NAME: 'Sample Partner Kitchen',
      RECIPE_PARTNER_FEED_URL: `http://${LOOPBACK_HOST}:${await listenOnLoopback(server)}/up`,
    },
    stop: async () => server.close().closeAllConnections(),
  };
}
