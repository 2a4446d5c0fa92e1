import type { ScreenComponents } from '../../navigation/routeTypes';
import { DiagnosisEditorScreen } from './DiagnosisEditorScreen';

export type DiagnosesParams = {
  DiagnosisEditor: { diagnosisId?: string } | undefined;
};

export const diagnosesScreens: ScreenComponents<DiagnosesParams> = {
  DiagnosisEditor: DiagnosisEditorScreen,
};
