import type { ScreenComponents } from '../../navigation/routeTypes';
import { DevicesScreen } from './DevicesScreen';

export type DevicesParams = {
  Devices: undefined;
};

export const devicesScreens: ScreenComponents<DevicesParams> = { Devices: DevicesScreen };
