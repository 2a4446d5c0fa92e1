import type { CatalogFood } from '../../../domain/foods/food.ts';
import { sendRequest, type ApiCaller } from './sendRequest.ts';

/** Returns the best match for `query` in the server's catalog. */
export async function findFood(caller: ApiCaller, query: string): Promise<CatalogFood> {
  const path = `/foods?${new URLSearchParams({ q: query, limit: '1' })}`;
  const [food] = (await sendRequest<{ items: CatalogFood[] }>(caller, 'GET', path)).items;
  if (!food) throw new Error(`No catalog food matches query "${query}"`);
  return food;
}
