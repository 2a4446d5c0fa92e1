import type { Dependencies } from '../../dependencies.ts';
import { defineRoute, type Route } from '../../http/defineRoute.ts';
import { HttpError } from '../../http/HttpError.ts';
import { createBuiltInRecipeCache } from './builtIn/listBuiltInRecipes.ts';
import { createPartnerCache } from './partner/partnerCache.ts';
import { recipeImageSchema, recipeListSchema, recipeParamsSchema } from './recipes.schemas.ts';

export function createRecipeRoutes(dependencies: Dependencies): Route[] {
  const getBuiltInRecipes = createBuiltInRecipeCache(dependencies.pool);
  const partnerCache = createPartnerCache(dependencies);
  return [
    defineRoute(
      {
        method: 'get',
        path: '/recipes',
        summary: "List Plumtally's own recipes and the partner's",
        access: 'user',
        response: recipeListSchema,
      },
      async () => {
        const builtInRecipes = await getBuiltInRecipes();
        if (!partnerCache) return { items: builtInRecipes, partner: null };

        const feed = await partnerCache.getFeed();
        return {
          items: [...builtInRecipes, ...(feed?.recipes ?? [])],
          partner: { name: partnerCache.name, fetchedAt: feed?.fetchedAt ?? null },
        };
      },
    ),
    defineRoute(
      {
        method: 'get',
        path: '/recipes/:recipeId/image',
        summary: "Get a partner recipe's photograph, so that the phone never contacts the partner",
        access: 'user',
        params: recipeParamsSchema,
        response: recipeImageSchema,
      },
      async ({ params }) => {
        const dataUri = await partnerCache?.getImage(params.recipeId);
        if (!dataUri) throw new HttpError('not_found', 'No image is available for recipeId');
        return { dataUri };
      },
    ),
  ];
}
