import type { ScreenComponents } from '../../navigation/routeTypes';

export type OwnFoodsParams = {
  OwnFoods: undefined;
};

export const ownFoodsScreens: Partial<ScreenComponents<OwnFoodsParams>> = {};
