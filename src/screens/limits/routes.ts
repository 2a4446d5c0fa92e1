import type { ScreenComponents } from '../../navigation/routeTypes';

export type LimitsParams = {
  LimitsAndUnits: undefined;
};

export const limitsScreens: Partial<ScreenComponents<LimitsParams>> = {};
