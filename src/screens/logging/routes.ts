import type { LocalDate } from '../../../domain/dates/dateTypes.ts';
import type { Meal } from '../../../domain/diary/foodEntry.ts';
import type { FoodSnapshot } from '../../../domain/foods/food.ts';
import type { ScreenComponents } from '../../navigation/routeTypes';
import { BarcodeScreen } from './barcode/BarcodeScreen';
import { EntryEditorScreen } from './EntryEditorScreen';
import { PortionScreen } from './portion/PortionScreen';
import { QuickAddScreen } from './quickAdd/QuickAddScreen';
import { FoodSearchScreen } from './search/FoodSearchScreen';

/** Where a new entry goes. `meal` defaults to the meal of the current time. */
export type LogTarget = { date: LocalDate; meal?: Meal };

export type LoggingParams = {
  /** A new `lastEntryId` clears the search for the next food. */
  FoodSearch: LogTarget & { lastEntryId?: string };
  /** `barcode` is the scanned code, which a custom food made from this screen inherits. */
  Portion: LogTarget & { food: FoodSnapshot; barcode?: string };
  QuickAdd: LogTarget & { name?: string };
  Barcode: LogTarget;
  EntryEditor: { entryId: string };
};

export const loggingScreens: ScreenComponents<LoggingParams> = {
  FoodSearch: FoodSearchScreen,
  Portion: PortionScreen,
  QuickAdd: QuickAddScreen,
  Barcode: BarcodeScreen,
  EntryEditor: EntryEditorScreen,
};
