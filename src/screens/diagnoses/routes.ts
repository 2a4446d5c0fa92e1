import type { ScreenComponents } from '../../navigation/routeTypes';

export type DiagnosesParams = {
  DiagnosisEditor: { diagnosisId?: string } | undefined;
};

export const diagnosesScreens: Partial<ScreenComponents<DiagnosesParams>> = {};
