import { useState } from 'react';
import type { ProfileFood } from '../../../domain/foods/foodLibrary.ts';

/**
 * Keeps the first order of `foods` until their set or `resetKey` changes. Logging a food raises
 * its rank, and would otherwise move another food under the user's finger.
 */
export function useStableOrder<Food extends ProfileFood>(
  foods: readonly Food[],
  resetKey = '',
): Food[] {
  const foodIds = foods.map(({ food }) => food.foodId);
  const key = [resetKey, ...[...foodIds].sort()].join();
  const [order, setOrder] = useState({ key, foodIds });
  if (order.key !== key) setOrder({ key, foodIds });

  const foodsById = new Map(foods.map((element) => [element.food.foodId, element]));
  return order.foodIds.flatMap((foodId) => foodsById.get(foodId) ?? []);
}
