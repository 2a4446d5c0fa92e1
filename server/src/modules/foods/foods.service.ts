import type { Pool } from 'pg';
import type { CatalogFood } from '../../../../domain/foods/food.ts';
import { findFoodsBy, getCatalogVersion, scanSearchableFoods } from './foods.repository.ts';
import { rankFoods, type SearchRequest } from './search/rankFoods.ts';
import { createIndexBuilder, type SearchIndex } from './search/searchIndex.ts';

const VERSION_CHECK_INTERVAL_MS = 1000;

type VersionedIndex = { version: number; index: SearchIndex };

async function refreshIndex(pool: Pool, current?: VersionedIndex): Promise<VersionedIndex> {
  const version = await getCatalogVersion(pool);
  if (version === current?.version) return current;
  const builder = createIndexBuilder();
  await scanSearchableFoods(pool, builder.addFood);
  return { version, index: builder.buildIndex() };
}

/**
 * Returns a search function. It ranks in an index that this process derives from the `foods` table
 * and rebuilds after an import, and reads the matching rows from the table.
 */
export function createFoodSearch(pool: Pool): (request: SearchRequest) => Promise<CatalogFood[]> {
  let current: VersionedIndex | undefined;
  let pendingRefresh: Promise<VersionedIndex> | undefined;
  let lastCheckTime = 0;

  async function getIndex(): Promise<SearchIndex> {
    if (!current || performance.now() - lastCheckTime >= VERSION_CHECK_INTERVAL_MS) {
      pendingRefresh ??= refreshIndex(pool, current).finally(() => (pendingRefresh = undefined));
      current = await pendingRefresh;
      lastCheckTime = performance.now();
    }
    return current.index;
  }

  return async (request) => findFoodsBy(pool, 'search_key', rankFoods(await getIndex(), request));
}
