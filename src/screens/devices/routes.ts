import type { ScreenComponents } from '../../navigation/routeTypes';

export type DevicesParams = {
  Devices: undefined;
};

export const devicesScreens: Partial<ScreenComponents<DevicesParams>> = {};
