import type { ScreenComponents } from '../../navigation/routeTypes';

export type ReportsParams = {
  Reports: undefined;
};

export const reportsScreens: Partial<ScreenComponents<ReportsParams>> = {};
