import type { Pool } from 'pg';
import type { Instant } from '../../../../../domain/dates/dateTypes.ts';
import type { Recipe } from '../../../../../domain/recipes/recipe.ts';
import type { Queryable } from '../../../db/pool.ts';
import { withTransaction } from '../../../db/transaction.ts';
import type { FeedRecipe } from './feedRecipe.ts';

export type CachedFeed = { recipes: Recipe[]; fetchedAt: Instant };

type ImageKey = { feedUrl: string; recipeId: string };
type CachedImage = { sourceUrl: string; dataUri: string | null };

export async function findFeed(
  database: Queryable,
  feedUrl: string,
): Promise<CachedFeed | undefined> {
  const { rows } = await database.query<CachedFeed>(
    'SELECT recipes, fetched_at AS "fetchedAt" FROM recipe_feeds WHERE feed_url = $1',
    [feedUrl],
  );
  return rows[0];
}

/** A cached image is kept for as long as its recipe has the same image URL. */
export async function replaceFeed(
  pool: Pool,
  feedUrl: string,
  feedRecipes: FeedRecipe[],
): Promise<void> {
  const images = feedRecipes.flatMap(({ recipe, imageSourceUrl }) =>
    imageSourceUrl ? { recipe_id: recipe.id, source_url: imageSourceUrl } : [],
  );
  const imageRows =
    'SELECT recipe_id, source_url FROM json_populate_recordset(NULL::recipe_images, $2)';
  await withTransaction(pool, async (transaction) => {
    await transaction.query(
      `INSERT INTO recipe_feeds (feed_url, recipes) VALUES ($1, $2)
       ON CONFLICT (feed_url) DO UPDATE SET recipes = excluded.recipes, fetched_at = now()`,
      [feedUrl, JSON.stringify(feedRecipes.map(({ recipe }) => recipe))],
    );
    await transaction.query(
      `DELETE FROM recipe_images WHERE feed_url = $1 AND (recipe_id, source_url) NOT IN (${imageRows})`,
      [feedUrl, JSON.stringify(images)],
    );
    await transaction.query(
      `INSERT INTO recipe_images (feed_url, recipe_id, source_url)
       SELECT $1, * FROM (${imageRows}) AS image ON CONFLICT DO NOTHING`,
      [feedUrl, JSON.stringify(images)],
    );
  });
}

export async function findImage(
  database: Queryable,
  { feedUrl, recipeId }: ImageKey,
): Promise<CachedImage | undefined> {
  const { rows } = await database.query<CachedImage>(
    `SELECT source_url AS "sourceUrl", data_uri AS "dataUri" FROM recipe_images
     WHERE feed_url = $1 AND recipe_id = $2`,
    [feedUrl, recipeId],
  );
  return rows[0];
}

export async function saveImage(
  database: Queryable,
  { sourceUrl, dataUri }: CachedImage,
): Promise<void> {
  await database.query('UPDATE recipe_images SET data_uri = $2 WHERE source_url = $1', [
    sourceUrl,
    dataUri,
  ]);
}
