import { useState } from 'react';

/**
 * Keeps the first order of `foods` until one is added or `resetKey` changes. Logging a food raises
 * its rank, and would otherwise move another food under the user's finger.
 */
export function useStableOrder<Food>(
  foods: readonly Food[],
  getFoodId: (food: Food) => string,
  resetKey: string,
): readonly Food[] {
  const [order, setOrder] = useState({ resetKey, foods });
  if (order.foods === foods) return foods;

  const foodsById = new Map(foods.map((food) => [getFoodId(food), food]));
  const orderedFoods = order.foods.flatMap((food) => foodsById.get(getFoodId(food)) ?? []);
  if (order.resetKey === resetKey && orderedFoods.length === foods.length) return orderedFoods;
  setOrder({ resetKey, foods });
  return foods;
}
