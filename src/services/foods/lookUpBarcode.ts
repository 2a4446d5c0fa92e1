import { listBarcodeCandidates } from '../../../domain/foods/barcode.ts';
import type { FoodSnapshot } from '../../../domain/foods/food.ts';
import type { FoodLibrary } from '../../../domain/foods/foodLibrary.ts';
import {
  createCatalogSnapshot,
  createCustomFoodSnapshot,
} from '../../../domain/foods/snapshots.ts';
import { ApiError } from '../../api/ApiError';
import type { ApiClient } from '../../api/apiTypes';
import { unwrapResponse } from '../../api/unwrapResponse';

type BarcodeLookup =
  | { status: 'found'; food: FoodSnapshot }
  | { status: 'unknown' }
  /** The server could not be asked, so the code may or may not be in the catalog. */
  | { status: 'unavailable' };

/** Looks in the profile's own foods, then in the catalog. `code` must be a valid barcode. */
export async function lookUpBarcode(
  code: string,
  { recentFoodIndex, savedFoods }: FoodLibrary,
  api: ApiClient,
): Promise<BarcodeLookup> {
  const gtins = listBarcodeCandidates(code);
  const customFoods = [...savedFoods.customFoodsById.values()];
  const ownFood = customFoods.find(({ barcode }) => barcode && gtins.includes(barcode));
  if (ownFood) return { status: 'found', food: createCustomFoodSnapshot(ownFood.id, ownFood) };

  try {
    const request = api.GET('/foods/barcode/{code}', { params: { path: { code } } });
    return { status: 'found', food: createCatalogSnapshot(await unwrapResponse(request)) };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    if (error.status === 404) return { status: 'unknown' };

    // The id of a packaged catalog food ends in its GTIN.
    const food = [...recentFoodIndex.foods, ...savedFoods.index.foods].find(({ foodId }) =>
      gtins.some((gtin) => foodId.endsWith(gtin)),
    );
    return food ? { status: 'found', food } : { status: 'unavailable' };
  }
}
