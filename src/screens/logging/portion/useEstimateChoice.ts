import { useState } from 'react';
import { applyEstimates, removeEstimates } from '../../../../domain/foods/estimates.ts';
import type { FoodSnapshot } from '../../../../domain/foods/food.ts';

type EstimateChoice = {
  food: FoodSnapshot;
  isDirty: boolean;
  setIsEstimated: (isEstimated: boolean) => void;
};

/** Returns `proposedFood` unchanged until the user turns its estimates on or off. */
export function useEstimateChoice(proposedFood: FoodSnapshot): EstimateChoice {
  const [isEstimated, setIsEstimated] = useState<boolean | null>(null);
  if (isEstimated === null) return { food: proposedFood, isDirty: false, setIsEstimated };

  const food = isEstimated ? applyEstimates(proposedFood) : removeEstimates(proposedFood);
  return { food, isDirty: true, setIsEstimated };
}
