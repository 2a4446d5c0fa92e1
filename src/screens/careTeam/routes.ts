import type { ScreenComponents } from '../../navigation/routeTypes';
import { CareTeamScreen } from './CareTeamScreen';

export type CareTeamParams = { CareTeam: undefined };

export const careTeamScreens: ScreenComponents<CareTeamParams> = { CareTeam: CareTeamScreen };
