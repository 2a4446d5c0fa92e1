import type { LocalDate } from '../../../domain/dates/dateTypes.ts';
import type { Meal } from '../../../domain/diary/foodEntry.ts';
import type { FoodSnapshot } from '../../../domain/foods/food.ts';
import type { ScreenComponents } from '../../navigation/routeTypes';

export type LoggingParams = {
  FoodSearch: { date: LocalDate; meal?: Meal };
  Portion: { date: LocalDate; meal?: Meal; food: FoodSnapshot };
  EntryEditor: { entryId: string };
};

export const loggingScreens: Partial<ScreenComponents<LoggingParams>> = {};
