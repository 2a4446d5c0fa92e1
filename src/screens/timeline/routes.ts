import type { ScreenComponents } from '../../navigation/routeTypes';
import { TimelineScreen } from './TimelineScreen';

export type TimelineParams = {
  Timeline: undefined;
};

export const timelineScreens: ScreenComponents<TimelineParams> = { Timeline: TimelineScreen };
