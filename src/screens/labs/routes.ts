import type { ScreenComponents } from '../../navigation/routeTypes';

export type LabsParams = {
  LabEditor: { labResultId?: string } | undefined;
  LabResult: { labResultId: string };
};

export const labsScreens: Partial<ScreenComponents<LabsParams>> = {};
