import type { ScreenComponents } from '../../navigation/routeTypes';
import { RecipeScreen } from './recipes/RecipeScreen';

export type DiscoverParams = {
  Recipe: { recipeId: string };
};

export const discoverScreens: ScreenComponents<DiscoverParams> = { Recipe: RecipeScreen };
