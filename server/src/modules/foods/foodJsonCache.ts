import type { Pool } from 'pg';
import { findFoodsBySearchKey } from './foods.repository.ts';

/** More than the generic tables hold, and about 15 MB. */
const MAX_CACHED_FOOD_COUNT = 20_000;

/** Returns the JSON of the foods that have `searchKeys`, in their order. */
type FoodJsonReader = (searchKeys: readonly number[]) => Promise<string[]>;

/** Only an import changes a food, so a reader is valid for one catalog version. */
export function createFoodJsonReader(pool: Pool): FoodJsonReader {
  let jsonBySearchKey = new Map<number, string>();

  return async (searchKeys) => {
    if (jsonBySearchKey.size > MAX_CACHED_FOOD_COUNT) jsonBySearchKey = new Map();
    // A concurrent request can replace the map while this one waits for the database.
    const cache = jsonBySearchKey;
    const missingKeys = searchKeys.filter((searchKey) => !cache.has(searchKey));
    if (missingKeys.length > 0) {
      for (const [searchKey, food] of await findFoodsBySearchKey(pool, missingKeys)) {
        cache.set(searchKey, JSON.stringify(food));
      }
    }
    return searchKeys.flatMap((searchKey) => cache.get(searchKey) ?? []);
  };
}
