import type { ScreenComponents } from '../../navigation/routeTypes';
import { SyncStatusScreen } from './SyncStatusScreen';

export type SyncStatusParams = { SyncStatus: undefined };

export const syncStatusScreens: ScreenComponents<SyncStatusParams> = {
  SyncStatus: SyncStatusScreen,
};
