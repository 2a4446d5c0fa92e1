import type { ScreenComponents } from '../../navigation/routeTypes';
import { ResearchScreen } from './ResearchScreen';

export type ResearchParams = { Research: undefined };

export const researchScreens: ScreenComponents<ResearchParams> = { Research: ResearchScreen };
