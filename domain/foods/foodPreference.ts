import type { FoodSnapshot } from './food.ts';

/** One per profile and food. It holds a snapshot so that a favorite can be logged offline. */
export type FoodPreference = FoodSnapshot & { isFavorite: boolean; isCounted: boolean };
