import type { ScreenComponents } from '../../navigation/routeTypes';

export type ResearchParams = {
  Research: undefined;
};

export const researchScreens: Partial<ScreenComponents<ResearchParams>> = {};
