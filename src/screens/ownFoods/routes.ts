import type { RecipeIngredient } from '../../../domain/foods/customRecipe.ts';
import type { ScreenComponents } from '../../navigation/routeTypes';
import type { LogTarget } from '../logging/routes';
import { CustomFoodEditorScreen } from './customFood/CustomFoodEditorScreen';
import { OwnFoodsScreen } from './OwnFoodsScreen';
import { IngredientSearchScreen } from './recipe/IngredientSearchScreen';
import { RecipeEditorScreen } from './recipe/RecipeEditorScreen';

export type OwnFoodsParams = {
  OwnFoods: undefined;
  CustomFoodEditor: {
    foodId?: string;
    /** Initial values of a new food. */
    name?: string;
    barcode?: string;
    isFormula?: boolean;
    /** When set, saving continues to Portion. */
    logTarget?: LogTarget;
  };
  /** IngredientSearch returns its result as `addedIngredient`. */
  RecipeEditor: { recipeId?: string; addedIngredient?: RecipeIngredient };
  IngredientSearch: { recipeId?: string };
};

export const ownFoodsScreens: ScreenComponents<OwnFoodsParams> = {
  OwnFoods: OwnFoodsScreen,
  CustomFoodEditor: CustomFoodEditorScreen,
  RecipeEditor: RecipeEditorScreen,
  IngredientSearch: IngredientSearchScreen,
};
