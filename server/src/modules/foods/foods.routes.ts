import { listBarcodeCandidates } from '../../../../domain/foods/barcode.ts';
import type { Dependencies } from '../../dependencies.ts';
import { defineRoute, type Route } from '../../http/defineRoute.ts';
import { createValidationError, HttpError } from '../../http/HttpError.ts';
import { findFoodsBy } from './foods.repository.ts';
import {
  barcodeParamsSchema,
  foodListSchema,
  foodSchema,
  searchQuerySchema,
} from './foods.schemas.ts';
import { createFoodSearch } from './foods.service.ts';

export function createFoodRoutes({ pool }: Dependencies): Route[] {
  const searchFoods = createFoodSearch(pool);
  return [
    defineRoute(
      {
        method: 'get',
        path: '/foods',
        summary: 'Search the food catalog, best match first',
        access: 'user',
        query: searchQuerySchema,
        response: foodListSchema,
        warmUp: () => searchFoods({ query: 'apple', limit: 1 }),
      },
      ({ query: { q, nutrient, limit } }) => searchFoods({ query: q, nutrient, limit }),
    ),
    defineRoute(
      {
        method: 'get',
        path: '/foods/barcode/:code',
        summary: 'Find the catalog food that has a barcode',
        access: 'user',
        params: barcodeParamsSchema,
        response: foodSchema,
      },
      async ({ params }) => {
        const barcodes = listBarcodeCandidates(params.code);
        if (barcodes.length === 0) {
          throw createValidationError({ code: 'must be a UPC or EAN with a valid check digit' });
        }
        const [food] = await findFoodsBy(pool, 'barcode', barcodes);
        if (!food) throw new HttpError('not_found', 'No catalog food has the barcode in code');
        return food;
      },
    ),
  ];
}
