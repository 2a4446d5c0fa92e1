import type { ScreenComponents } from '../../navigation/routeTypes';

export type TimelineParams = {
  Timeline: undefined;
};

export const timelineScreens: Partial<ScreenComponents<TimelineParams>> = {};
