import type { ScreenComponents } from '../../navigation/routeTypes';
import { LabEditorScreen } from './editor/LabEditorScreen';
import { LabResultScreen } from './result/LabResultScreen';

export type LabsParams = {
  LabEditor: { labResultId?: string; analyte?: string } | undefined;
  LabResult: { labResultId: string };
};

export const labsScreens: ScreenComponents<LabsParams> = {
  LabEditor: LabEditorScreen,
  LabResult: LabResultScreen,
};
