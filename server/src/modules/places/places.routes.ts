import type { Dependencies } from '../../dependencies.ts';
import { defineRoute, type Route } from '../../http/defineRoute.ts';
import { loadCityIndex } from './localities/cityIndex.ts';
import { placeListSchema, placeQuerySchema } from './places.schemas.ts';
import { searchPlaces } from './places.service.ts';

export function createPlaceRoutes({ pool }: Dependencies): Route[] {
  return [
    defineRoute(
      {
        method: 'get',
        path: '/places',
        summary: 'List the stores and restaurants near a position, city or postcode',
        access: 'user',
        query: placeQuerySchema,
        response: placeListSchema,
        warmUp: async () => loadCityIndex(),
      },
      ({ query }) => searchPlaces(pool, query),
    ),
  ];
}
