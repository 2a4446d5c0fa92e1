import type { ScreenComponents } from '../../navigation/routeTypes';

export type CareTeamParams = {
  CareTeam: undefined;
};

export const careTeamScreens: Partial<ScreenComponents<CareTeamParams>> = {};
