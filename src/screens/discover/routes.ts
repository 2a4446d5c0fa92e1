import type { ScreenComponents } from '../../navigation/routeTypes';

export type DiscoverParams = {
  Recipe: { recipeId: string };
};

export const discoverScreens: Partial<ScreenComponents<DiscoverParams>> = {};
