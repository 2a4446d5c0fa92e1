import type { NavigationProp } from '@react-navigation/native';
import type { FoodSnapshot } from '../../../domain/foods/food.ts';
import type { StackParams } from '../../navigation/routeTypes';

export function openOwnFoodEditor(
  navigation: Pick<NavigationProp<StackParams>, 'navigate'>,
  { foodId, foodDetails }: FoodSnapshot,
): void {
  if (foodDetails.origin === 'customFood') navigation.navigate('CustomFoodEditor', { foodId });
  else navigation.navigate('RecipeEditor', { recipeId: foodId });
}
