import type { LocalDate } from '../../../domain/dates/dateTypes.ts';
import type { ScreenComponents } from '../../navigation/routeTypes';
import { MoodEditorScreen } from './MoodEditorScreen';

export type MoodParams = {
  MoodEditor: { entryId?: string; date?: LocalDate } | undefined;
};

export const moodScreens: ScreenComponents<MoodParams> = { MoodEditor: MoodEditorScreen };
