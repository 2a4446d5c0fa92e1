import type { LocalDate } from '../../../domain/dates/dateTypes.ts';
import type { ScreenComponents } from '../../navigation/routeTypes';

export type MoodParams = {
  MoodEditor: { entryId?: string; date?: LocalDate } | undefined;
};

export const moodScreens: Partial<ScreenComponents<MoodParams>> = {};
