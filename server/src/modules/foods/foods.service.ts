import { setTimeout } from 'node:timers/promises';
import type { Pool } from 'pg';
import { encodeJsonList } from '../../http/encodeJsonList.ts';
import { createFoodJsonReader } from './foodJsonCache.ts';
import { getCatalogVersion, scanSearchableFoods } from './foods.repository.ts';
import { rankFoods, type SearchRequest } from './search/rankFoods.ts';
import { createIndexBuilder, type SearchIndex } from './search/searchIndex.ts';

const VERSION_CHECK_INTERVAL_MS = 1000;
/** After this time, searches use the previous index while a large catalog is still loading. */
const REBUILD_WAIT_TIMEOUT_MS = 3000;

/**
 * Returns a search function, whose result is the JSON of a food list. It ranks in an index that
 * this process derives from the `foods` table and rebuilds after an import.
 */
export function createFoodSearch(pool: Pool): (request: SearchRequest) => Promise<Buffer> {
  let index: SearchIndex | undefined;
  let indexedVersion: number | undefined;
  let refresh: { completion: Promise<SearchIndex>; wait: Promise<unknown> } | undefined;
  let lastCheckTime = 0;
  let readFoodJson = createFoodJsonReader(pool);

  async function refreshIndex(): Promise<SearchIndex> {
    const version = await getCatalogVersion(pool);
    if (index && version === indexedVersion) return index;
    readFoodJson = createFoodJsonReader(pool);
    const builder = createIndexBuilder();
    await scanSearchableFoods(pool, 'generic', builder.addFood);
    index ??= builder.buildIndex();
    await scanSearchableFoods(pool, 'branded', builder.addFood);
    [index, indexedVersion] = [builder.buildIndex(), version];
    return index;
  }

  function startRefresh(): NonNullable<typeof refresh> {
    const completion = refreshIndex().finally(() => {
      [refresh, lastCheckTime] = [undefined, performance.now()];
    });
    const timeout = setTimeout(REBUILD_WAIT_TIMEOUT_MS, undefined, { ref: false });
    return { completion, wait: Promise.race([completion, timeout]) };
  }

  async function getIndex(): Promise<SearchIndex> {
    const isCheckDue = performance.now() - lastCheckTime >= VERSION_CHECK_INTERVAL_MS;
    if (index && !refresh && !isCheckDue) return index;
    const { completion, wait } = (refresh ??= startRefresh());
    await wait;
    return index ?? completion;
  }

  return async (request) => {
    const searchKeys = rankFoods(await getIndex(), request);
    return encodeJsonList(await readFoodJson(searchKeys));
  };
}
