import type { Dependencies } from '../../../dependencies.ts';
import { parseFeed } from './feedParser.ts';
import { fetchResource } from './fetchResource.ts';
import {
  findFeed,
  findImage,
  replaceFeed,
  saveImage,
  type CachedFeed,
} from './partner.repository.ts';

const MAX_FEED_SIZE_BYTES = 5 * 1024 * 1024;
const MAX_IMAGE_SIZE_BYTES = 1024 * 1024;
const IMAGE_TYPE_PATTERN = /^image\/(jpeg|png|webp)$/;

type PartnerCache = {
  name: string;
  /** Logs a failure and resolves. Only a valid response replaces the cached feed. */
  refreshFeed: () => Promise<void>;
  /** Waits for the partner only when there is no cached feed. */
  getFeed: () => Promise<CachedFeed | undefined>;
  getImage: (recipeId: string) => Promise<string | undefined>;
};

async function fetchDataUri(url: string, timeoutMs: number): Promise<string> {
  const { bytes, contentType } = await fetchResource(url, {
    timeoutMs,
    maxSizeBytes: MAX_IMAGE_SIZE_BYTES,
  });
  if (!IMAGE_TYPE_PATTERN.test(contentType)) {
    throw new Error(`Content-Type must be JPEG, PNG or WebP, received "${contentType}"`);
  }
  return `data:${contentType};base64,${bytes.toString('base64')}`;
}

/** Returns null unless both the partner's name and its feed URL are configured. */
export function createPartnerCache({ config, logger, pool }: Dependencies): PartnerCache | null {
  const {
    RECIPE_PARTNER_NAME: name,
    RECIPE_PARTNER_FEED_URL: feedUrl,
    RECIPE_PARTNER_TIMEOUT_MS: timeoutMs,
  } = config;
  if (!name || !feedUrl) return null;
  let pendingRefresh: Promise<void> | undefined;

  const downloadFeed = async (): Promise<void> => {
    const { bytes } = await fetchResource(feedUrl, {
      timeoutMs,
      maxSizeBytes: MAX_FEED_SIZE_BYTES,
    });
    const document: unknown = JSON.parse(new TextDecoder().decode(bytes));
    await replaceFeed(pool, feedUrl, parseFeed(document, feedUrl));
  };

  const refreshFeed = (): Promise<void> =>
    (pendingRefresh ??= downloadFeed()
      .catch((err: unknown) => logger.warn({ err }, 'Refreshing the recipe feed failed'))
      .finally(() => (pendingRefresh = undefined)));

  return {
    name,
    refreshFeed,
    async getFeed() {
      const feed = await findFeed(pool, feedUrl);
      if (feed) return feed;
      await refreshFeed();
      return findFeed(pool, feedUrl);
    },
    async getImage(recipeId) {
      const image = await findImage(pool, { feedUrl, recipeId });
      if (!image || image.dataUri) return image?.dataUri ?? undefined;

      const dataUri = await fetchDataUri(image.sourceUrl, timeoutMs).catch(
        (err: unknown) => void logger.warn({ err }, 'Fetching a recipe image failed'),
      );
      if (dataUri) await saveImage(pool, { ...image, dataUri });
      return dataUri;
    },
  };
}
