import type { ScreenComponents } from '../../navigation/routeTypes';

export type EmergencyParams = {
  EmergencyCard: undefined;
};

export const emergencyScreens: Partial<ScreenComponents<EmergencyParams>> = {};
