import type { ScreenComponents } from '../../navigation/routeTypes';
import { ReportsScreen } from './ReportsScreen';

export type ReportsParams = {
  Reports: undefined;
};

export const reportsScreens: ScreenComponents<ReportsParams> = { Reports: ReportsScreen };
