import type { ScreenComponents } from '../../navigation/routeTypes';

export type SyncStatusParams = {
  SyncStatus: undefined;
};

export const syncStatusScreens: Partial<ScreenComponents<SyncStatusParams>> = {};
